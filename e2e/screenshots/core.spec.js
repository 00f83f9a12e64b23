const { expect } = require('../fixtures');
const {
  LANGUAGE_VARIANTS,
  VARIANTS,
  createVariantCapturer,
} = require('../support/screenshots');

/** Three seconds or more, by which the microphone has carried speech. */
const RUNNING_TIMER = /^0:(0[3-9]|[1-5]\d)$/;

const captureInVariants = createVariantCapturer('core');

async function openNewJournal(phone, plan) {
  await phone.signIn({ plan });
  const journal = await phone.createJournal();
  await phone.tapButton(/^Work, /);
  return journal;
}

async function recordMemo(phone) {
  await phone.tapButton('Record');
  await expect(phone.getText(RUNNING_TIMER)).toBeVisible();
  await phone.tapButton('Stop and save');
}

async function failTranscriptions(phone, status, json) {
  await phone.page.route('**/transcriptions', route =>
    route.fulfill({
      status,
      json: { message: json.code, ...json },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
}

captureInVariants(
  'main screens',
  { ...VARIANTS, ...LANGUAGE_VARIANTS },
  async ({ phone, capture, t }) => {
    await capture('sign-in', t('signIn:tagline'));
    await phone.tapButton(t('signIn:signIn'));
    await capture('journals-empty', t('journals:empty.title'));

    await phone.tapButton(t('journals:newJournal'));
    await phone.page.getByRole('textbox').fill('Travel');
    await capture('editor-new', t('journals:editor.color'));
    await phone.tapButton(t('common:save'));
    await capture('journals-at-limit', t('journals:limitReached'));

    await phone.controls.writeSampleData();
    await expect(phone.getButton(/^Dreams, [1-9]/)).toBeVisible();
    await capture('journals', 'Dreams');
    await phone.tapButton(/^Work, /);
    await capture('journal', t('summaries:offer.title'));
    await phone.page
      .getByRole('button', { name: /· \d:\d\d/ })
      .first()
      .click();
    await capture('entry', t('entries:save.saved'));
    await phone.tapButton(t('entries:move.title'));
    await capture('entry-move', t('common:cancel'));
    await phone.tapButton(t('common:cancel'));
    await phone.tapButton(t('entries:deletion.confirm'));
    await capture('entry-delete', t('entries:deletion.title'));
    await phone.tapButton(t('common:cancel'));
    await phone.tapButton(t('common:back'));

    await phone.tapButton(t('journals:record'));
    await capture('recorder', RUNNING_TIMER);
  },
);

captureInVariants('sign-in states', VARIANTS, async ({ phone, capture }) => {
  await phone.controls.setConditions({ isOnline: false });
  await phone.tapButton('Sign in');
  await capture('sign-in-offline', 'Needs connection.');
  await phone.controls.setConditions({ isOnline: true });

  const { promise: release, resolve } = Promise.withResolvers();
  await phone.page.route('**/auth/session', route =>
    release.then(() => route.continue()),
  );
  await phone.tapButton('Sign in');
  await capture('sign-in-pending', 'Signing in…');
  resolve();
  await expect(phone.getButton('New journal')).toBeVisible();

  await phone.services.session.signOut();
  await capture('sign-in-again', 'You’re signed out');
  await phone.services.session.store.setState({ reason: 'deviceRevoked' });
  await capture('sign-in-device-removed', 'removed from the account');

  await phone.signIn();
  await phone.controls.removeAccount();
  await phone.relaunch();
  await capture('sign-in-account-removed', 'This account was removed');

  await phone.signIn();
  await phone.createJournal();
  for (const name of await phone.services.keychain.listNames()) {
    await phone.services.keychain.removeItem(name);
  }
  await phone.relaunch();
  await capture('key-missing', 'Your key is missing');
  await phone.tapButton('Erase and start over');
  await capture('key-missing-erase', 'Erase these journals?');
});

captureInVariants('journal states', VARIANTS, async ({ phone, capture }) => {
  await phone.signIn({ plan: 'pro' });
  await phone.createJournal({
    name: 'Travel',
    icon: 'plane',
    color: '#0E9888',
  });
  const journal = await phone.createJournal({
    name: 'Notes from the long walk along the coast',
  });
  const [damagedId] = await phone.controls.writeEntries(journal.id, [
    { body: 'Damaged' },
    { body: 'Reached the lighthouse just before the rain.' },
  ]);
  await phone.services.database.query(
    "UPDATE records SET preview = x'00', ciphertext = x'00' WHERE id = ?",
    [damagedId],
  );

  await phone.tapButton(/^Notes from/);
  await phone.tapButton('More');
  await capture('journal-menu', 'Edit journal');
  await phone.tapButton('Edit journal');
  await capture('editor-edit', '40/40');
  await phone.page.getByRole('textbox').fill('');
  await phone.tapButton('Save');
  await capture('editor-invalid', 'Give your journal a name.');
  await phone.tapButton('Delete journal');
  await capture('editor-delete', 'Its 2 entries');

  await phone.relaunch();
  await phone.setPlan('free');
  await capture('journals-read-only', 'Read-only');
  await phone.tapButton(/^Notes from/);
  await capture('journal-read-only', 'This entry can’t be read.');
  await phone.tapButton(/can’t be read/);
  await capture('entry-unreadable', 'It is damaged');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.controls.setConditions({ isOnline: false });
  await phone.tapButton(/^Travel, /);
  await capture('journal-empty-offline', 'No entries yet.');
});

captureInVariants('recorder states', VARIANTS, async ({ phone, capture }) => {
  await openNewJournal(phone);
  await phone.controls.setConditions({ isMicrophoneAllowed: false });
  await phone.tapButton('Record');
  await capture('recorder-denied', 'Open Settings');
  await phone.controls.setConditions({
    isMicrophoneAllowed: true,
    isStorageFull: true,
  });
  await phone.tapButton('Try again');
  await capture('recorder-storage-full', 'Your iPhone is full');

  await phone.controls.setConditions({ isStorageFull: false, isOnline: false });
  await phone.tapButton('Try again');
  await expect(phone.getText(RUNNING_TIMER)).toBeVisible();
  await phone.controls.interruptRecorder();
  await capture('recorder-interrupted', 'Interrupted');
  await phone.tapButton('Resume');
  await phone.tapButton('Pause');
  await capture('recorder-paused', 'Paused');
  await phone.tapButton('Discard recording');
  await capture('recorder-discard', 'Discard this recording?');
  await phone.tapButton('Keep recording');

  await phone.tapButton('Resume');
  const { durationMs } = await phone.services.recording.store.getState();
  await phone.controls.appendSilence(111_000 - durationMs);
  await capture('recorder-ending', 'Stops in');
  await phone.controls.appendSilence(10_000);
  await capture('recorder-maximum', '2:00 limit');
});

captureInVariants('memo states', VARIANTS, async ({ phone, capture }) => {
  await openNewJournal(phone);

  await failTranscriptions(phone, 422, { code: 'no_speech' });
  await recordMemo(phone);
  await capture('journal-failed', 'Failed');
  await phone.tapButton(/Failed/);
  await capture('entry-failed', 'Saved');
  await phone.tapButton('Back');

  await phone.page.unrouteAll();
  await phone.controls.setUsage({ transcriptions: 3 });
  await recordMemo(phone);
  await capture('journal-quota', 'Voice memo');

  await phone.controls.setConditions({ isOnline: false });
  await recordMemo(phone);
  await capture('journal-pending', 'Pending upload');
  await phone.tapButton(/Pending upload/);
  await capture('entry-memo', 'back online');
  await phone.tapButton('Back');

  await phone.page.route('**/transcriptions', () => {});
  await phone.controls.setConditions({ isOnline: true });
  await capture('journal-transcribing', 'Transcribing');
});

captureInVariants('entry states', VARIANTS, async ({ phone, capture }) => {
  const sentence = 'We walked along the river and talked. ';
  const journal = await openNewJournal(phone);
  await phone.tapButton('Type');
  await capture('entry-new', 'Saves as you type');
  await phone.page.getByRole('textbox').fill(sentence.repeat(500));
  await capture('entry-near-limit', '19,000 / 20,000');
  await phone.page.getByRole('textbox').fill(sentence.repeat(530));
  await capture('entry-continued', 'saved in a new entry');
  await phone.tapButton('Done');

  await phone.page.evaluate(journalId => {
    const { database, entryWriter } = window.preview.services;
    const entry = {
      ...entryWriter.buildEntry({ journalId, kind: 'text' }),
      body: 'Written on the other iPhone.',
    };
    return database.runTransaction(transaction =>
      entryWriter.saveConflictCopy(transaction, entry),
    );
  }, journal.id);
  await phone.tapButton(/Conflict copy/);
  await capture('entry-conflict', 'edited in two places');
});
