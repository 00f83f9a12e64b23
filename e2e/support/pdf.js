const { execFileSync } = require('node:child_process');

const runTool = (tool, args) => execFileSync(tool, args, { encoding: 'utf8' });

/** The text of each page, read with Poppler. */
const readPdfPages = path =>
  runTool('pdftotext', [path, '-']).split('\f').slice(0, -1);

const readPdfInfo = path => runTool('pdfinfo', [path]);

/** Writes `outputPrefix`-N.png for each page. */
const writePdfImages = (path, outputPrefix) =>
  runTool('pdftoppm', ['-png', '-r', '70', path, outputPrefix]);

module.exports = { readPdfInfo, readPdfPages, writePdfImages };
