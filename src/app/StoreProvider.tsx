import type { Store } from '@reduxjs/toolkit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { openStore } from './store';

/** Renders its children once the stored state has been restored. */
export function StoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<Store>();
  useEffect(() => {
    openStore(services).then(setStore, showBoundary);
  }, [services, showBoundary]);
  return store ? <Provider store={store}>{children}</Provider> : null;
}
