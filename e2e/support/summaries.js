const { getPeriod } = require('../../src/services/summaries/periods');

/** Friday 31 October 2025. It is in the past, so the server's quota day is still open. */
const NOW = Date.parse('2025-10-31T19:00:00Z');

/** Signs in at `NOW` with the journal "Work", which holds `bodiesByDate`. */
async function prepareJournal(phone, bodiesByDate, { plan = 'pro' } = {}) {
  await phone.controls.setTime(NOW);
  await phone.signIn({ plan });
  const journal = await phone.createJournal();
  const entries = Object.entries(bodiesByDate).map(([date, body]) => ({
    body,
    createdAt: `${date}T12:00Z`,
  }));
  const entryIds = await phone.controls.writeEntries(journal.id, entries);
  return { journalId: journal.id, entryIds };
}

function generateSummary(phone, journalId, level, date) {
  return phone.services.summarizer.generateSummary({
    journalId,
    period: getPeriod(level, date),
  });
}

async function jumpToDate(phone, date, label = 'Go to date') {
  const picker = phone.page.getByLabel(label).filter({ visible: true });
  await picker.fill(date);
  await picker.blur();
}

function chooseOption(phone, name) {
  return phone.page.getByRole('radio', { name }).first().click();
}

module.exports = {
  NOW,
  chooseOption,
  generateSummary,
  jumpToDate,
  prepareJournal,
};
