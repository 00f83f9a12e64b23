import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/**
 * @param {{name: string, directory?: string}} location
 * @returns {import('./interfaces').Database}
 */
export function createDatabase({ name, directory }) {
  async function open() {
    const database = await openDatabaseAsync(name, {}, directory);
    return {
      execute: sql => database.execAsync(sql),
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  }

  async function remove() {
    // expo-sqlite rejects an absent file with the same code as a failed
    // deletion. Opening creates the file, so any rejection is a real failure.
    const connection = await open();
    await connection.close();
    await deleteDatabaseAsync(name, directory);
  }

  return { open, remove };
}
