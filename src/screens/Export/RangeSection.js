import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ListGroup,
  Section,
  SegmentedControl,
  Text,
} from '../../components/common';
import { useAdapters } from '../../context/ServicesContext';
import { createStyleHook, useTheme } from '../../theme';
import { formatLocalDate, parseLocalDate } from '../../utils/localDate';
import { PRESETS } from './useExportForm';

export function RangeSection({ form }) {
  const { t } = useTranslation('pdf');
  return (
    <Section title={t('range.title')}>
      <SegmentedControl
        label={t('range.title')}
        options={PRESETS.map(value => ({ value, label: t(`range.${value}`) }))}
        value={form.preset}
        onChange={form.setPreset}
      />
      <ListGroup>
        {['startDate', 'endDate'].map(name => (
          <DateRow
            key={name}
            label={t(`range.${name}`)}
            date={form.range[name]}
            onChange={date => form.setRangeEnd(name, date)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function DateRow({ label, date, onChange }) {
  const { language } = useTranslation().i18n;
  const { colorScheme, colors } = useTheme();
  const { DatePickerView } = useAdapters();
  return (
    <View style={useStyles().row}>
      <Text aria-hidden>{label}</Text>
      <DatePickerView
        mode="date"
        accessibilityLabel={label}
        value={parseLocalDate(date)}
        onChange={value => onChange(formatLocalDate(value))}
        locale={language}
        accentColor={colors.accentStrong}
        colorScheme={colorScheme}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
