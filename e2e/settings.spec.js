const { expect, server, test } = require('./fixtures');
const { getSwitch, openSettings, tapRadio } = require('./support/settings');

const DAY_MS = 24 * 3600_000;

test('shows the usage that the server counted', async ({ openPhone }) => {
  const phone = await openPhone({ timeZone: 'Asia/Bangkok' });
  await openSettings(phone, { plan: 'comfort' });

  await phone.controls.setUsage({ transcriptions: 7, summaries: 2 });

  await expect(phone.getText('7 of 20')).toBeVisible();
  await expect(phone.getText('2 of 5')).toBeVisible();
  await expect(phone.getText('Daily limits reset at 12:00 AM')).toBeVisible();
});

test('keeps the language after a relaunch', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone);
  await phone.tapButton(/^Language/);
  await tapRadio(phone, 'Українська');
  await expect(phone.getText('Англійська')).toBeVisible();

  await phone.relaunch();

  await expect(phone.getButton('Налаштування')).toBeVisible();
});

test('copies the account id', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone);

  await phone.tapButton('Copy account ID');

  await expect(phone.getText('Account ID copied')).toBeVisible();
  const { clipboardText } = await phone.controls.getSystemState();
  expect(clipboardText).toBe(await phone.controls.getAccountId());
});

test('reports statistics without a token', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone);
  await phone.createJournal();
  await phone.controls.setAppState('background');
  await phone.controls.advanceClock(DAY_MS);

  const [response] = await Promise.all([
    phone.page.waitForResponse('**/stats'),
    phone.controls.setAppState('active'),
  ]);

  expect(response.request().headers().authorization).toBeUndefined();
  const { installId } = response.request().postDataJSON();
  expect(await server.dumpDatabaseText()).toContain(installId);
});

for (const [openLabel, confirmLabel] of [
  ['Sign out and erase this iPhone', 'Erase and sign out'],
  ['Delete account', 'Delete everything'],
]) {
  test(`"${openLabel}" leaves a fresh app`, async ({ openPhone }) => {
    const phone = await openPhone();
    await openSettings(phone);
    await phone.createJournal();
    const accountId = await phone.controls.getAccountId();

    await phone.tapButton(openLabel);
    await phone.tapButton(confirmLabel);

    await phone.tapButton('Sign in');
    await expect(phone.getText('Create your first journal.')).toBeVisible();
    expect(await phone.controls.getAccountId()).not.toBe(accountId);
  });
}

test('schedules the reminder at the chosen time', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone);
  await phone.tapButton(/^Daily reminder/);

  await getSwitch(phone, 'Remind me every day').click();
  await phone.page.getByLabel('Reminder time').fill('07:15');

  await expect
    .poll(() => phone.controls.getConditions())
    .toMatchObject({ dailyNotification: { hour: 7, minute: 15 } });
});
