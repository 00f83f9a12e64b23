import { FileSystem } from 'react-native-file-access';
import { createFiles } from '../files';
import { disk } from './mocks/fileAccess';

jest.mock('react-native-file-access', () => require('./mocks/fileAccess'));
jest.mock('react-native-quick-base64', () => require('./mocks/quickBase64'));

const PATH = '/directory/file';
const BYTES = Uint8Array.of(0, 127, 128, 255);
const files = createFiles();

beforeEach(async () => {
  disk.reset();
  await files.writeBytes(PATH, BYTES);
});

test('reads the bytes that were written and appended', async () => {
  await files.appendBytes(PATH, Uint8Array.of(9));

  expect(await files.readBytes(PATH)).toEqual(Uint8Array.of(...BYTES, 9));
});

test('returns fewer bytes for a range past the end', async () => {
  expect(await files.readBytes(PATH, { offset: 2, length: 10 })).toEqual(
    Uint8Array.of(128, 255),
  );
});

test('refuses an append on a full disk before the library can crash', async () => {
  disk.freeByteCount = 1;

  await expect(files.appendBytes(PATH, BYTES)).rejects.toThrow(
    'freeByteCount=1',
  );
});

test('treats an absent path as empty', async () => {
  expect(await files.getSize('/absent')).toBeNull();
  expect(await files.listNames('/absent')).toEqual([]);
  await expect(files.remove('/absent')).resolves.toBeUndefined();
});

test('moves a file to an absent target', async () => {
  await files.move(PATH, '/directory/target');

  expect(await files.listNames('/directory')).toEqual(['target']);
});

test('keeps an existing target when a move is repeated', async () => {
  await expect(files.move('/absent', PATH)).rejects.toThrow('already exists');
  expect(await files.getSize(PATH)).toBe(BYTES.length);
});

test('rejects when a file could not be removed', async () => {
  jest.spyOn(FileSystem, 'unlink').mockRejectedValueOnce(new Error('locked'));

  await expect(files.remove(PATH)).rejects.toThrow('locked');
});

test('percent-encodes the URI of an upload part', async () => {
  const part = { name: 'audio.aac', type: 'audio/aac' };

  expect(await files.createUploadPart('/App Support/a.aac', part)).toEqual({
    ...part,
    uri: 'file:///App%20Support/a.aac',
  });
});
