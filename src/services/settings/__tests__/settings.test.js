import { createPhone } from '../../../../dev/testing/phone';

async function launchWithLanguages(languageTags) {
  const phone = createPhone();
  phone.adapters.locale.getLanguageTags = () => languageTags;
  await phone.launch();
  return phone;
}

test.each([
  [['de-DE', 'uk-UA'], 'uk'],
  [['zh-Hans-CN'], 'zh'],
  [['de-DE'], 'en'],
])('starts on a phone set to %j in %s', async (languageTags, expected) => {
  const phone = await launchWithLanguages(languageTags);
  expect(phone.services.i18n.language).toBe(expected);
});

test('applies a chosen language at once', async () => {
  const { services } = await launchWithLanguages(['en-US']);
  await services.settings.update({ language: 'th' });
  expect(services.i18n.language).toBe('th');
});

test('keeps a chosen language after a restart', async () => {
  const phone = await launchWithLanguages(['en-US']);
  await phone.services.settings.update({ language: 'th' });
  expect((await phone.launch()).i18n.language).toBe('th');
});

test('replaces an invalid stored value and keeps the others', async () => {
  const phone = createPhone();
  await phone.adapters.settingsStorage.setItem(
    'settings',
    '{"appearance":"sepia","language":"fr"}',
  );
  const { settings } = await phone.launch();
  expect(settings.store.getState()).toMatchObject({
    appearance: 'system',
    language: 'fr',
  });
});
