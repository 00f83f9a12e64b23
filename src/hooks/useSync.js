import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useActionMutation } from './useActionMutation';
import { useAccount, useSetting } from './useAppStores';

export function useSyncState() {
  return useStore(useServices().sync.store);
}

export function useIsSyncIncluded() {
  const account = useAccount();
  return Boolean(account?.limits[account.plan].sync);
}

export function useSyncPaywall() {
  const navigation = useNavigation();
  return () => navigation.navigate('Paywall', { reason: 'sync' });
}

export function useSyncSwitch() {
  const { sync } = useServices();
  return useActionMutation({
    mutationFn: isEnabled => sync.setEnabled(isEnabled),
  });
}

export function useDevicesQuery() {
  const { api, liveUpdates } = useServices();
  const deviceCount = useAccount()?.deviceCount;
  const query = useQuery({
    queryKey: ['devices', deviceCount],
    queryFn: () => api.devices.listDevices(),
    placeholderData: previousDevices => previousDevices,
  });
  const { refetch } = query;
  useEffect(
    () => liveUpdates.subscribe(type => type === 'devices' && refetch()),
    [liveUpdates, refetch],
  );
  return query;
}

/** Whether the server holds blobs that this phone is not keeping up to date. */
export function useIdleServerCopyQuery() {
  const { api } = useServices();
  const { status } = useSyncState();
  const isIdle = status === 'off' || status === 'paused';
  const query = useQuery({
    queryKey: ['serverCopy'],
    queryFn: async () => (await api.sync.countBlobs()) > 0,
    enabled: isIdle,
  });
  return { hasIdleCopy: isIdle && query.data === true, refetch: query.refetch };
}

/** Why the journals exist in one place only: 'syncOff', 'singleDevice' or null. */
export function useRecoveryRisk() {
  const isEnabled = useSetting('syncEnabled');
  const isIncluded = useIsSyncIncluded();
  const deviceCount = useAccount()?.deviceCount;
  if (!isEnabled || !isIncluded) {
    return 'syncOff';
  }
  return deviceCount > 1 ? null : 'singleDevice';
}

/** A notice is not visible until it is known not to be dismissed. */
export function useDismissibleNotice(notice) {
  const { syncNotices } = useServices();
  const query = useQuery({
    queryKey: ['local', 'dismissedNotice', notice],
    queryFn: () => syncNotices.isDismissed(notice),
  });
  const dismissal = useActionMutation({
    mutationFn: () => syncNotices.dismiss(notice),
  });
  return { isVisible: query.data === false, dismiss: () => dismissal.mutate() };
}

export function useHasJournalsToRestore() {
  const { syncNotices } = useServices();
  const isEnabled = useSetting('syncEnabled');
  const query = useQuery({
    queryKey: ['journalsToRestore', isEnabled],
    queryFn: () => syncNotices.hasJournalsToRestore(),
    retry: false,
  });
  return query.data === true;
}
