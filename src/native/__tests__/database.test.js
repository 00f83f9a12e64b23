import { createDatabase } from '../database';
import { databasesByPath } from './mocks/sqlite';

jest.mock('expo-sqlite', () => require('./mocks/sqlite'));

const database = createDatabase({ name: 'test.db', directory: '/database' });

beforeEach(() => databasesByPath.clear());

test('binds parameters and returns rows', async () => {
  const connection = await database.open();
  await connection.execute('CREATE TABLE items (id INTEGER, name TEXT)');
  await connection.query('INSERT INTO items VALUES (?, ?)', [1, "it's"]);

  expect(await connection.query('SELECT * FROM items', [])).toEqual([
    { id: 1, name: "it's" },
  ]);
});

test('removes the file from the given directory', async () => {
  await (await database.open()).close();
  expect([...databasesByPath.keys()]).toEqual(['/database/test.db']);

  await database.remove();

  expect(databasesByPath.size).toBe(0);
});

test('resolves when the file to remove is absent', async () => {
  await expect(database.remove()).resolves.toBeUndefined();
});
