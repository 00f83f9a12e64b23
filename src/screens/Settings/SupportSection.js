import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useAdapters } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { useAccount } from '../../hooks/useAppStores';

export function SupportSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { clipboard, device } = useAdapters();
  const { showToast } = useOverlay();
  const accountId = useAccount()?.id;
  const copying = useActionMutation({
    mutationFn: () => clipboard.copyText(accountId),
    onSuccess: () => showToast(t('accountId.copied')),
  });
  return (
    <ListGroup title={t('sections.support')}>
      <ListRow
        icon={IdCard}
        title={t('accountId.title')}
        subtitle={accountId}
        trailing={<Icon icon={Copy} size={18} />}
        hasChevron={false}
        aria-label={t('accountId.copy')}
        accessibilityHint={accountId}
        onPress={copying.mutate}
      />
      <ListRow
        icon={Info}
        title={t('about.title')}
        value={device.getAppVersion()}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
