import { createStore } from 'zustand/vanilla';

const { PluralRules } = Intl;

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

/** Loads the module as Hermes does: with no Intl.PluralRules. */
function createI18nWithoutPluralRules(language) {
  delete Intl.PluralRules;
  jest.resetModules();
  const { createI18n } = require('../createI18n');
  return createI18n(createStore(() => ({ language })));
}

test.each([
  ['ru', ['1 запись', '2 записи', '5 записей', '21 запись']],
  ['uk', ['1 запис', '2 записи', '5 записів', '21 запис']],
])(
  'picks the %s plural forms without Intl.PluralRules',
  (language, expected) => {
    const i18n = createI18nWithoutPluralRules(language);
    expect([1, 2, 5, 21].map(count => i18n.t('entryCount', { count }))).toEqual(
      expected,
    );
  },
);
