import { useTranslation } from 'react-i18next';
import { JOURNAL_ICONS } from '../../constants/journalStyles';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon, IconSquare } from '../common';
import { JOURNAL_GLYPHS } from '../common/journalGlyphs';
import { OptionGrid } from './OptionGrid';

export function IconPicker({ value, onChange }) {
  const { t } = useTranslation('journals');
  return (
    <OptionGrid
      title={t('editor.icon')}
      options={JOURNAL_ICONS.map(name => ({
        value: name,
        label: t(`icons.${name}`),
      }))}
      value={value}
      onChange={onChange}
      maxColumnCount={7}
      renderOption={(name, isSelected) =>
        isSelected ? (
          <IconSquare icon={JOURNAL_GLYPHS[name]} size={MIN_TOUCH_SIZE} />
        ) : (
          <Icon icon={JOURNAL_GLYPHS[name]} color="textSecondary" />
        )
      }
    />
  );
}
