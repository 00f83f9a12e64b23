import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncState } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { toLocalDate } from '../../utils/localDate';

/** One line on how sync stands, with the time of the last one. */
export function useSyncStatusText() {
  const { t } = useTranslation('sync');
  const { clock } = useAdapters();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const { status, lastSyncedAt } = useSyncState();

  function formatLastSync() {
    const offsetMinutes = clock.getUtcOffsetMinutes(lastSyncedAt);
    const localDate = toLocalDate(lastSyncedAt, offsetMinutes);
    const time = formatTime(lastSyncedAt, offsetMinutes);
    return localDate === today
      ? t('lastSync.today', { time })
      : t('lastSync.earlier', { date: formatDate(localDate, 'short'), time });
  }

  if (status === 'failed') {
    return t('chip.failed');
  }
  if (status === 'synced') {
    return formatLastSync();
  }
  const text = t(`status.${status}`);
  const isStalled = status === 'offline' || status === 'paused';
  return isStalled && lastSyncedAt !== null
    ? `${text}\n${formatLastSync()}`
    : text;
}
