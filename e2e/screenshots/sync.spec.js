const QRCode = require('qrcode');
const {
  LANGUAGE_VARIANTS,
  VARIANTS,
  createVariantCapturer,
} = require('../support/screenshots');
const { getSwitch, stubRoute, tapRadio } = require('../support/settings');

const captureInVariants = createVariantCapturer('sync');
const ALL_VARIANTS = { ...VARIANTS, ...LANGUAGE_VARIANTS };
const OTHER_NAME = 'iPhone 13 mini';
const PROGRESS = {
  direction: 'download',
  completedCount: 3500,
  totalCount: 10_000,
};
const DEVICES = [
  { name: 'iPhone 16', isCurrent: true },
  { name: OTHER_NAME, isCurrent: false },
].map(device => ({
  ...device,
  id: crypto.randomUUID(),
  linkedAt: '2027-01-05T09:00:00Z',
}));

// States that last only a moment are held by setting the services' stores.

function scrollTo(phone, text, block = 'start') {
  return phone
    .getText(text, { exact: true })
    .first()
    .evaluate((element, options) => element.scrollIntoView(options), { block });
}

async function openLinkScreen(phone, t) {
  await phone.tapButton(t('settings:title'));
  await phone.tapButton(t('link:title'));
}

captureInVariants('show code', ALL_VARIANTS, async ({ phone, capture, t }) => {
  const { linkInvitation, sync } = phone.services;
  await phone.signIn({ plan: 'pro' });
  await openLinkScreen(phone, t);
  await capture('code', t('link:show.step1'));
  await phone.controls.advanceClock(5 * 60_000);
  await capture('code-expired', t('errors:link_expired'));
  await linkInvitation.store.setState({ errorCode: 'link_unverified' });
  await capture('code-unverified', t('link:failed'));
  await linkInvitation.store.setState({
    status: 'keySent',
    deviceName: OTHER_NAME,
  });
  await capture('code-finishing', OTHER_NAME);
  await linkInvitation.store.setState({ status: 'linked' });
  await sync.store.setState({ status: 'syncing', progress: PROGRESS });
  await capture('linked-progress', t('sync:progress.download'));
});

captureInVariants('scan code', ALL_VARIANTS, async ({ phone, capture, t }) => {
  const { linkJoining, sync } = phone.services;
  await phone.signIn();
  await openLinkScreen(phone, t);
  await capture('scan', t('link:scan.step1'));
  const otherCode = await QRCode.toBuffer('https://example.org');
  await phone.controls.scanImage(otherCode.toString('base64'));
  await capture('scan-other-code', t('link:scan.otherCode'));
  await phone.controls.failCamera();
  await capture('camera-failed', t('link:camera.failed.title'));
  await tapRadio(phone, t('link:show.tab'));
  await capture('pro-required', t('link:show.proTitle'));
  await phone.controls.setConditions({ isCameraAllowed: false });
  await tapRadio(phone, t('link:scan.tab'));
  await capture('camera-denied', t('link:camera.denied.title'));
  await phone.controls.setConditions({ isOnline: false });
  await capture('link-offline', t('link:offline'));
  await phone.controls.setConditions({ isOnline: true });

  const merge = { hasJournals: true, hasPaidPlan: true };
  await sync.store.setState({ status: 'synced' });
  for (const [state, textKey] of [
    [{ status: 'confirming', merge }, 'link:merge.title'],
    [{ status: 'waiting' }, 'link:join.waitingTitle'],
    [{ status: 'finishing', progress: PROGRESS }, 'link:join.encrypting'],
    [{ status: 'linked' }, 'link:linked.joining'],
    [{ status: 'failed', errorCode: 'link_expired' }, 'link:scan.expired'],
  ]) {
    await linkJoining.requestRun();
    await linkJoining.store.setState(state);
    await capture(`join-${state.status}`, t(textKey));
  }
});

captureInVariants('settings', ALL_VARIANTS, async ({ phone, capture, t }) => {
  const { sync } = phone.services;
  async function captureSection(name, text) {
    await scrollTo(phone, t('sync:section'));
    await capture(name, text);
  }
  await stubRoute(phone, '**/devices', () => ({ json: { devices: DEVICES } }));
  await phone.page.route('**/account', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), deviceCount: DEVICES.length };
    await route.fulfill({ response, json });
  });
  await phone.signIn({ plan: 'pro' });
  await phone.createJournal();
  await phone.tapButton(t('settings:title'));
  await captureSection('settings-off', OTHER_NAME);
  await getSwitch(phone, t('sync:switch')).click();
  await sync.requestSync();
  await captureSection('settings-on', OTHER_NAME);
  await sync.store.setState({ status: 'syncing', progress: PROGRESS });
  await captureSection('settings-progress', t('sync:progress.download'));
  await sync.store.setState({
    status: 'failed',
    progress: null,
    errorCode: 'storage_full',
    blockedCount: 2,
  });
  await captureSection('settings-failed', t('sync:blocked.message'));
  await sync.requestSync();
  await phone.tapButton(t('sync:devices.removeLabel', { name: OTHER_NAME }));
  await capture('remove-device', t('sync:devices.removeMessage'));
  await phone.tapButton(t('common:cancel'));
  await phone.setPlan('free');
  await captureSection('settings-paused', t('sync:serverCopy.open'));
  await getSwitch(phone, t('sync:switch')).click();
  await capture('turn-off', t('sync:turnOff.title'));
  await phone.getText(t('sync:turnOff.delete')).click();
  await capture('delete-copy', t('sync:serverCopy.message'));
  await phone.page.unrouteAll({ behavior: 'wait' });
});

captureInVariants('journals', ALL_VARIANTS, async ({ phone, capture, t }) => {
  const { sync } = phone.services;
  await stubRoute(phone, '**/sync/status', () => ({ json: { blobCount: 9 } }));
  await phone.signIn({ plan: 'pro' });
  await capture('restore-offer', t('sync:restore.message'));
  await phone.tapButton(t('sync:restore.action'));
  await phone.createJournal();
  await sync.requestSync();
  await scrollTo(phone, t('sync:recovery.backUp'), 'center');
  await capture('journals-synced', t('sync:chip.synced'));
  await sync.store.setState({ status: 'syncing', progress: PROGRESS });
  await scrollTo(phone, t('sync:progress.download'), 'center');
  await capture('journals-progress', t('sync:progress.download'));
});
