import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { usePeriodText } from '../../hooks/usePeriodText';
import { createStyleHook } from '../../theme';
import { Icon, IconSquare, StatusChip, Text, Touchable } from '../common';
import { LEVEL_ICONS } from './levelIcons';

/** A row that opens `summary`. `title` defaults to its period. */
export function SummaryRow({ summary, title, lineCount = 2 }) {
  const styles = useStyles();
  const { t } = useTranslation('summaries');
  const navigation = useNavigation();
  const getPeriodText = usePeriodText();

  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.push('SummaryDetail', { summaryId: summary.id })
      }
    >
      <IconSquare icon={LEVEL_ICONS[summary.period.level]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="label">{title ?? getPeriodText(summary.period)}</Text>
          {summary.isOutOfDate && (
            <StatusChip tone="warning" label={t('outOfDate.label')} />
          )}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
          {summary.isUnreadable ? t('unreadable.title') : summary.previewText}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
