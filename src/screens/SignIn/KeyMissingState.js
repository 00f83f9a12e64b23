import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useErasureAction } from './useErasureAction';

export function KeyMissingState() {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const { session } = useServices();
  const { showToast } = useOverlay();
  const erasureAction = useErasureAction();

  async function retryStart() {
    await session.start();
    if (session.store.getState().status === 'keyMissing') {
      showToast(t('keyMissing.stillMissing'), { tone: 'warning' });
    }
  }

  return (
    <EmptyState
      icon={KeyRound}
      tone="warning"
      title={t('keyMissing.title')}
      message={t('keyMissing.message')}
      action={{ label: t('common:tryAgain'), onPress: retryStart }}
      alternativeAction={{
        label: t('backup:restore.action'),
        onPress: () => navigation.navigate('KeyMissingRestore'),
      }}
      secondaryAction={{
        ...erasureAction,
        label: t('keyMissing.erase'),
      }}
    />
  );
}
