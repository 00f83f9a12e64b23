const fs = require('node:fs');
const path = require('node:path');
const { createInstance } = require('i18next');
const { LANGUAGES } = require('../../src/constants/languages');
const { expect, test } = require('../fixtures');

/** Every state is captured in these. */
const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { width: 320 },
  'large-text': { width: 375, textScale: 2 },
};

/** The main screens are captured in these too. */
const LANGUAGE_VARIANTS = Object.fromEntries(
  LANGUAGES.filter(language => language !== 'en').map(language => [
    language,
    { language, width: 375 },
  ]),
);

function createTranslator(language = 'en') {
  const directory = path.join(__dirname, '../../src/locales', language);
  const namespaces = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.parse(fileName).name,
      require(path.join(directory, fileName)),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    resources: { [language]: Object.fromEntries(namespaces) },
  });
  return i18n.t;
}

/**
 * Returns `captureInVariants(title, variants, runSteps)`, which declares a test
 * per variant. `capture(name, target)` waits for `target`, a text or a locator,
 * then writes screenshots/`area`/<variant>/`name`.png.
 */
function createVariantCapturer(area) {
  return function captureInVariants(title, variants, runSteps) {
    for (const [variant, options] of Object.entries(variants)) {
      test(`${title} (${variant})`, async ({ openPhone }) => {
        const phone = await openPhone(options);
        async function capture(name, target) {
          const locator = target.waitFor ? target : phone.getText(target);
          await expect(locator.first()).toBeVisible();
          await phone.captureScreen(`${area}/${variant}/${name}`);
        }
        await runSteps({
          phone,
          capture,
          t: createTranslator(options.language),
        });
      });
    }
  };
}

module.exports = { LANGUAGE_VARIANTS, VARIANTS, createVariantCapturer };
