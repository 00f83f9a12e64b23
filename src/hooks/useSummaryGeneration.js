import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { getPeriodKey } from '../services/summaries/periods';
import { getSummaryQuota } from '../services/summaries/summarizer';
import { useAccount, useIsOnline } from './useAppStores';
import { useErrorText } from './useErrorText';
import { useNow } from './useNow';

/** The error that a request would meet, known without sending any text. */
function getRefusalCode(isOnline, quota) {
  if (!isOnline) {
    return 'offline';
  }
  return quota?.remainingCount === 0 ? 'quota_exceeded' : null;
}

/**
 * Generates summaries in one journal. `onGenerated(summary)` runs only if the
 * user is still on the screen; otherwise a toast announces the result.
 */
export function useSummaryGeneration(journalId, { onGenerated } = {}) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const { summarizer } = useServices();
  const { showToast } = useOverlay();
  const getErrorText = useErrorText('summaries');
  const pendingRuns = useStore(summarizer.store, state => state.pendingRuns);
  const account = useAccount();
  const now = useNow();
  const quota = account && getSummaryQuota(account, now);
  const refusalCode = getRefusalCode(useIsOnline(), quota);

  const openPaywall = () =>
    navigation.navigate('Paywall', { reason: 'summaryQuota' });

  function reportError(error) {
    const isQuotaError = error.code === 'quota_exceeded';
    if (isQuotaError && quota.canUpgrade && navigation.isFocused()) {
      openPaywall();
    } else if (error.code !== 'cancelled') {
      showToast(getErrorText(error), { tone: 'danger' });
    }
  }

  const mutation = useMutation({
    mutationFn: request =>
      summarizer.generateSummary({ journalId, ...request }),
    onError: reportError,
    onSuccess: summary =>
      onGenerated && navigation.isFocused()
        ? onGenerated(summary)
        : showToast(t('ready')),
  });

  return {
    quota,
    refusalCode,
    openPaywall,
    isGenerating: period => getPeriodKey(journalId, period) in pendingRuns,
    /** Takes `{period, sourceType?}`. */
    generateSummary: request =>
      refusalCode
        ? reportError({ code: refusalCode })
        : mutation.mutate(request),
  };
}
