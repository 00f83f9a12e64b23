import { LANGUAGES } from '../../constants/languages';
import { resources } from '../index';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\s*(\w+)[^}]*\}\}|<(\w+)>/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getMessages = language => new Map(flattenMessages(resources[language]));

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getMessages('en').keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(key, text) {
  const names = [...text.matchAll(PLACEHOLDER)].map(
    match => match[1] ?? match[2],
  );
  // A singular form may spell its count out.
  const isOptional = name => name === 'count' && key.endsWith('_one');
  return [...new Set(names)].filter(name => !isOptional(name)).sort();
}

describe.each(LANGUAGES)('%s', language => {
  const messages = getMessages(language);

  test('has every key and plural form, and no others', () => {
    expect([...messages.keys()].sort()).toEqual(listExpectedKeys(language));
  });

  test('has no empty text', () => {
    expect([...messages].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('uses the placeholders of the English text', () => {
    const english = getMessages('en');
    const mismatches = [...messages].filter(([key, text]) => {
      const englishText =
        english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return (
        listPlaceholders(key, text).join() !==
        listPlaceholders(key, englishText).join()
      );
    });
    expect(mismatches).toEqual([]);
  });
});

test.each(['ru', 'uk'])(
  '%s shows the count in its `one` form, which also covers 21',
  language => {
    const messages = getMessages(language);
    const keysWithoutCount = [...messages.keys()].filter(
      key =>
        key.endsWith('_one') &&
        messages.get(key.replace(PLURAL_SUFFIX, '_many')).includes('{{count') &&
        !messages.get(key).includes('{{count'),
    );
    expect(keysWithoutCount).toEqual([]);
  },
);
