import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useAppStores';
import { Banner } from './Banner';

/** Renders nothing while online. `message` says what still works, or what waits. */
export function OfflineBanner({ message, style }) {
  const { t } = useTranslation('common');
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      title={t('needsConnection')}
      message={message}
      style={style}
    />
  );
}
