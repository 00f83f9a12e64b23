// A record's `writerVersions` is a version vector: for each database that has
// changed the record, the `version` of its latest change. It travels inside
// the ciphertext, so it proves which changes a record's author had seen.

export function mergeWriterVersions(...vectors) {
  const merged = {};
  for (const [writerId, version] of vectors.flatMap(Object.entries)) {
    merged[writerId] = Math.max(merged[writerId] ?? 0, version);
  }
  return merged;
}

/** True if `record` was written by a device that had seen `ancestor`. */
export function isDescendant(record, ancestor) {
  const changes = Object.entries(ancestor.writerVersions);
  return (
    record.version > ancestor.version &&
    changes.length > 0 &&
    changes.every(
      ([writerId, version]) => record.writerVersions[writerId] >= version,
    )
  );
}

/** The `version` and `writerVersions` of a row of the `records` table. */
export const getRowHistory = row => ({
  version: row?.version ?? 0,
  writerVersions: JSON.parse(row?.writer_versions ?? '{}'),
});
