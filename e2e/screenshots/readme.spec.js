const { getSwitch } = require('../support/settings');
const { VARIANTS, createVariantCapturer } = require('../support/screenshots');
const { NOW, generateSummary } = require('../support/summaries');

const captureInVariants = createVariantCapturer('readme');
const { light, dark } = VARIANTS;

/** The screens that the images in docs/images are made of. */
captureInVariants('tour', { light, dark }, async ({ phone, capture }) => {
  await phone.controls.setTime(NOW);
  await phone.signIn();
  const { Personal: journalId } = await phone.controls.writeSampleData();
  for (const date of ['2025-10-27', '2025-10-29', '2025-10-30', '2025-10-31']) {
    await generateSummary(phone, journalId, 'daily', date);
  }
  await generateSummary(phone, journalId, 'weekly', '2025-10-27');
  await phone.controls.setUsage({ transcriptions: 6, summaries: 5 });

  await phone.tapButton('Settings');
  await getSwitch(phone, 'Sync').click();
  await capture('settings', 'Last synced');
  await phone.tapButton('Link device');
  await capture('link', 'Valid for');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton('Dismiss');
  await phone.getButton('Dismiss').waitFor({ state: 'hidden' });
  await phone.getText('Good evening').scrollIntoViewIfNeeded();
  await phone.page.mouse.wheel(0, -1000);
  await capture('journals', /^Synced$/);

  await phone.tapButton('Search');
  await phone.page.getByRole('textbox').fill('phone');
  await phone.getText('Daily summary').first().waitFor();
  await phone.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('search', 'Daily summary');
  await phone.tapButton('Back');

  await phone.tapButton(/^Personal, /);
  await capture('journal', 'Ready to summarize');
  await phone.tapButton('Calendar');
  await capture('calendar', 'Woke before the alarm');
  await phone.tapButton('Back');
  await phone.tapButton('Summaries');
  await phone.tapButton(/^Oct 27 – Nov 2/);
  await capture('summary', 'Built from 4 daily summaries');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.tapButton('Record');
  await capture('recorder', /^0:(0[4-9]|[1-5]\d)$/);
});
