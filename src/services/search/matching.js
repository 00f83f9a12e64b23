const COMBINING_MARK = /\p{M}/u;
/** No code unit below this one is a combining mark. */
const FIRST_MARK_CODE = 0x300;

/** Accents on Latin letters, and the dots of ё, which Russian treats as optional. */
const IGNORED_MARKS = /([a-z])[\u0300-\u036f]+|(е)\u0308/g;

/** Variants that Unicode decomposition leaves as they are. */
const REPLACEMENTS = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  ʼ: "'",
  '\u200b': '', // Zero-width space, which marks word breaks in Thai.
  '\ufe0f': '', // Emoji presentation selector.
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * The form in which texts are compared: lower case, decomposed, and without
 * Latin accents. Folding the parts of a text gives the parts of its folding.
 */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(IGNORED_MARKS, '$1$2');
}

/** The folded words of a query. A text matches if it contains all of them. */
export function parseTerms(query) {
  return [...new Set(foldText(query).split(/\s+/))].filter(term => term !== '');
}

function isMarkAt(text, index) {
  return (
    text.charCodeAt(index) >= FIRST_MARK_CODE &&
    COMBINING_MARK.test(text[index])
  );
}

/**
 * The index of `term` in `foldedText`, or -1. A mark after the last letter
 * makes it another letter: и does not match й, and ปู does not match ปู่.
 */
export function findTerm(foldedText, term, startIndex = 0) {
  let index = foldedText.indexOf(term, startIndex);
  while (index !== -1 && isMarkAt(foldedText, index + term.length)) {
    index = foldedText.indexOf(term, index + 1);
  }
  return index;
}

export function containsAllTerms(foldedText, terms) {
  return terms.every(term => findTerm(foldedText, term) !== -1);
}
