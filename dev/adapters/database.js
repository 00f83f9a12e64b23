import { createDatabase } from '../../src/native/database';
import { conditionsStore } from '../phone/deviceState';

const GROWING_STATEMENT = /^\s*(INSERT|UPDATE|REPLACE)\b/i;

const sqlite = createDatabase({ name: 'hushleaf.db' });

/** The phone's adapter on SQLite's web build, with a switch for a full disk. */
export const database = {
  remove: sqlite.remove,

  async open() {
    const connection = await sqlite.open();
    return {
      ...connection,
      async query(sql, parameters) {
        const { isStorageFull } = conditionsStore.getState();
        if (isStorageFull && GROWING_STATEMENT.test(sql)) {
          throw new Error('database or disk is full');
        }
        return connection.query(sql, parameters);
      },
    };
  },
};
