import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';

/** The props, but for the label, of a `Button` that asks and then erases this phone's data. */
export function useErasureAction() {
  const { t } = useTranslation('signIn');
  const { session } = useServices();
  const { confirmAction } = useOverlay();
  const erasure = useActionMutation({
    mutationFn: () => session.eraseDevice(),
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      title: t('erasure.title'),
      message: t('erasure.message'),
      confirmLabel: t('erasure.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      erasure.mutate();
    }
  }

  return {
    variant: 'plainDanger',
    isLoading: erasure.isPending,
    onPress: confirmErasure,
  };
}
