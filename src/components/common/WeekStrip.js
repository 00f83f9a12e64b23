import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, createStyleHook } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of `dates`. Those in `activeDates` are tinted and `selectedDate` is
 * filled. With `onSelectDate`, the days up to `maxDate` are buttons.
 */
export function WeekStrip({
  dates,
  activeDates,
  selectedDate,
  maxDate,
  onSelectDate,
}) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { formatDate } = useFormatter();
  return (
    <View style={styles.strip}>
      {dates.map(date => {
        const isActive = activeDates.includes(date);
        const isSelected = date === selectedDate;
        const dateText = formatDate(date, 'weekdayLong');
        const Cell = onSelectDate ? Touchable : View;
        const buttonProps = onSelectDate && {
          'aria-selected': isSelected,
          isDisabled: date > maxDate,
          onPress: () => onSelectDate(date),
        };
        const idleColor = isActive ? 'accentStrong' : 'textSecondary';
        return (
          <Cell
            key={date}
            accessible
            aria-label={
              isActive ? t('dayWithEntries', { date: dateText }) : dateText
            }
            style={styles.cell}
            {...buttonProps}
          >
            <Text variant="cell" color="textSecondary">
              {formatDate(date, 'weekdayNarrow')}
            </Text>
            <View
              style={[
                styles.day,
                isActive && styles.active,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="cell" color={isSelected ? 'onAccent' : idleColor}>
                {formatDate(date, 'day')}
              </Text>
            </View>
          </Cell>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
  },
  day: {
    width: 35,
    height: 35,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  active: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accentStrong },
}));
