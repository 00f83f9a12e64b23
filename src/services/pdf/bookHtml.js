import { createBookStyles } from './bookStyles';

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
const LEAF_SVG = `<svg class="ornament" viewBox="0 0 56 56" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round">
  <path d="M50 6v17c0 14-9 23-23 23H10V29C10 15 19 6 33 6zM4 52l32-32"/></svg>`;
const MONTH_LENGTH = 'YYYY-MM'.length;

const escapeHtml = text =>
  text.replace(/[&<>"]/g, character => HTML_ESCAPES[character]);

/** The only way in which text enters the document. */
const renderText = (tag, text, className = '') =>
  `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;

/** Blank lines become paragraph breaks, so no run of them fills a page. */
function renderParagraphs(body) {
  return body
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => renderText('p', paragraph))
    .join('');
}

/**
 * Renders the parts of a journal's PDF. A `row` is one of the `records` table,
 * and its `record` is null when it cannot be decrypted.
 */
export function createBookRenderer({ t, formatter }) {
  function renderBody(record) {
    if (!record) {
      return renderText('p', t('book.unreadable'), 'note');
    }
    return record.body.trim() === ''
      ? renderText('p', t('book.noText'), 'note')
      : renderParagraphs(record.body);
  }

  function getEntryLabel(entry) {
    const time = formatter.formatTime(entry.createdAt, entry.utcOffsetMinutes);
    return [
      time,
      entry.kind === 'voice' && t('entries:status.voiceMemo'),
      entry.conflictOf && t('entries:status.conflictCopy'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function renderEntry({ row, record, previousDate }) {
    const date = row.local_date;
    const isNewDay = date !== previousDate;
    const isNewMonth = !previousDate?.startsWith(date.slice(0, MONTH_LENGTH));
    const headings = [
      isNewMonth && renderText('h2', formatter.formatDate(date, 'monthYear')),
      isNewDay && renderText('h3', formatter.formatDate(date, 'full')),
      record && renderText('div', getEntryLabel(record), 'label'),
    ];
    const classNames = [isNewDay && 'day', isNewMonth && 'month'];
    return `<article class="${classNames.filter(Boolean).join(' ')}">
      <header>${headings.filter(Boolean).join('')}</header>
      ${renderBody(record)}</article>`;
  }

  function renderSummary({ period, record, isFirst }) {
    const dates = formatter.formatDateRange(period.startDate, period.endDate);
    return `<article class="day"><header>
      ${isFirst ? renderText('h2', t('book.summaries')) : ''}
      ${renderText('h3', dates)}
      ${renderText('div', t(`book.levels.${period.level}`), 'label')}
      </header><div class="summary">${renderBody(record)}</div></article>`;
  }

  function renderCover({ title, firstDate, lastDate, entryCount }) {
    const dates = formatter.formatDateRange(firstDate, lastDate);
    const count = t('common:entryCount', { count: entryCount });
    return `<div class="cover"><div class="frame">
      ${LEAF_SVG}${renderText('h1', title)}<div class="rule"></div>
      ${renderText('div', dates, 'dates')}${renderText('div', count, 'label')}
      ${renderText('div', t('common:appName'), 'label imprint')}</div></div>`;
  }

  /** Each of `parts` is a list of rendered articles, and starts a page. */
  function renderDocument({ language, cover, color, pageSize, parts }) {
    const sections = parts
      .filter(articles => articles.length > 0)
      .map(articles => `<section class="part">${articles.join('')}</section>`);
    return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
      <title>${escapeHtml(cover.title)}</title>
      <style>${createBookStyles({ color, ...pageSize })}</style></head>
      <body>${renderCover(cover)}${sections.join('')}</body></html>`;
  }

  return { renderEntry, renderSummary, renderDocument };
}
