const { getLaunchOptions } = require('../stack/chromium');

const POINTS_PER_INCH = 72;

function formatInches(points) {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints `html` with scripts and network disabled. Sizes are in points. */
async function printPdf({ html, pageWidth, pageHeight, pageMargin }) {
  // Loaded on demand, because Metro imports this module at every start.
  const { chromium } = require('@playwright/test');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    const margin = formatInches(pageMargin);
    return await page.pdf({
      width: formatInches(pageWidth),
      height: formatInches(pageHeight),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

module.exports = { printPdf };
