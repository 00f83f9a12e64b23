import { Buffer } from 'node:buffer';
import { createClock } from '@sinonjs/fake-timers';
import { createFiles } from '../files';
import { disk } from './mocks/fileAccess';
import { registerTurboModules } from './mocks/turboModules';

jest.mock('react-native-file-access', () => require('./mocks/fileAccess'));
jest.mock('react-native-quick-base64', () => require('./mocks/quickBase64'));

const convert = jest.fn();
const open = jest.fn();
const pick = jest.fn();
registerTurboModules({
  HtmlToPdf: { convert },
  RNShare: { open, getConstants: () => ({}) },
  RNDocumentPicker: { pick },
});

const files = createFiles();
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => {
  disk.reset();
  [convert, open, pick].forEach(method => method.mockReset());
});

describe('pdf', () => {
  const input = { html: '<p>', pageWidth: 595, pageHeight: 842, pageMargin: 9 };
  let clock;
  let pdf;
  let resolveConversion;

  function finishConversion(filePath) {
    disk.files.set(filePath, Buffer.from('%PDF'));
    resolveConversion({ filePath });
    return flushPromises();
  }

  beforeEach(() => {
    clock = createClock();
    pdf = require('../pdf').createPdf({ files, clock });
    // HtmlToPdf.mm keeps only the latest call's resolver.
    convert.mockImplementation(
      () => new Promise(resolve => (resolveConversion = resolve)),
    );
  });

  test('prints white pages of the given size', async () => {
    pdf.createFile(input);
    await flushPromises();

    expect(convert.mock.lastCall[0]).toMatchObject({
      width: 595,
      height: 842,
      padding: 9,
      bgColor: '#FFFFFF',
    });
  });

  test('resolves each of two simultaneous calls with its own file', async () => {
    const paths = Promise.all([pdf.createFile(input), pdf.createFile(input)]);
    await flushPromises();
    await finishConversion('/tmp/first.pdf');
    await finishConversion('/tmp/second.pdf');

    expect(await paths).toEqual(['/tmp/first.pdf', '/tmp/second.pdf']);
  });

  test('rejects when the library wrote no file', async () => {
    convert.mockResolvedValue({ filePath: '/tmp/absent.pdf' });

    await expect(pdf.createFile(input)).rejects.toThrow('did not write');
  });

  test('times out, and removes the file if it arrives later', async () => {
    const result = pdf.createFile(input);
    await flushPromises();
    clock.runAll();
    await expect(result).rejects.toThrow('timeoutMs');

    await finishConversion('/tmp/late.pdf');

    expect(disk.files.size).toBe(0);
  });
});

describe('share sheet', () => {
  const shareSheet = require('../shareSheet').createShareSheet();
  const input = { path: '/tmp/100% #1?.pdf', mimeType: 'application/pdf' };

  test('shares a file whose name has URI delimiters', async () => {
    open.mockResolvedValue({ success: true, message: 'activity' });

    expect(await shareSheet.shareFile(input)).toBe(true);
    expect(open.mock.lastCall[0].urls).toEqual([
      'file:///tmp/100%25%20%231%3F.pdf',
    ]);
  });

  test('resolves to false when cancelled', async () => {
    open.mockResolvedValue({ success: false, message: '' });

    expect(await shareSheet.shareFile(input)).toBe(false);
  });
});

describe('file picker', () => {
  const filePicker = require('../filePicker').createFilePicker({ files });

  test('describes the copy even without the metadata', async () => {
    const path = '/tmp/Inbox/Мой дневник.json';
    disk.files.set(path, Buffer.from('{}'));
    pick.mockResolvedValue([
      { uri: encodeURI(`file://${path}`), name: null, size: null },
    ]);

    expect(await filePicker.pickFile()).toEqual({
      path,
      name: 'Мой дневник.json',
      size: 2,
    });
  });

  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickFile()).toBeNull();
  });

  test('rejects on any other failure', async () => {
    const error = { code: 'NULL_PRESENTER' };
    pick.mockRejectedValue(error);

    await expect(filePicker.pickFile()).rejects.toBe(error);
  });
});
