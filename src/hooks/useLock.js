import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAdapters, useServices } from '../context/ServicesContext';

export function useIsLocked() {
  return useStore(useServices().lock.store, state => state.isLocked);
}

/** 'faceId', 'touchId', 'passcode' or 'none'; read again on each return to the app. */
export function useBiometricsMethod() {
  const { biometrics } = useAdapters();
  const query = useQuery({
    queryKey: ['biometricsMethod'],
    queryFn: () => biometrics.getMethod(),
    networkMode: 'always',
  });
  return query.data ?? 'faceId';
}
