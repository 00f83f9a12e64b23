import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/useAppStores';
import { useJournalsQuery } from '../../hooks/useJournals';
import {
  PLAN_NAMES,
  getChangeKind,
  getDowngradeEffects,
} from '../../services/billing/plans';

/** Buys, downgrades and restores; a change of plan closes the Paywall. */
export function usePlanChange({ plan: currentPlan, limits }) {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { account, billing, haptics } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const journalCount = useJournalsQuery().data?.length ?? 0;
  const isSyncing = useSetting('syncEnabled') && limits[currentPlan].sync;

  const mutation = useMutation({
    async mutationFn({ targetPlan, isRestore }) {
      const plan = await (isRestore
        ? billing.restore()
        : billing.purchase(targetPlan));
      // It never rejects, so a failed refresh is not shown as a failed purchase.
      await account.requestRefresh();
      return { plan, isNothingRestored: isRestore && plan === currentPlan };
    },
  });

  function sendRequest(request) {
    // A callback passed to `mutate` is skipped once the Paywall has closed.
    mutation.mutate(request, {
      onSuccess({ plan, isNothingRestored }) {
        if (!isNothingRestored) {
          const messageKey = request.isRestore ? 'restored' : 'purchased';
          haptics.playSuccess();
          showToast(t(messageKey, { plan: PLAN_NAMES[plan] }));
          navigation.goBack();
        }
      },
    });
  }

  function confirmDowngrade(targetPlan) {
    const { readOnlyJournalCount, isSyncPaused } = getDowngradeEffects({
      targetLimits: limits[targetPlan],
      journalCount,
      isSyncing,
    });
    const sentences = [
      t('downgrade.limits'),
      readOnlyJournalCount > 0 &&
        t('downgrade.readOnly', { count: readOnlyJournalCount }),
      isSyncPaused && t('downgrade.sync'),
    ];
    return confirmAction({
      icon: CircleArrowDown,
      title: t('downgrade.title', { plan: PLAN_NAMES[targetPlan] }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('downgrade.confirm'),
      cancelLabel: t('downgrade.cancel', { plan: PLAN_NAMES[currentPlan] }),
    });
  }

  async function changePlan(targetPlan) {
    const isDowngrade = getChangeKind(currentPlan, targetPlan) === 'downgrade';
    if (!isDowngrade || (await confirmDowngrade(targetPlan))) {
      sendRequest({ targetPlan, isRestore: false });
    }
  }

  return {
    changePlan,
    restorePlan: () => sendRequest({ isRestore: true }),
    clearOutcome: mutation.reset,
    error: mutation.error,
    isPending: mutation.isPending,
    isRestore: mutation.variables?.isRestore,
    isNothingRestored: mutation.data?.isNothingRestored,
  };
}
