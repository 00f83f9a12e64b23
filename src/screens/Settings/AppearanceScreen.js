import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  RadioRow,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { ThemePreview } from '../../components/settings/ThemePreview';
import { useSetting } from '../../hooks/useAppStores';
import { useSettingsUpdate } from './useSettingsUpdate';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceScreen() {
  const { t } = useTranslation('settings');
  const selectedAppearance = useSetting('appearance');
  const updateSettings = useSettingsUpdate();
  return (
    <Screen>
      <ScreenHeader title={t('appearance.title')} />
      <ListGroup footnote={t('appearance.footnote')}>
        {APPEARANCES.map(appearance => (
          <RadioRow
            key={appearance}
            leading={<ThemePreview appearance={appearance} />}
            title={t(`appearance.${appearance}.title`)}
            subtitle={t(`appearance.${appearance}.message`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => updateSettings({ appearance })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
