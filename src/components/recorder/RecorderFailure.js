import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/ServicesContext';
import { useErrorText } from '../../hooks/useErrorText';
import { EmptyState } from '../common';

const APPEARANCES = {
  permissionDenied: { icon: MicOff, tone: 'warning' },
  storageFull: { icon: HardDrive, tone: 'warning' },
  failed: { icon: MicOff, tone: 'danger' },
};

export const RECORDER_FAILURE_STATUSES = Object.keys(APPEARANCES);

export function RecorderFailure({ status, errorCode, onRetry }) {
  const { t } = useTranslation('recorder');
  const { permissions } = useAdapters();
  const getErrorText = useErrorText('recorder');
  const retryAction = { label: t('common:tryAgain'), onPress: onRetry };
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: permissions.openSettings,
  };
  const isDenied = status === 'permissionDenied';

  return (
    <EmptyState
      {...APPEARANCES[status]}
      title={t(`${status}.title`)}
      message={
        errorCode ? getErrorText({ code: errorCode }) : t(`${status}.message`)
      }
      action={isDenied ? settingsAction : retryAction}
      secondaryAction={isDenied && retryAction}
    />
  );
}
