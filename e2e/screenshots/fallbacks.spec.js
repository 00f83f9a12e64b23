const { VARIANTS, createVariantCapturer } = require('../support/screenshots');
const { stubRoute } = require('../support/settings');
const { prepareJournal } = require('../support/summaries');

const captureInVariants = createVariantCapturer('fallbacks');

/** Holds every call of a service's method until the returned function fails them. */
async function holdCalls(phone, methodPath) {
  const handle = await phone.page.evaluateHandle(([service, method]) => {
    const { promise, reject } = Promise.withResolvers();
    window.preview.services[service][method] = () => promise;
    return { reject };
  }, methodPath.split('.'));
  return () => handle.evaluate(({ reject }) => reject(new Error('I/O error')));
}

/** Captures the screen that `openScreen` opens while it loads, then once it has failed. */
async function captureFallbacks(
  { phone, capture },
  name,
  methodPath,
  openScreen,
) {
  const failCalls = await holdCalls(phone, methodPath);
  await openScreen();
  await capture(`${name}-loading`, phone.page.getByRole('progressbar'));
  await failCalls();
  await capture(`${name}-error`, 'This didn’t load');
  await phone.relaunch();
}

captureInVariants('loading and errors', VARIANTS, async context => {
  const { phone } = context;
  await prepareJournal(phone, { '2025-10-28': 'A walk.' });

  for (const [name, methodPath, buttonNames] of [
    ['journal', 'entries.listEntries', [/^Work/]],
    ['entry', 'entries.getEntry', [/^Work/, /A walk/]],
    ['summaries', 'summaries.listSummaryGroups', [/^Work/, 'Summaries']],
    ['summarize', 'calendar.getLastEntryDate', [/^Work/, 'Summarize']],
  ]) {
    await captureFallbacks(context, name, methodPath, async () => {
      for (const buttonName of buttonNames) {
        await phone.tapButton(buttonName);
      }
    });
  }
  await captureFallbacks(context, 'search', 'search.findMatches', async () => {
    await phone.tapButton('Search');
    await phone.page.getByRole('textbox').fill('walk');
  });
});

captureInVariants('summary notices', VARIANTS, async ({ phone, capture }) => {
  await phone.signIn();
  const journal = await phone.createJournal();
  await phone.controls.writeEntries(journal.id, [{ body: 'A walk.' }]);
  await phone.page.route('**/transcriptions', () => {});
  await phone.tapButton(/^Work/);
  await phone.tapButton('Record');
  await phone.getText(/^0:0[1-9]$/).waitFor();
  await phone.tapButton('Stop and save');
  await phone.tapButton('Summarize');
  await capture('summarize-untranscribed', '1 recording has no text yet');

  await stubRoute(phone, '**/summaries', () => ({ status: 500 }));
  await phone.tapButton('Generate');
  await capture('summarize-failed', 'The server had a problem');
  await phone.controls.setUsage({ summaries: 1 });
  await capture('summarize-resend', 'Your last summary didn’t arrive');
});
