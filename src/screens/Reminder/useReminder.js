import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters, useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/useAppStores';

export function useReminderSettings() {
  return {
    isEnabled: useSetting('reminderEnabled'),
    time: {
      hour: useSetting('reminderHour'),
      minute: useSetting('reminderMinute'),
    },
  };
}

/** The reminder's settings with their actions, and whether iOS blocks it. */
export function useReminder() {
  const { reminder } = useServices();
  const { notifications } = useAdapters();
  const { isEnabled, time } = useReminderSettings();
  const change = useMutation({ mutationFn: applyChange => applyChange() });
  const wasDenied = change.error?.code === 'notifications_denied';

  // The permission can change in iPhone Settings. In both of these cases the
  // user has already answered, so asking again shows no prompt.
  const needsPermission = isEnabled || wasDenied;
  const permissionQuery = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.requestPermission(),
    enabled: needsPermission,
    networkMode: 'always',
  });

  return {
    isEnabled,
    time,
    isBlocked: needsPermission && permissionQuery.data === false,
    error: wasDenied ? null : change.error,
    setEnabled: value => change.mutate(() => reminder.setEnabled(value)),
    setTime: value => change.mutate(() => reminder.setTime(value)),
  };
}
