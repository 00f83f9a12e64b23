import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';

export function KeyMissingState() {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const { session } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const erasure = useActionMutation({
    mutationFn: () => session.eraseDevice(),
  });

  async function retryStart() {
    await session.start();
    if (session.store.getState().status === 'keyMissing') {
      showToast(t('keyMissing.stillMissing'), { tone: 'warning' });
    }
  }

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      title: t('keyMissing.eraseTitle'),
      message: t('keyMissing.eraseMessage'),
      confirmLabel: t('keyMissing.eraseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      erasure.mutate();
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
        label: t('keyMissing.erase'),
        variant: 'plainDanger',
        isLoading: erasure.isPending,
        onPress: confirmErasure,
      }}
    />
  );
}
