// Hermes has no Intl.PluralRules, and i18next picks wrong forms without it.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/th.js';
import '@formatjs/intl-pluralrules/locale-data/uk.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from '../constants/languages';
import { resources } from './index';

/** An i18next instance that follows the `language` of `settingsStore`. */
export function createI18n(settingsStore) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: settingsStore.getState().language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text. HTML output escapes its own values.
    interpolation: { escapeValue: false },
  });
  settingsStore.subscribe(({ language }) => {
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
  return i18n;
}
