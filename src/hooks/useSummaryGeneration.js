import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { getPeriodKey } from '../services/summaries/periods';
import { getSummaryQuota } from '../services/summaries/summarizer';
import { findUnansweredRequest } from '../services/summaries/summaryRequests';
import { useAccount, useIsOnline } from './useAppStores';
import { useErrorText } from './useErrorText';
import { useNow } from './useNow';

/**
 * Generates summaries in one journal. `onGenerated(summary)` runs only if the
 * user is still on the screen; otherwise a toast announces the result.
 */
export function useSummaryGeneration(journalId, { onGenerated } = {}) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const { summarizer, summaryRequests } = useServices();
  const { showToast } = useOverlay();
  const getErrorText = useErrorText('summaries');
  const pendingRuns = useStore(summarizer.store, state => state.pendingRuns);
  const requests = useStore(summaryRequests.store, state => state.requests);
  const account = useAccount();
  const now = useNow();
  const quota = account && getSummaryQuota(account, now);
  const isOnline = useIsOnline();

  /** The error that a request would meet, known without sending any text. */
  function getRefusalCode(period) {
    if (!isOnline) {
      return 'offline';
    }
    const key = getPeriodKey(journalId, period);
    const isResend = Boolean(findUnansweredRequest(requests, key, now));
    return quota?.remainingCount === 0 && !isResend ? 'quota_exceeded' : null;
  }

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
    getRefusalCode,
    openPaywall,
    isGenerating: period => getPeriodKey(journalId, period) in pendingRuns,
    /** Takes `{period, sourceType?}`. */
    generateSummary(request) {
      const code = getRefusalCode(request.period);
      return code ? reportError({ code }) : mutation.mutate(request);
    },
  };
}
