import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { MIN_TOUCH_SIZE, applyAlpha, createStyleHook } from '../../theme';
import { getWeekRange, listLocalDates } from '../../utils/localDate';
import { Text, Touchable } from '../common';

function listWeeks({ startDate, endDate }) {
  const dates = listLocalDates({
    startDate: getWeekRange(startDate).startDate,
    endDate: getWeekRange(endDate).endDate,
  });
  return Array.from({ length: dates.length / 7 }, (_, index) =>
    dates.slice(index * 7, (index + 1) * 7),
  );
}

/**
 * The days of `month` in weeks from Monday. `activeDates` are tinted,
 * `summarizedDates` get a dot, and the weeks of `summarizedWeekDates` a band.
 * With `onSelectDate`, the days up to `maxDate` are buttons.
 */
export function MonthGrid({
  month,
  activeDates,
  summarizedDates = [],
  summarizedWeekDates = [],
  selectedDate,
  maxDate,
  onSelectDate,
}) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const today = useToday();
  const weeks = listWeeks(month);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <Text
            key={date}
            variant="cell"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View
          key={week[0]}
          style={[
            styles.week,
            summarizedWeekDates.includes(week[0]) && styles.band,
          ]}
        >
          {week.map(date =>
            date < month.startDate || date > month.endDate ? (
              <View key={date} style={styles.column} />
            ) : (
              <DayCell
                key={date}
                date={date}
                isActive={activeDates.includes(date)}
                isSummarized={summarizedDates.includes(date)}
                isSelected={date === selectedDate}
                isToday={date === today}
                isDisabled={date > maxDate}
                onSelect={onSelectDate}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell(props) {
  const { date, isActive, isSummarized, isSelected, isToday, onSelect } = props;
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const label = [
    formatDate(date, 'weekdayLong'),
    isActive && t('day.hasEntries'),
    isSummarized && t('day.hasSummary'),
  ]
    .filter(Boolean)
    .join(', ');
  const idleColor = isActive || isToday ? 'accentStrong' : 'textSecondary';
  const circle = (
    <View
      style={[
        styles.circle,
        isActive && styles.active,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="cell" color={isSelected ? 'onAccent' : idleColor}>
        {formatDate(date, 'day')}
      </Text>
      {isSummarized && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </View>
  );

  return onSelect ? (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isDisabled={props.isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, styles.button]}
    >
      {circle}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.cell}>
      {circle}
    </View>
  );
}

/** Explains the marks of a `MonthGrid`. */
export function MonthGridLegend() {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const items = [
    { label: t('legend.entries'), style: styles.activeSample },
    { label: t('summaries:title.daily'), style: styles.dotSample },
    {
      label: t('summaries:title.weekly'),
      style: [styles.bandSample, styles.band],
    },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, style }) => (
        <View key={label} style={styles.legendItem}>
          <View style={style} />
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.legendText}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => {
  const createDisc = (size, backgroundColor) => ({
    width: size,
    height: size,
    borderRadius: radii.round,
    backgroundColor,
  });
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return {
    grid: { gap: 2, marginHorizontal: -spacing.sm },
    week: {
      flexDirection: 'row',
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.surface,
    },
    band: { borderColor: applyAlpha(colors.accent, 0.6) },
    column: { flex: 1 },
    cell: { ...centered, flex: 1 },
    button: { minHeight: MIN_TOUCH_SIZE },
    circle: { ...centered, ...createDisc(35) },
    active: { backgroundColor: colors.accentTint },
    today: { borderWidth: 1.5, borderColor: colors.accentStrong },
    selected: { backgroundColor: colors.accentStrong },
    dot: {
      ...createDisc(4, colors.accentStrong),
      position: 'absolute',
      bottom: 3,
    },
    selectedDot: { backgroundColor: colors.onAccent },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    legendItem: { ...centered, maxWidth: '100%', flexDirection: 'row', gap: 6 },
    legendText: { flexShrink: 1 },
    activeSample: createDisc(14, colors.accentTint),
    dotSample: createDisc(5, colors.accentStrong),
    bandSample: { ...createDisc(12), width: 20, borderWidth: 1 },
  };
});
