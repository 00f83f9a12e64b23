import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { MAX_SUMMARY_INPUT_LENGTH } from '../../constants/limits';
import { countCharacters } from '../../utils/text';

/**
 * The newest of `sources` (oldest first) that the input limit has room for.
 * `excessCount` is the number of characters to cut from the first of them.
 */
export function selectWithinLimit(sources) {
  let startIndex = sources.length;
  let characterCount = 0;
  while (startIndex > 0 && characterCount < MAX_SUMMARY_INPUT_LENGTH) {
    startIndex -= 1;
    characterCount += sources[startIndex].characterCount;
  }
  const excessCount = Math.max(0, characterCount - MAX_SUMMARY_INPUT_LENGTH);
  return {
    sources: sources.slice(startIndex),
    excessCount,
    isCut: startIndex > 0 || excessCount > 0,
  };
}

/** Removes whole graphemes from the start, `characterCount` code points or more. */
export function removeLeadingCharacters(text, characterCount) {
  let removedCount = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    if (removedCount >= characterCount) {
      return text.slice(index);
    }
    removedCount += countCharacters(segment);
  }
  return '';
}
