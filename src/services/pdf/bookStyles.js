import tinycolor from 'tinycolor2';

/** Keeps rounding from pushing the title page onto a second page. */
const COVER_HEIGHT_RATIO = 0.985;

/** The journal's color, darkened so that it and white contrast by 4.5 or more. */
export function getInkColor(color) {
  return tinycolor.mix(color, 'black', 20).toHexString();
}

/**
 * Only CSS that the iPhone's print formatter supports. It ignores `@page` and
 * `break-after: avoid`, and its pixel is 0.8 points where Chromium's is 0.75,
 * so the title page takes its height from its width.
 */
export function createBookStyles({ color, pageWidth, pageHeight, pageMargin }) {
  const ink = getInkColor(color);
  const tint = tinycolor.mix('white', color, 8).toHexString();
  const aspectRatio =
    (pageHeight - 2 * pageMargin) / (pageWidth - 2 * pageMargin);
  const coverHeight = (100 * aspectRatio * COVER_HEIGHT_RATIO).toFixed(1);
  return `
    * { margin: 0; box-sizing: border-box;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    html { -webkit-text-size-adjust: 100%; }
    body { color: #1c2230; font: 16px/1.6 Georgia, serif; overflow-wrap: break-word; }
    .label { font: 600 10.5px/1.7 -apple-system, sans-serif;
      letter-spacing: 0.09em; text-transform: uppercase; }
    :lang(th) .label, :lang(zh) .label { font-size: 12px; letter-spacing: 0; }

    .cover { position: relative; height: 0; padding-top: ${coverHeight}%;
      color: #fff; background: ${ink}; text-align: center; }
    .frame { position: absolute; top: 22px; right: 22px; bottom: 22px; left: 22px;
      padding: 32% 44px 0; border: 1px solid rgba(255, 255, 255, 0.55); }
    .ornament { width: 56px; height: 56px; margin-bottom: 18px; fill: none; stroke: #fff; }
    h1 { font-size: 46px; font-weight: normal; line-height: 1.3; }
    .rule { width: 56px; margin: 26px auto; border-top: 2px solid #fff; }
    .dates { margin-bottom: 8px; font-size: 19px; font-style: italic; }
    :lang(th) .dates, :lang(zh) .dates { font-style: normal; }
    .imprint { position: absolute; right: 0; bottom: 34px; left: 0; }

    .part { page-break-before: always; }
    article + article { margin-top: 20px; }
    article + .day { margin-top: 32px; }
    article + .month { margin-top: 56px; }
    /* The spacer reserves three lines, so a heading never ends a page. */
    header { page-break-inside: avoid; }
    header::after { content: ''; display: block; height: 5em; margin-bottom: -5em; }
    h2 { margin-bottom: 24px; padding-bottom: 8px; border-bottom: 1.5px solid ${ink};
      color: ${ink}; font-size: 28px; font-weight: normal; line-height: 1.4; }
    h3 { margin-bottom: 4px; font-size: 18px; line-height: 1.5; }
    header .label { margin-bottom: 3px; color: ${ink}; }
    p { white-space: pre-wrap; orphans: 2; widows: 2; }
    p + p { margin-top: 0.7em; }
    .note { color: #5b6b82; font-style: italic; }
    .summary { margin-top: 6px; padding: 12px 16px; background: ${tint};
      border-left: 3px solid ${ink}; }
  `;
}
