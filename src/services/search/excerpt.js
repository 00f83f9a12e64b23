import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { findTerm, foldText } from './matching';

const CHUNK = /[^]{1,64}\p{M}*/gu;
const CHUNKS_BEFORE_MATCH = 1;
const CHUNKS_FROM_MATCH = 4;
const GRAPHEMES_BEFORE_MATCH = 28;
const MIN_OMITTED_GRAPHEMES = 10;
const EXCERPT_GRAPHEMES = 170;
const ELLIPSIS = { text: '…', isMatch: false };

/**
 * The part of `body` around `foldedIndex`. Folding changes lengths, so the
 * position is found chunk by chunk, and only that part is mapped exactly.
 */
function findContext(body, foldedIndex) {
  const chunks = body.match(CHUNK);
  let chunkIndex = 0;
  let foldedLength = foldText(chunks[0]).length;
  while (foldedLength <= foldedIndex && chunkIndex < chunks.length - 1) {
    chunkIndex += 1;
    foldedLength += foldText(chunks[chunkIndex]).length;
  }
  const startIndex = Math.max(0, chunkIndex - CHUNKS_BEFORE_MATCH);
  const endIndex = chunkIndex + CHUNKS_FROM_MATCH;
  return {
    text: chunks.slice(startIndex, endIndex).join(''),
    hasTextBefore: startIndex > 0,
    hasTextAfter: endIndex < chunks.length,
  };
}

/** Each grapheme of `text` as `{text, isMatch}`. */
function markGraphemes(text, terms) {
  const graphemes = [...splitGraphemes(text)];
  const foldedGraphemes = graphemes.map(foldText);
  const foldedText = foldedGraphemes.join('');
  const matchFlags = new Array(foldedText.length).fill(false);
  for (const term of terms) {
    let index = findTerm(foldedText, term);
    while (index !== -1) {
      matchFlags.fill(true, index, index + term.length);
      index = findTerm(foldedText, term, index + term.length);
    }
  }
  let offset = 0;
  return graphemes.map((grapheme, index) => {
    const startOffset = offset;
    offset += foldedGraphemes[index].length;
    const isMatch = matchFlags.slice(startOffset, offset).includes(true);
    return { text: grapheme, isMatch };
  });
}

/** Shortly before the first match, at the start of a word if there is one. */
function findStartIndex(graphemes) {
  const matchIndex = graphemes.findIndex(grapheme => grapheme.isMatch);
  const earliestIndex = matchIndex - GRAPHEMES_BEFORE_MATCH;
  if (earliestIndex < MIN_OMITTED_GRAPHEMES) {
    return 0;
  }
  const spaceOffset = graphemes
    .slice(earliestIndex, matchIndex)
    .findIndex(grapheme => grapheme.text === ' ');
  return earliestIndex + spaceOffset + 1;
}

function mergeSegments(segments) {
  const mergedSegments = [];
  for (const { text, isMatch } of segments) {
    const previousSegment = mergedSegments.at(-1);
    if (previousSegment?.isMatch === isMatch) {
      previousSegment.text += text;
    } else {
      mergedSegments.push({ text, isMatch });
    }
  }
  return mergedSegments;
}

/**
 * The text around the first match in a matching `document`.
 *
 * @returns {{text: string, isMatch: boolean}[]}
 */
export function createExcerpt({ body, foldedBody }, terms) {
  const matchIndex = Math.min(...terms.map(term => findTerm(foldedBody, term)));
  const context = findContext(body, matchIndex);
  const graphemes = markGraphemes(context.text, terms);
  const startIndex = findStartIndex(graphemes);
  const endIndex = startIndex + EXCERPT_GRAPHEMES;
  return mergeSegments([
    ...(context.hasTextBefore || startIndex > 0 ? [ELLIPSIS] : []),
    ...graphemes.slice(startIndex, endIndex),
    ...(context.hasTextAfter || endIndex < graphemes.length ? [ELLIPSIS] : []),
  ]);
}
