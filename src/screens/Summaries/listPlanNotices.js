import Scissors from 'lucide-react-native/icons/scissors';
import { MAX_SUMMARY_INPUT_LENGTH } from '../../constants/limits';
import { LOWER_LEVELS } from '../../services/summaries/periods';

/**
 * What generating `plan` from `sourceType` would leave out or replace, most
 * important first. Summarizing the `periods` of a notice resolves it.
 */
export function listPlanNotices(t, plan, sourceType) {
  const { gaps, outOfDatePeriods, untranscribedCount, existingSummaryId } =
    plan;
  const usesSummaries = sourceType === 'summaries';
  const lowerLevel = LOWER_LEVELS[plan.period.level];

  return [
    plan.sources[sourceType].isCut && {
      icon: Scissors,
      title: t('cut.title'),
      message: t('cut.message', { limit: MAX_SUMMARY_INPUT_LENGTH }),
    },
    usesSummaries &&
      gaps.length > 0 && {
        title: t(`gaps.${lowerLevel}`, { count: gaps.length }),
        message: t('gaps.message'),
        periods: gaps,
      },
    usesSummaries &&
      outOfDatePeriods.length > 0 && {
        title: t('staleSources.title', { count: outOfDatePeriods.length }),
        message: t('staleSources.message'),
        periods: outOfDatePeriods,
      },
    untranscribedCount > 0 && {
      title: t('untranscribed.title', { count: untranscribedCount }),
      message: t('untranscribed.message'),
    },
    existingSummaryId && {
      tone: 'accent',
      title: t('existing.title'),
      message: t('existing.message'),
      summaryId: existingSummaryId,
    },
  ].filter(Boolean);
}
