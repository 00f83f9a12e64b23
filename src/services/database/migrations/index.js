import createRecords from './001-records';
import createSearchCache from './002-search-cache';
import createSyncTables from './003-sync';

/** Append only: `PRAGMA user_version` counts the migrations applied. */
export const MIGRATIONS = [createRecords, createSearchCache, createSyncTables];
