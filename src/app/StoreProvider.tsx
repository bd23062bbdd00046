import type { Store } from '@reduxjs/toolkit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import type { Services } from '../services/services';
import { useServices } from '../services/ServicesContext';
import { openStore } from './store';

/**
 * Android remounts the app when it recreates the activity. A second store would
 * sync beside the first, and each would overwrite what the other has saved.
 */
const stores = new WeakMap<Services, Promise<Store>>();

function getStore(services: Services): Promise<Store> {
  const store = stores.get(services) ?? openStore(services);
  stores.set(services, store);
  store.catch(() => stores.delete(services));
  return store;
}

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
    getStore(services).then(setStore, showBoundary);
  }, [services, showBoundary]);
  return store ? <Provider store={store}>{children}</Provider> : null;
}
