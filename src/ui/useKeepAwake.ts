import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';

export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  useEffect(
    () => (isActive ? keepAwake.acquireLock() : undefined),
    [isActive, keepAwake],
  );
}
