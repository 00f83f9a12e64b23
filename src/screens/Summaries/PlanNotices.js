import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Text } from '../../components/common';
import { PeriodPills } from '../../components/summaries/PeriodPills';
import { MAX_SUMMARY_INPUT_LENGTH } from '../../constants/limits';
import { LOWER_LEVELS } from '../../services/summaries/periods';
import { createStyleHook } from '../../theme';

/** Says what generating `plan` from `sourceType` would leave out or replace. */
export function PlanNotices({ journalId, plan, sourceType }) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const { gaps, outOfDatePeriods, untranscribedCount, existingSummaryId } =
    plan;
  const usesSummaries = sourceType === 'summaries';
  const lowerLevel = LOWER_LEVELS[plan.period.level];

  return (
    <>
      {plan.sources[sourceType].isCut && (
        <Banner
          icon={Scissors}
          title={t('cut.title')}
          message={t('cut.message', { limit: MAX_SUMMARY_INPUT_LENGTH })}
        />
      )}
      {usesSummaries && gaps.length > 0 && (
        <PeriodNotice
          journalId={journalId}
          title={t(`gaps.${lowerLevel}`, { count: gaps.length })}
          message={t('gaps.message')}
          periods={gaps}
        />
      )}
      {usesSummaries && outOfDatePeriods.length > 0 && (
        <PeriodNotice
          journalId={journalId}
          title={t('staleSources.title', { count: outOfDatePeriods.length })}
          message={t('staleSources.message')}
          periods={outOfDatePeriods}
        />
      )}
      {untranscribedCount > 0 && (
        <Banner message={t('untranscribed', { count: untranscribedCount })} />
      )}
      {existingSummaryId && (
        <Banner
          tone="accent"
          message={t('existing.message')}
          action={{
            label: t('existing.open'),
            onPress: () =>
              navigation.replace('SummaryDetail', {
                summaryId: existingSummaryId,
              }),
          }}
        />
      )}
    </>
  );
}

function PeriodNotice({ journalId, title, message, periods }) {
  return (
    <Card style={useStyles().card}>
      <Text variant="label" color="warning">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
      <PeriodPills journalId={journalId} periods={periods} />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
