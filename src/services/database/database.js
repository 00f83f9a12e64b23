import { Mutex } from 'async-mutex';
import { AppError } from '../../utils/AppError';
import { createEmitter } from '../../utils/createEmitter';
import { MIGRATIONS } from './migrations';

// A rollback journal, unlike a write-ahead log, keeps no deleted pages on disk.
const PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
`;

async function runInTransaction(connection, work) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function runMigrations(connection) {
  const [{ user_version: schemaVersion }] = await connection.query(
    'PRAGMA user_version',
    [],
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      'database_too_new',
      `schemaVersion=${schemaVersion} exceeds ${MIGRATIONS.length}`,
    );
  }
  for (let index = schemaVersion; index < MIGRATIONS.length; index++) {
    await runInTransaction(connection, () =>
      connection.execute(
        `${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`,
      ),
    );
  }
}

/**
 * One connection, used by one caller at a time. A function that takes an
 * `executor` accepts this object or a transaction. Inside `runTransaction`, use
 * only the transaction: a call to `database.query` would wait for it forever.
 */
export function createDatabase({ databaseAdapter }) {
  const mutex = new Mutex();
  const changes = createEmitter();
  let connection = null;

  function getConnection() {
    if (!connection) {
      throw new AppError('database_closed', 'The database is not open');
    }
    return connection;
  }

  async function closeConnection() {
    await connection?.close();
    connection = null;
  }

  const queryConnection = (sql, parameters = []) =>
    getConnection().query(sql, parameters);

  return {
    /** Listeners run after each commit that called `markChanged`. */
    subscribe: changes.subscribe,

    open: () =>
      mutex.runExclusive(async () => {
        connection ??= await databaseAdapter.open();
        await connection.execute(PRAGMAS);
        await runMigrations(connection);
      }),

    close: () => mutex.runExclusive(closeConnection),

    remove: () =>
      mutex.runExclusive(async () => {
        await closeConnection();
        await databaseAdapter.remove();
      }),

    query: (sql, parameters) =>
      mutex.runExclusive(() => queryConnection(sql, parameters)),

    async runTransaction(work) {
      let hasChanged = false;
      const transaction = {
        query: queryConnection,
        markChanged() {
          hasChanged = true;
        },
      };
      const result = await mutex.runExclusive(() =>
        runInTransaction(getConnection(), () => work(transaction)),
      );
      if (hasChanged) {
        changes.emit();
      }
      return result;
    },
  };
}
