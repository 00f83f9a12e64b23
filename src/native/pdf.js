import { Mutex } from 'async-mutex';

const BASE_TIMEOUT_MS = 30_000;
const TIMEOUT_MS_PER_CHARACTER = 0.05;

/**
 * The library writes to the system's temporary directory, which Storage.swift
 * empties at launch.
 *
 * @param {{files: import('./interfaces').Files, clock: import('./interfaces').Clock}} dependencies
 * @returns {import('./interfaces').Pdf}
 */
export function createPdf({ files, clock }) {
  // The library keeps one pending promise, which a second call would replace.
  const mutex = new Mutex();

  // The library never settles when its web view fails to load the HTML.
  function waitForConversion(conversion, timeoutMs) {
    return new Promise((resolve, reject) => {
      const timer = clock.setTimeout(() => {
        reject(new Error(`PDF conversion exceeded timeoutMs=${timeoutMs}`));
        conversion.then(({ filePath }) => files.remove(filePath), reject);
      }, timeoutMs);
      conversion.then(resolve, reject).finally(() => clock.clearTimeout(timer));
    });
  }

  async function createFile({ html, pageWidth, pageHeight, pageMargin }) {
    // Loading the module creates a web view, which would slow every launch.
    const { generatePDF } = require('react-native-html-to-pdf');
    const { filePath } = await waitForConversion(
      generatePDF({
        html,
        width: pageWidth,
        height: pageHeight,
        padding: pageMargin,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      }),
      Math.ceil(BASE_TIMEOUT_MS + html.length * TIMEOUT_MS_PER_CHARACTER),
    );
    // The library resolves even when it could not write the file.
    if ((await files.getSize(filePath)) === null) {
      throw new Error(`PDF conversion did not write filePath=${filePath}`);
    }
    return filePath;
  }

  return { createFile: input => mutex.runExclusive(() => createFile(input)) };
}
