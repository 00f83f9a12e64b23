import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';

export function NeedsConnection() {
  const { t } = useTranslation('link');
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('common:needsConnection')}
      message={t('offline')}
    />
  );
}
