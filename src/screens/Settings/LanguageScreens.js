import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  RadioRow,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { LANGUAGES, LANGUAGE_NAMES } from '../../constants/languages';
import { useSetting } from '../../hooks/useAppStores';
import { useSettingsUpdate } from './useSettingsUpdate';

export function LanguageScreen() {
  return <LanguagePicker settingName="language" options={LANGUAGES} />;
}

export function SpokenLanguageScreen() {
  return (
    <LanguagePicker
      settingName="spokenLanguage"
      options={[null, ...LANGUAGES]}
    />
  );
}

/** A null option stands for automatic detection. */
function LanguagePicker({ settingName, options }) {
  const { t } = useTranslation('settings');
  const selectedLanguage = useSetting(settingName);
  const updateSettings = useSettingsUpdate();
  return (
    <Screen>
      <ScreenHeader title={t(`${settingName}.title`)} />
      <ListGroup footnote={t(`${settingName}.footnote`)}>
        {options.map(language => (
          <RadioRow
            key={language ?? 'automatic'}
            title={LANGUAGE_NAMES[language] ?? t('spokenLanguage.automatic')}
            subtitle={t(
              language
                ? `languageNames.${language}`
                : 'spokenLanguage.automaticHint',
            )}
            isSelected={language === selectedLanguage}
            onPress={() => updateSettings({ [settingName]: language })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
