import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useIsOnline } from '../../hooks/useAppStores';
import { useErrorText } from '../../hooks/useErrorText';
import {
  useDevicesQuery,
  useIsSyncIncluded,
  useSyncPaywall,
  useSyncState,
} from '../../hooks/useSync';
import { createStyleHook } from '../../theme';
import { IconSquare, ListGroup, ListRow, SwitchRow } from '../common';
import { DeviceRow } from './DeviceRow';
import { TransferProgress, isLongTransfer } from './TransferProgress';
import { useSyncActions } from './useSyncActions';
import { useSyncStatusText } from './useSyncStatusText';

function DevicesFallbackRow({ query }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const hasFailed = isOnline && query.isError;
  const waitingText = t(isOnline ? 'common:loading' : 'common:needsConnection');
  return (
    <ListRow
      icon={Smartphone}
      title={t('devices.title')}
      value={hasFailed ? t('common:tryAgain') : waitingText}
      hasChevron={false}
      onPress={hasFailed ? query.refetch : undefined}
    />
  );
}

function BlockedRecordsRow({ count }) {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const retry = useActionMutation({
    mutationFn: () => sync.rereadServerCopy(),
  });
  return (
    <ListRow
      leading={<IconSquare icon={CircleAlert} tone="warning" />}
      title={t('blocked.title', { count })}
      subtitle={t('blocked.message')}
      hasChevron={false}
      isDisabled={retry.isPending}
      onPress={retry.mutate}
    />
  );
}

/** "Sync and devices" in Settings. */
export function SyncSection() {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { sync } = useServices();
  const { status, progress, errorCode, blockedCount } = useSyncState();
  const statusText = useSyncStatusText();
  const getErrorText = useErrorText('sync');
  const isIncluded = useIsSyncIncluded();
  const openPaywall = useSyncPaywall();
  const devicesQuery = useDevicesQuery();
  const actions = useSyncActions();
  const isOn = status !== 'off';
  const devices = devicesQuery.data;

  return (
    <ListGroup title={t('section')} footnote={t('footnote')}>
      <SwitchRow
        icon={RefreshCw}
        title={t('switch')}
        subtitle={isOn || isIncluded ? statusText : t('status.needsPro')}
        isOn={isOn}
        isDisabled={actions.isDeletingCopy}
        onChange={actions.changeSwitch}
      />
      {isLongTransfer(progress) && (
        <TransferProgress progress={progress} style={styles.progress} />
      )}
      {status === 'paused' && (
        <ListRow icon={Sparkles} title={t('resume')} onPress={openPaywall} />
      )}
      {status === 'failed' && (
        <ListRow
          icon={RotateCw}
          title={t('common:tryAgain')}
          subtitle={getErrorText({ code: errorCode })}
          hasChevron={false}
          onPress={sync.requestSync}
        />
      )}
      {isOn && blockedCount > 0 && <BlockedRecordsRow count={blockedCount} />}
      {!devices && <DevicesFallbackRow query={devicesQuery} />}
      {devices &&
        [...devices]
          .sort((first, second) => second.isCurrent - first.isCurrent)
          .map(device => <DeviceRow key={device.id} device={device} />)}
      <ListRow
        icon={QrCode}
        title={t('link:title')}
        onPress={() => navigation.navigate('LinkDevice')}
      />
      {actions.hasIdleCopy && (
        <ListRow
          icon={Trash2}
          title={t('serverCopy.open')}
          isDestructive
          isDisabled={actions.isDeletingCopy}
          onPress={actions.confirmCopyDeletion}
        />
      )}
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  progress: { paddingTop: spacing.md, paddingBottom: spacing.lg },
}));
