import { getMonthRange, addLocalDays } from '../../utils/localDate';

const MAX_MEMORY_COUNT = 3;

/** The same day number in the previous month; an invalid date matches no entry. */
function getDateMonthAgo(today) {
  const previousMonthEnd = addLocalDays(getMonthRange(today).startDate, -1);
  return previousMonthEnd.slice(0, -2) + today.slice(-2);
}

const getYear = localDate => Number(localDate.slice(0, 4));

/** What the dates of entries say about a journal. Decrypts only previews. */
export function createCalendar({ database, entries }) {
  /** Null without entries. After travel westward it can be later than today. */
  async function getLastEntryDate(journalId) {
    const [row] = await database.query(
      `SELECT max(local_date) AS local_date FROM records
       WHERE record_type = 'entry' AND journal_id = ?`,
      [journalId],
    );
    return row.local_date;
  }

  /**
   * The number of consecutive days with an entry in any journal. A today
   * without one does not end the streak, since the day is not over.
   */
  async function countStreakDays(today) {
    const hasEntry = date => `EXISTS (SELECT 1 FROM records
      WHERE record_type = 'entry' AND local_date = ${date})`;
    const [row] = await database.query(
      `WITH RECURSIVE streak (day) AS (
         SELECT ?
         UNION ALL
         SELECT date(day, '-1 day') FROM streak
         WHERE ${hasEntry("date(day, '-1 day')")}
       )
       SELECT count(*) - 1 + ${hasEntry('?')} AS day_count FROM streak`,
      [today, today],
    );
    return row.day_count;
  }

  /** The first entry with text of each of `dates`, newest date first. */
  async function listFirstEntries(dates) {
    // With `min`, SQLite takes the other columns from the row that has it.
    const rows = await database.query(
      `SELECT *, min(created_at) FROM records
       WHERE record_type = 'entry' AND has_text
         AND local_date IN (SELECT value FROM json_each(?))
       GROUP BY local_date ORDER BY local_date DESC LIMIT ?`,
      [JSON.stringify(dates), MAX_MEMORY_COUNT],
    );
    const items = await entries.toListItems(rows);
    return items.filter(item => !item.isUnreadable);
  }

  /**
   * Entries from this date in earlier years, each with its `yearCount`. Without
   * any, the entry from a month ago, with a `yearCount` of 0.
   */
  async function listMemories(today) {
    const [{ local_date: firstDate }] = await database.query(
      "SELECT min(local_date) AS local_date FROM records WHERE record_type = 'entry'",
    );
    const dates = [];
    for (
      let year = getYear(firstDate ?? today);
      year < getYear(today);
      year++
    ) {
      dates.push(year + today.slice(4));
    }
    const items = await listFirstEntries(dates);
    if (items.length > 0) {
      return items.map(item => ({
        ...item,
        yearCount: getYear(today) - getYear(item.localDate),
      }));
    }
    const recentItems = await listFirstEntries([getDateMonthAgo(today)]);
    return recentItems.map(item => ({ ...item, yearCount: 0 }));
  }

  return { getLastEntryDate, countStreakDays, listMemories };
}
