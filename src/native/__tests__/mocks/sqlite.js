// expo-sqlite on iOS (SQLiteModule.swift), on in-memory node:sqlite databases.
import { DatabaseSync } from 'node:sqlite';

export const databasesByPath = new Map();
const openPaths = new Set();

export async function openDatabaseAsync(name, _options, directory) {
  const path = `${directory}/${name}`;
  const database = databasesByPath.get(path) ?? new DatabaseSync(':memory:');
  databasesByPath.set(path, database);
  openPaths.add(path);
  return {
    execAsync: async sql => database.exec(sql),
    getAllAsync: async (sql, parameters) =>
      database.prepare(sql).all(...parameters),
    closeAsync: async () => openPaths.delete(path),
  };
}

export async function deleteDatabaseAsync(name, directory) {
  const path = `${directory}/${name}`;
  if (openPaths.has(path) || !databasesByPath.delete(path)) {
    throw Object.assign(new Error(`Unable to delete ${path}`), {
      code: 'E_SQLITE_DELETE_DATABASE',
    });
  }
}
