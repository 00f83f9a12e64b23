import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../constants/languages';

const STORAGE_NAME = 'settings';

function getPhoneLanguage(locale) {
  const languages = locale.getLanguageTags().map(tag => tag.split('-')[0]);
  return languages.find(code => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

/** An absent or invalid field takes its default; the other fields are kept. */
function createSettingsSchema(phoneLanguage) {
  return z.object({
    language: z.enum(LANGUAGES).catch(phoneLanguage),
    spokenLanguage: z.enum(LANGUAGES).nullable().catch(null),
    appearance: z.enum(['system', 'light', 'dark']).catch('system'),
    lastJournalId: z.string().nullable().catch(null),
    syncEnabled: z.boolean().catch(false),
    statsEnabled: z.boolean().catch(true),
    installId: z.string().nullable().catch(null),
    lastStatsAt: z.number().nullable().catch(null),
    reminderEnabled: z.boolean().catch(false),
    reminderHour: z.int().min(0).max(23).catch(21),
    reminderMinute: z.int().min(0).max(59).catch(0),
    lockEnabled: z.boolean().catch(false),
  });
}

/** Preferences of this phone. They are stored unencrypted: no journal text. */
export function createSettings({ settingsStorage, locale }) {
  const schema = createSettingsSchema(getPhoneLanguage(locale));
  const store = createStore(() => schema.parse({}));
  const mutex = new Mutex();
  // Only chosen values are stored, so an unchosen language follows the phone.
  let chosenValues = {};

  function applyValues(values) {
    chosenValues = values;
    store.setState(schema.parse(values));
  }

  function saveValues(getValues) {
    return mutex.runExclusive(async () => {
      const values = getValues(chosenValues);
      await settingsStorage.setItem(STORAGE_NAME, JSON.stringify(values));
      applyValues(values);
    });
  }

  return {
    store,
    async load() {
      applyValues(
        JSON.parse((await settingsStorage.getItem(STORAGE_NAME)) ?? '{}'),
      );
    },
    update: changes => saveValues(values => ({ ...values, ...changes })),
    /** Keeps only the preferences that do not belong to an account. */
    reset: () =>
      saveValues(({ language, appearance, statsEnabled }) => ({
        language,
        appearance,
        statsEnabled,
      })),
  };
}
