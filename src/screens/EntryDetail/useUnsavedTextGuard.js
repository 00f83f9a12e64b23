import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOverlay } from '../../context/OverlayContext';

/** After a failed save, leaving the screen saves again, and asks if that fails too. */
export function useUnsavedTextGuard(draft) {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { confirmAction } = useOverlay();
  const hasFailed = useStore(
    draft.store,
    state => state.saveState === 'failed',
  );

  usePreventRemove(hasFailed, async ({ data }) => {
    await draft.flush();
    const canLeave =
      draft.store.getState().saveState !== 'failed' ||
      (await confirmAction({
        title: t('unsaved.title'),
        message: t('unsaved.message'),
        confirmLabel: t('unsaved.leave'),
        cancelLabel: t('journals:editor.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
