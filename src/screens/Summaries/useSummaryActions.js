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
    // A refused request replaces nothing, so it needs no question.
    const shouldProceed =
      generation.getRefusalCode(summary.period) !== null ||
      (await confirmAction({
        icon: RefreshCw,
        title: t('regeneration.title'),
        message: t('regeneration.message'),
        confirmLabel: t('regeneration.confirm'),
      }));
    if (shouldProceed) {
      const { period, sources, sourceType } = summary;
      // A week whose daily summaries are all deleted falls back to its entries.
      generation.generateSummary(
        sources.length > 0 ? { period, sourceType } : { period },
      );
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
