import { createJournalDriver, scriptSummaryReplies } from './journalDriver';
import { pressButton, renderApp } from './renderApp';

/**
 * `renderApp` on Pro with the journal "Personal", which `prepare(driver)` fills,
 * after pressing the buttons named in `path`.
 */
export async function renderDrivenJournal({ prepare, path = [], ...options }) {
  const app = await renderApp({
    plan: 'pro',
    ...options,
    prepare: async (_services, phone) => {
      scriptSummaryReplies(phone);
      const driver = createJournalDriver(
        phone,
        (await phone.createJournal()).id,
      );
      await prepare?.(driver);
      return driver;
    },
  });
  for (const name of path) {
    await pressButton(name);
  }
  return { ...app, journal: app.prepared };
}
