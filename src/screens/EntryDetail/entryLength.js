import { MAX_ENTRY_LENGTH } from '../../constants/limits';
import { countCharacters } from '../../utils/text';

/** A key, an emoji or a suggested word adds at most this many characters. */
const MAX_TYPED_LENGTH = 30;

export function isEntryFull(characterCount) {
  return characterCount > MAX_ENTRY_LENGTH - MAX_TYPED_LENGTH;
}

/**
 * Typing stops at the limit, since each save would split off another entry. A
 * paste is accepted whole, and the draft continues it in a following entry.
 */
export function isChangeAllowed(body, nextBody) {
  const nextCount = countCharacters(nextBody);
  const addedCount = nextCount - countCharacters(body);
  return (
    nextCount <= MAX_ENTRY_LENGTH ||
    addedCount <= 0 ||
    addedCount > MAX_TYPED_LENGTH
  );
}
