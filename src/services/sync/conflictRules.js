import { isTombstone } from '../records/recordSchemas';

const hasText = record =>
  record.recordType === 'entry' &&
  !isTombstone(record) &&
  record.body.trim() !== '';

function compareBytes(first, second) {
  const index = first.findIndex((byte, position) => byte !== second[position]);
  return index === -1 ? 0 : first[index] - second[index];
}

/** A higher version wins, then the later `updatedAt`, then the greater nonce. */
function compareCandidates(first, second) {
  return (
    first.record.version - second.record.version ||
    first.record.updatedAt - second.record.updatedAt ||
    compareBytes(first.nonce, second.nonce)
  );
}

/** True for two encryptions of one change, as a restore or a change of key leaves. */
export const isSameChange = (first, second) =>
  first.version === second.version &&
  first.updatedAt === second.updatedAt &&
  first.body === second.body &&
  JSON.stringify(first.writerVersions) ===
    JSON.stringify(second.writerVersions);

/**
 * Decides between two `{record, nonce}` versions of which neither author had
 * seen the other. `displacedEntry` is the loser if its text needs a copy.
 */
export function resolveConflict(first, second) {
  const [{ record: loser }, { record: winner }] = [first, second].sort(
    compareCandidates,
  );
  if (!hasText(loser)) {
    return { winner, displacedEntry: null };
  }
  if (isTombstone(winner)) {
    // The deleting device never saw this version.
    return { winner: loser, displacedEntry: null };
  }
  const isTextKept = winner.body.includes(loser.body);
  return { winner, displacedEntry: isTextKept ? null : loser };
}
