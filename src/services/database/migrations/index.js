import createRecords from './001-records';
import createSearchCache from './002-search-cache';

/** Append only: `PRAGMA user_version` counts the migrations applied. */
export const MIGRATIONS = [createRecords, createSearchCache];
