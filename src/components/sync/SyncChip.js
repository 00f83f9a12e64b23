import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../hooks/useSync';
import { StatusChip } from '../common';

const APPEARANCES = {
  syncing: { icon: RefreshCw, tone: 'accent' },
  synced: { icon: CloudCheck, tone: 'success' },
  offline: { icon: CloudOff, tone: 'neutral' },
  paused: { icon: Pause, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

/** Renders nothing while sync is off. */
export function SyncChip() {
  const { t } = useTranslation('sync');
  const { status } = useSyncState();
  return (
    status !== 'off' && (
      <StatusChip {...APPEARANCES[status]} label={t(`chip.${status}`)} />
    )
  );
}
