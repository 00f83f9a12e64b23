import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useSetting(name) {
  return useStore(useServices().settings.store, settings => settings[name]);
}

export function useIsOnline() {
  return useStore(useServices().connectivity.store, state => state.isOnline);
}

/** The cached account; null once the session ends. */
export function useAccount() {
  return useStore(useServices().account.store, state => state.account);
}
