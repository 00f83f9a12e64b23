import createRecords from './001-records';

/** Append only: `PRAGMA user_version` counts the migrations applied. */
export const MIGRATIONS = [createRecords];
