import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components/common';
import { useSummaryGeneration } from '../../hooks/useSummaryGeneration';
import { TONES } from '../../theme';
import { listPlanNotices } from './listPlanNotices';

/** The remaining quota, or the reason that Generate is off, above the button. */
export function GenerateFooter({ journalId, plan, sourceType, isPlanLoading }) {
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const generation = useSummaryGeneration(journalId, {
    onGenerated: ({ id }) =>
      navigation.replace('SummaryDetail', { summaryId: id }),
  });
  const { quota } = generation;
  const { period } = plan;
  const refusalCode = generation.getRefusalCode(period);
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
    if (refusalCode === 'quota_exceeded') {
      const button = quota.canUpgrade
        ? { label: t('form.upgrade'), onPress: generation.openPaywall }
        : { isDisabled: true };
      return { status: t('errors.quota_exceeded'), button };
    }
    const { remainingCount, limit } = quota;
    const isResend = remainingCount === 0 && refusalCode === null;
    return {
      status: isResend
        ? t('form.resend')
        : t('form.quota', { remaining: remainingCount, count: limit }),
      button: { isDisabled: isPlanLoading || refusalCode === 'offline' },
      // The full notice may be scrolled out of view.
      notice: listPlanNotices(t, plan, sourceType)[0],
    };
  }

  const { status, button, notice } = getState();
  return (
    <>
      <View role="status">
        {notice && (
          <Text
            variant="captionStrong"
            color={TONES[notice.tone ?? 'warning'].foreground}
            align="center"
          >
            {notice.title}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {status}
        </Text>
      </View>
      <Button
        icon={Sparkles}
        label={t('form.generate')}
        onPress={() => generation.generateSummary({ period, sourceType })}
        {...button}
      />
    </>
  );
}
