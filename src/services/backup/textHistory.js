// A restore over a tombstone saves old text under a version that descends from
// every version before the deletion, though it lacks their words. The record's
// `restoration` notes that version and the `source` history of the text.
import { isDescendant } from '../records/writerVersions';

/** Conflict copies and continuations inherit the field, but not the history. */
const getRestoration = ({ id, restoration }) =>
  restoration?.id === id ? restoration : undefined;

/** The `restoration` of `record` when it is saved as `version`. */
export function createRestoration(record, version) {
  const { id, writerVersions } = record;
  const restoration = getRestoration(record);
  const source = { id, version: record.version, writerVersions, restoration };
  return { id, version, source };
}

function getTextHistory(record) {
  const restoration = getRestoration(record);
  return restoration?.version === record.version
    ? getTextHistory(restoration.source)
    : record;
}

function includesHistory(record, ancestor) {
  const restoration = getRestoration(record);
  if (restoration && ancestor.version < restoration.version) {
    return includesHistory(restoration.source, ancestor);
  }
  // One version higher, so that a history includes itself.
  return isDescendant({ ...record, version: record.version + 1 }, ancestor);
}

/** True if the content of `record` is that of `ancestor` or was written over it. */
export const hasSeenText = (record, ancestor) =>
  includesHistory(record, getTextHistory(ancestor));
