import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Text } from '../../components/common';
import { PeriodPills } from '../../components/summaries/PeriodPills';
import { createStyleHook } from '../../theme';
import { listPlanNotices } from './listPlanNotices';

export function PlanNotices({ journalId, plan, sourceType }) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();

  return listPlanNotices(t, plan, sourceType).map(({ summaryId, ...notice }) =>
    notice.periods ? (
      <PeriodNotice key={notice.message} journalId={journalId} {...notice} />
    ) : (
      <Banner
        key={notice.message}
        action={
          summaryId && {
            label: t('existing.open'),
            onPress: () => navigation.replace('SummaryDetail', { summaryId }),
          }
        }
        {...notice}
      />
    ),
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
