import { graphemeSegments } from 'unicode-segmenter/grapheme';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const WORD_BREAK_RANGE = 200;

/** Counts Unicode code points, the unit of every character limit. */
export function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** The longest prefix of whole graphemes within `maxCharacterCount`. */
export function truncateText(text, maxCharacterCount) {
  if (text.length <= maxCharacterCount) {
    return text;
  }
  let characterCount = 0;
  for (const { segment, index } of graphemeSegments(text)) {
    characterCount += countCharacters(segment);
    if (characterCount > maxCharacterCount) {
      return text.slice(0, index);
    }
  }
  return text;
}

function getFirstPart(text, maxCharacterCount) {
  // The prefix is empty only when one grapheme exceeds the limit by itself.
  const prefix =
    truncateText(text, maxCharacterCount) ||
    Array.from(text.slice(0, 2 * maxCharacterCount))
      .slice(0, maxCharacterCount)
      .join('');
  if (prefix.length === text.length) {
    return prefix;
  }
  const breakIndex = Math.max(
    prefix.lastIndexOf(' '),
    prefix.lastIndexOf('\n'),
  );
  const isNearEnd =
    breakIndex > 0 && prefix.length - breakIndex <= WORD_BREAK_RANGE;
  return isNearEnd ? prefix.slice(0, breakIndex + 1) : prefix;
}

/** Splits between words where possible. The parts concatenate to `text`. */
export function splitText(text, maxCharacterCount) {
  const parts = [];
  let remainder = text;
  do {
    const part = getFirstPart(remainder, maxCharacterCount);
    parts.push(part);
    remainder = remainder.slice(part.length);
  } while (remainder !== '');
  return parts;
}

export const PARAGRAPH_SEPARATOR = '\n\n';

export function joinParagraphs(...texts) {
  return texts.filter(text => text !== '').join(PARAGRAPH_SEPARATOR);
}
