import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JOURNAL_COLORS } from '../../constants/journalStyles';
import { createStyleHook } from '../../theme';
import { Icon } from '../common';
import { OptionGrid } from './OptionGrid';

export function ColorPicker({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('journals');
  return (
    <OptionGrid
      title={t('editor.color')}
      options={Object.entries(JOURNAL_COLORS).map(([name, color]) => ({
        value: color,
        label: t(`colors.${name}`),
      }))}
      value={value}
      onChange={onChange}
      maxColumnCount={6}
      renderOption={(color, isSelected) => (
        <View style={[styles.ring, isSelected && { borderColor: color }]}>
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {isSelected && <Icon icon={Check} color="onColor" size={20} />}
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  ring: {
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
