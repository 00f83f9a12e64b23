import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { usePeriodText } from '../../hooks/usePeriodText';
import { useSummaryGeneration } from '../../hooks/useSummaryGeneration';
import { createStyleHook, useTheme } from '../../theme';
import { PillButton } from '../common';
import { LEVEL_ICONS } from './levelIcons';

/** A button for each of `periods` that summarizes it in one tap. */
export function PeriodPills({ journalId, periods, onGenerated }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('summaries');
  const getPeriodText = usePeriodText();
  const { generateSummary, isGenerating } = useSummaryGeneration(journalId, {
    onGenerated,
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {periods.map(period => {
        const isBusy = isGenerating(period);
        const label = getPeriodText(period);
        return (
          <PillButton
            key={`${period.level}/${period.startDate}`}
            label={label}
            lineCount={1}
            aria-label={t('summarizePeriod', { period: label })}
            aria-busy={isBusy}
            icon={isBusy ? undefined : LEVEL_ICONS[period.level]}
            leading={
              isBusy && <ActivityIndicator color={colors.accentStrong} />
            }
            onPress={() => !isBusy && generateSummary({ period })}
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // Reaches the edges of the enclosing card.
  scroller: { marginHorizontal: -spacing.lg },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
