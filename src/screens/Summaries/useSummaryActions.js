import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActionMutation } from '../../hooks/useActionMutation';
import { isJournalWritable } from '../../hooks/useJournals';
import { useSummaryGeneration } from '../../hooks/useSummaryGeneration';

/** Regenerating and deleting `summary`, each after a confirmation. */
export function useSummaryActions(summary, journal) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const { summaries } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const generation = useSummaryGeneration(summary.journalId);
  const deletion = useActionMutation({
    mutationFn: () => summaries.deleteSummary(summary),
    onSuccess: () => {
      navigation.goBack();
      showToast(t('deletion.done'));
    },
  });

  async function regenerateSummary() {
    const isQuotaUsed = generation.quota.remainingCount === 0;
    // With no quota nothing is replaced, so the refusal comes without a question.
    const shouldProceed =
      isQuotaUsed ||
      (await confirmAction({
        icon: RefreshCw,
        title: t('regeneration.title'),
        message: t('regeneration.message'),
        confirmLabel: t('regeneration.confirm'),
      }));
    if (shouldProceed) {
      const { period, sourceType } = summary;
      generation.generateSummary({ period, sourceType });
    }
  }

  async function confirmDeletion() {
    const question = {
      icon: Trash2,
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    };
    if (await confirmAction(question)) {
      deletion.mutate();
    }
  }

  return {
    canRegenerate:
      !summary.isUnreadable && Boolean(journal) && isJournalWritable(journal),
    isRegenerating: generation.isGenerating(summary.period),
    regenerateSummary,
    confirmDeletion,
  };
}
