import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../components/common';
import { useIsOnline } from '../../hooks/useAppStores';
import { useSummaryGeneration } from '../../hooks/useSummaryGeneration';

/** The remaining quota, or the reason that Generate is off, above the button. */
export function GenerateFooter({ journalId, plan, sourceType, isPlanLoading }) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const generation = useSummaryGeneration(journalId, {
    onGenerated: ({ id }) =>
      navigation.replace('SummaryDetail', { summaryId: id }),
  });
  const { quota } = generation;
  const { period } = plan;
  if (!quota) {
    return null;
  }

  function getState() {
    if (generation.isGenerating(period)) {
      const button = { label: t('form.generating'), isLoading: true };
      return { status: t('form.canLeave'), button };
    }
    if (plan.sources[sourceType].count === 0) {
      return {
        status: t('errors.nothing_to_summarize'),
        button: { isDisabled: true },
      };
    }
    if (quota.remainingCount === 0) {
      const button = quota.canUpgrade
        ? { label: t('form.upgrade'), onPress: generation.openPaywall }
        : { isDisabled: true };
      return { status: t('errors.quota_exceeded'), button };
    }
    return {
      status: t('form.quota', {
        remaining: quota.remainingCount,
        count: quota.limit,
      }),
      button: { isDisabled: !isOnline },
    };
  }

  const { status, button } = getState();
  return (
    <>
      <Text
        role="status"
        variant="caption"
        color="textSecondary"
        align="center"
      >
        {status}
      </Text>
      <Button
        icon={Sparkles}
        label={t('form.generate')}
        onPress={() =>
          !isPlanLoading && generation.generateSummary({ period, sourceType })
        }
        {...button}
      />
    </>
  );
}
