const {
  LANGUAGE_VARIANTS,
  VARIANTS,
  createVariantCapturer,
} = require('../support/screenshots');
const {
  getSwitch,
  leaveAndReturn,
  stubRoute,
  tapRadio,
} = require('../support/settings');

const captureInVariants = createVariantCapturer('settings');
const ALL_VARIANTS = { ...VARIANTS, ...LANGUAGE_VARIANTS };
const ADDRESS = 'writer@example.org';

const createErrorReply = (status, code, reason) => ({
  status,
  json: { code, reason, message: `code=${code}` },
});

const createEmailReply = fields => ({
  json: { isAvailable: true, address: null, pendingAddress: null, ...fields },
});

function scrollToTop(phone, text) {
  return phone
    .getText(text, { exact: true })
    .evaluate(element => element.scrollIntoView());
}

captureInVariants('pages', ALL_VARIANTS, async ({ phone, capture, t }) => {
  async function capturePage(name, rowKey, textKey) {
    await phone.tapButton(new RegExp(`^${t(rowKey)}`));
    await capture(name, t(textKey));
    await phone.tapButton(t('common:back'));
  }
  await phone.signIn({ plan: 'comfort' });
  await phone.controls.setUsage({ transcriptions: 7, summaries: 5 });
  await phone.services.reminder.setEnabled(true);
  await stubRoute(phone, '**/account/email', () => createEmailReply());
  await phone.tapButton(t('settings:title'));
  await capture('top', t('email:title'));
  await scrollToTop(phone, t('settings:sections.privacy'));
  await capture('bottom', t('email:title'));

  for (const page of ['spokenLanguage', 'appearance']) {
    const key = `settings:${page}`;
    await capturePage(page, `${key}.title`, `${key}.footnote`);
  }
  await phone
    .getButton(new RegExp(`^${t('settings:language.title')}`))
    .first()
    .click();
  await capture('language', 'Français');
  await phone.tapButton(t('common:back'));
  await capturePage('reminder', 'reminder:title', 'reminder:footnote');
  await capturePage('email', 'email:title', 'email:headline');
  await capturePage(
    'privacy',
    'settings:privacy.open',
    'settings:privacy.introduction',
  );
  await capturePage('about', 'settings:about.title', 'settings:about.fonts');

  await phone.tapButton(t('settings:signOutAndErase.open'));
  await capture('erase', t('settings:signOutAndErase.title'));
  await phone.tapButton(t('common:cancel'));

  await phone.tapButton(t('settings:plan.change'));
  await capture('paywall', t('paywall:footnote'));

  await phone.services.lock.setEnabled(true);
  await leaveAndReturn(phone, { isBiometricsAccepted: false });
  await capture('lock', t('lock:title'));
});

captureInVariants('paywall states', VARIANTS, async ({ phone, capture }) => {
  const purchasePath = '**/billing/purchase';
  await phone.signIn();
  await phone.createJournal();
  await phone.getButton(/^Work, /).waitFor();
  await phone.tapButton(/^New journal/);
  await capture('paywall-free', 'Free includes one journal');

  await phone.tapButton('Restore');
  await capture('paywall-nothing-restored', 'no other purchase');

  await stubRoute(phone, purchasePath, () =>
    createErrorReply(409, 'purchase_unavailable'),
  );
  await phone.tapButton('Get Pro');
  await capture('paywall-unavailable', 'Purchases aren’t available');

  const reply = Promise.withResolvers();
  await stubRoute(phone, purchasePath, () => reply.promise);
  await phone.tapButton('Get Pro');
  await capture('paywall-purchasing', 'Changing your plan');
  reply.resolve(createErrorReply(500, 'internal_error'));
  await capture('paywall-failed', 'That didn’t go through');

  await phone.setPlan('pro');
  await phone.createJournal({ name: 'Travel' });
  await tapRadio(phone, 'Comfort');
  await tapRadio(phone, 'Pro');
  await capture('paywall-pro', 'Pro is your plan');

  await tapRadio(phone, 'Free');
  await phone.tapButton('Switch to Free');
  await capture('paywall-downgrade', 'Switch to Free?');
  await phone.tapButton('Keep Pro');

  await phone.controls.setConditions({ isOnline: false });
  await capture('paywall-offline', 'Go online to change');

  await phone.controls.setConditions({ isOnline: true });
  await phone.tapButton('Switch to Free');
  await phone.page.unrouteAll();
  await phone.tapButton('Switch plan');
  await phone.tapButton(/^New journal/);
  await phone.tapButton('Restore');
  await capture('paywall-restored', 'Pro is restored.');
});

captureInVariants('other states', VARIANTS, async ({ phone, capture }) => {
  const stubConfirmation = reply =>
    stubRoute(phone, '**/account/email/confirm', () => reply);
  await phone.signIn({ plan: 'pro' });
  await phone.controls.setUsage({ transcriptions: 6, summaries: 3 });
  await stubRoute(phone, '**/account/email', () =>
    createEmailReply({ pendingAddress: ADDRESS }),
  );
  await phone.tapButton('Settings');
  await capture('top-pro', 'unlimited');

  await phone.tapButton(/^Security notices/);
  await stubConfirmation(
    createErrorReply(422, 'invalid_request', 'code_incorrect'),
  );
  await phone.page.getByRole('textbox').fill('042917');
  await phone.tapButton('Confirm');
  await capture('email-code', 'That code isn’t right');
  await stubConfirmation(createEmailReply({ address: ADDRESS }));
  await phone.tapButton('Confirm');
  await capture('email-confirmed', 'Notices go to this address');
  await phone.tapButton('Back');

  await phone.controls.setConditions({ areNotificationsAllowed: false });
  await phone.tapButton(/^Daily reminder/);
  await getSwitch(phone, 'Remind me every day').click();
  await capture('reminder-blocked', 'Notifications are off');
  await phone.tapButton('Back');

  await phone.tapButton('Delete account');
  await capture('delete', 'Delete your account?');
});

captureInVariants('paywall reasons', VARIANTS, async ({ phone, capture }) => {
  async function captureReason(name, text) {
    await capture(`paywall-${name}`, text);
    await phone.relaunch();
  }
  await phone.signIn();
  const journal = await phone.createJournal();
  await phone.controls.writeEntries(journal.id, [{ body: 'A walk.' }]);

  await phone.tapButton('Settings');
  await getSwitch(phone, /^Sync/).click();
  await captureReason('sync', 'Sync between iPhones comes with Pro');

  await phone.tapButton('Settings');
  await phone.tapButton(/^Export PDF/);
  await captureReason('pdf', 'PDF export comes with Pro');

  await phone.controls.setUsage({ summaries: 1 });
  await phone.tapButton(/^Work/);
  await phone.tapButton('Summarize');
  await phone.tapButton('Get more summaries');
  await captureReason('summaries', 'one summary a day');

  for (const [code, text] of [
    ['quota_exceeded', 'transcriptions a day.'],
    ['recording_too_long', 'recordings of up to'],
  ]) {
    await stubRoute(phone, '**/transcriptions', () =>
      createErrorReply(402, code),
    );
    await phone.tapButton(/^Work/);
    await phone.tapButton('Record');
    await phone.getText(/^0:0[1-9]$/).waitFor();
    await phone.tapButton('Stop and save');
    await phone.getButton('Upgrade').first().click();
    await capture(`paywall-${code}`, text);
    const [memo] = await phone.services.database.query('SELECT * FROM memos');
    await phone.services.entries.deleteEntry(memo.entry_id);
    await phone.relaunch();
  }
});
