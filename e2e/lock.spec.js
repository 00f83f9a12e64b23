const { expect, test } = require('./fixtures');
const { captureSpeech, openNewJournal } = require('./support/journal');
const {
  getSwitch,
  leaveAndReturn,
  openSettings,
} = require('./support/settings');

const LOCK_TITLE = 'Hushleaf is locked';
const REFUSED = { isBiometricsAccepted: false };

async function openJournalWithLock(openPhone) {
  const phone = await openPhone();
  await openNewJournal(phone);
  await phone.services.lock.setEnabled(true);
  return phone;
}

async function unlockApp(phone) {
  await phone.controls.setConditions({ isBiometricsAccepted: true });
  await phone.tapButton('Unlock with Face ID');
  await expect(phone.getText(LOCK_TITLE)).toBeHidden();
}

const expectOnlyUnlockButton = phone =>
  expect(phone.page.getByRole('button')).toHaveText(['Unlock with Face ID']);

test('locks after it is turned on in Settings', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone);
  await getSwitch(phone, 'Face ID lock').click();
  await expect(getSwitch(phone, 'Face ID lock')).toBeEnabled();

  await leaveAndReturn(phone, REFUSED);

  await expectOnlyUnlockButton(phone);
});

test('opens by itself when Face ID accepts', async ({ openPhone }) => {
  const phone = await openJournalWithLock(openPhone);
  await phone.controls.setAppState('background');
  await expect(phone.getText(LOCK_TITLE)).toBeVisible();

  await phone.controls.setAppState('active');

  await expect(phone.getButton('Record')).toBeVisible();
});

test('looks the same over a screen and over a sheet', async ({ openPhone }) => {
  const phone = await openJournalWithLock(openPhone);
  async function captureLockScreen() {
    await phone.page.mouse.move(0, 0);
    await leaveAndReturn(phone, REFUSED);
    await expectOnlyUnlockButton(phone);
    return phone.page.screenshot();
  }
  const imageOverScreen = await captureLockScreen();
  await unlockApp(phone);

  await phone.tapButton('More');
  await expect(phone.getButton('Cancel')).toBeVisible();

  await expect
    .poll(async () => imageOverScreen.equals(await captureLockScreen()))
    .toBe(true);
});

test('renders no uncovered journal at launch', async ({ openPhone }) => {
  const phone = await openJournalWithLock(openPhone);
  await phone.controls.setConditions(REFUSED);
  await phone.page.addInitScript(lockTitle => {
    window.coverStates = [];
    new window.MutationObserver(() => {
      const text = window.document.body?.innerText ?? '';
      if (text.includes('Work')) {
        window.coverStates.push(text.includes(lockTitle));
      }
    }).observe(window.document, { childList: true, subtree: true });
  }, LOCK_TITLE);

  await phone.relaunch();

  await phone.page.waitForFunction(() => window.coverStates.length > 0);
  expect(await phone.page.evaluate('window.coverStates')).not.toContain(false);
});

test('keeps an open entry and takes no typing', async ({ openPhone }) => {
  const phone = await openJournalWithLock(openPhone);
  await phone.tapButton('Type');
  const editor = phone.page.getByRole('textbox');
  await editor.fill('Half a thought');
  await leaveAndReturn(phone, REFUSED);
  await expectOnlyUnlockButton(phone);

  await phone.page.keyboard.type('xyz');

  await unlockApp(phone);
  await expect(editor).toHaveValue('Half a thought');
});

test('does not interrupt a recording', async ({ openPhone }) => {
  const phone = await openJournalWithLock(openPhone);
  await captureSpeech(phone);

  await leaveAndReturn(phone, REFUSED);

  await expect(phone.getText('Still recording')).toBeVisible();
  await unlockApp(phone);
  await phone.tapButton('Stop and save');
  await expect(phone.getText(/go forward ten meters/i)).toBeVisible();
});

test('follows a tap on the reminder after unlocking', async ({ openPhone }) => {
  const phone = await openJournalWithLock(openPhone);
  await leaveAndReturn(phone, REFUSED);
  await phone.relaunch();
  await phone.controls.tapNotification();
  await expectOnlyUnlockButton(phone);

  await unlockApp(phone);

  await expect(phone.getButton('Stop and save')).toBeVisible();
});
