import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { usePeriodText } from '../../hooks/usePeriodText';
import {
  getNextPeriod,
  getPreviousPeriod,
} from '../../services/summaries/periods';
import { createStyleHook, useTheme } from '../../theme';
import {
  formatLocalDate,
  getMonthRange,
  parseLocalDate,
} from '../../utils/localDate';
import { Card, Divider, IconButton, Text } from '../common';

const MIN_DATE = parseLocalDate('1970-01-01');
/** Below this, seven touch targets fit only if the card takes the screen's margins. */
const MIN_INSET_WIDTH = 360;

/**
 * Frames the days of `period`, which holds `date`, with the controls that step
 * to a neighboring period or jump to any date up to `maxDate`.
 */
export function PeriodCard({ period, date, maxDate, onChangeDate, children }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { t, i18n } = useTranslation('calendar');
  const { DatePickerView } = useAdapters();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const getPeriodText = usePeriodText();
  // A week across two months is too long with its years, and the picker shows one.
  const isWithinMonth =
    getMonthRange(period.startDate).endDate >= period.endDate;
  const nextDate = getNextPeriod(period).startDate;

  return (
    <Card style={[styles.card, isNarrow && styles.fullWidth]}>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={t(`previous.${period.level}`)}
          onPress={() => onChangeDate(getPreviousPeriod(period).startDate)}
        />
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {getPeriodText(period, { hasYear: isWithinMonth })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t(`next.${period.level}`)}
          isDisabled={nextDate > maxDate}
          onPress={() => onChangeDate(nextDate)}
        />
      </View>
      {children}
      <Divider />
      <View style={styles.jumpRow}>
        <Text aria-hidden variant="caption" color="textSecondary">
          {t('goToDate')}
        </Text>
        <DatePickerView
          mode="date"
          value={parseLocalDate(date)}
          minimumDate={MIN_DATE}
          maximumDate={parseLocalDate(maxDate)}
          onChange={value => onChangeDate(formatLocalDate(value))}
          locale={i18n.language}
          colorScheme={colorScheme}
          accentColor={colors.accentStrong}
          accessibilityLabel={t('goToDate')}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  fullWidth: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: 0,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
  jumpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
