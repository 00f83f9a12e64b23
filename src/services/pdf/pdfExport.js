import { AppError } from '../../utils/AppError';
import { createFormatter } from '../../utils/createFormatter';
import { getRowPeriod, IS_CURRENT_SUMMARY_SQL } from '../summaries/summaryRows';
import { toFileName } from '../transfer/fileName';
import {
  ALL_DATES,
  getLiveRow,
  iterateEntryRows,
} from '../transfer/recordRows';
import { createTask } from '../transfer/task';
import { createBookRenderer } from './bookHtml';
import { getPaperName, PAGE_SIZES } from './pageSize';

/** Of encrypted entries. The system lays out the whole document in memory. */
const MAX_ENTRY_BYTES = 8 * 1024 * 1024;
/** The part of the progress that reading takes; printing reports none. */
const READING_SHARE = 0.8;

/**
 * @typedef {object} PdfRequest
 * @property {string} journalId
 * @property {{startDate: string, endDate: string}} [range] All dates by default.
 * @property {boolean} [hasSummaries]
 */

export function createPdfExport({
  database,
  recordStore,
  journals,
  account,
  transferFiles,
  i18n,
  locale,
  files,
  pdf,
}) {
  async function measureEntries(journalId, { startDate, endDate }) {
    const [totals] = await database.query(
      `SELECT count(*) AS entryCount, total(length(ciphertext)) AS byteCount,
         min(local_date) AS firstDate, max(local_date) AS lastDate
       FROM records
       WHERE record_type = 'entry' AND journal_id = ? AND local_date BETWEEN ? AND ?`,
      [journalId, startDate, endDate],
    );
    return totals;
  }

  /** A summary is left out if it could tell of an entry outside the range. */
  async function listSummaryRows(journalId, range) {
    const { firstDate, lastDate } = await measureEntries(journalId, ALL_DATES);
    const rows = await database.query(
      `SELECT id, level, local_date FROM records
       WHERE record_type = 'summary' AND journal_id = ? AND ${IS_CURRENT_SUMMARY_SQL}
       ORDER BY local_date, instr('monthly weekly daily', level)`,
      [journalId],
    );
    const hasFirstEntry = range.startDate <= firstDate;
    const hasLastEntry = range.endDate >= lastDate;
    return rows.filter(
      row =>
        (hasFirstEntry || row.local_date >= range.startDate) &&
        (hasLastEntry || getRowPeriod(row).endDate <= range.endDate),
    );
  }

  /** What `exportPdf` would hold. The dates are null when there is no entry. */
  async function describeExport({ journalId, range = ALL_DATES }) {
    const { byteCount, ...totals } = await measureEntries(journalId, range);
    return {
      ...totals,
      summaryCount: (await listSummaryRows(journalId, range)).length,
      isTooLarge: byteCount > MAX_ENTRY_BYTES,
      paperName: getPaperName(locale.getRegion()),
    };
  }

  async function renderEntries(request, { renderer, task, entryCount }) {
    const articles = [];
    let previousDate;
    const rows = iterateEntryRows(database, request.journalId, request.range);
    for await (const row of rows) {
      const record = recordStore.decryptRow(row);
      articles.push(renderer.renderEntry({ row, record, previousDate }));
      previousDate = row.local_date;
      task.reportProgress(articles.length * READING_SHARE, entryCount);
      await task.yieldOrCancel();
    }
    return articles;
  }

  async function renderSummaries(request, { renderer, task }) {
    const { journalId, range = ALL_DATES } = request;
    const articles = [];
    for (const { id } of await listSummaryRows(journalId, range)) {
      const row = await getLiveRow(database, id);
      if (row) {
        articles.push(
          renderer.renderSummary({
            period: getRowPeriod(row),
            record: recordStore.decryptRow(row),
            isFirst: articles.length === 0,
          }),
        );
      }
      await task.yieldOrCancel();
    }
    return articles;
  }

  function assertExportable({ entryCount, isTooLarge }) {
    if (!account.getLimits().pdfExport) {
      throw new AppError('plan_required', 'The plan has pdfExport=false');
    }
    if (entryCount === 0) {
      throw new AppError('nothing_to_export', 'The range has entryCount=0');
    }
    if (isTooLarge) {
      throw new AppError(
        'pdf_too_large',
        `entryCount=${entryCount} exceeds maxEntryBytes=${MAX_ENTRY_BYTES}`,
      );
    }
  }

  /**
   * Offers the PDF in the share sheet. Resolves to `{isShared}`.
   *
   * @param {PdfRequest} request
   * @param {import('../transfer/task').TaskOptions} [options]
   */
  async function exportPdf(request, options) {
    const description = await describeExport(request);
    assertExportable(description);
    const journal = (await journals.listJournals()).find(
      ({ id }) => id === request.journalId,
    );
    const title = journal.name || i18n.t('journals:unreadable.name');
    const { language } = i18n;
    const renderer = createBookRenderer({
      t: i18n.getFixedT(language, 'pdf'),
      formatter: createFormatter({
        language,
        uses24HourClock: locale.uses24HourClock(),
      }),
    });
    const task = createTask(options);
    const context = { renderer, task, entryCount: description.entryCount };
    const pageSize = PAGE_SIZES[description.paperName];
    const html = renderer.renderDocument({
      language,
      pageSize,
      color: journal.color,
      cover: { title, ...description },
      parts: [
        await renderEntries(request, context),
        request.hasSummaries ? await renderSummaries(request, context) : [],
      ],
    });

    const name = `${toFileName(title)}.pdf`;
    return transferFiles.shareNewFile(
      { name, mimeType: 'application/pdf', task },
      async path => {
        const printedPath = await pdf.createFile({ html, ...pageSize });
        try {
          await files.move(printedPath, path);
        } finally {
          await files.remove(printedPath);
        }
      },
    );
  }

  return { describeExport, exportPdf };
}
