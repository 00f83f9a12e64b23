import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Card, Section, Touchable } from '../common';

/** A single choice among `options` (`{value, label}`), in up to `maxColumnCount` columns. */
export function OptionGrid({
  title,
  options,
  value,
  onChange,
  maxColumnCount,
  renderOption,
}) {
  const [width, setWidth] = useState(Infinity);
  const columnCount = Math.min(
    maxColumnCount,
    Math.floor(width / MIN_TOUCH_SIZE),
  );
  // Rounded down, so that a rounding error never wraps the last column.
  const cellWidth = { width: `${Math.floor(1000 / columnCount) / 10}%` };

  return (
    <Section title={title}>
      <Card style={styles.card}>
        <View
          role="radiogroup"
          aria-label={title}
          onLayout={({ nativeEvent }) =>
            setWidth(nativeEvent.layout.width || Infinity)
          }
          style={styles.grid}
        >
          {options.map(option => (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={[styles.cell, cellWidth]}
            >
              {renderOption(option.value, option.value === value)}
            </Touchable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: 52, alignItems: 'center', justifyContent: 'center' },
});
