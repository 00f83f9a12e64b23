import * as fc from 'fast-check';
import { countCharacters, splitText, truncateText } from '../text';

const FAMILY = '👩‍👩‍👧';

test('counts code points, not UTF-16 units', () => {
  expect(countCharacters(`a${FAMILY}`)).toBe(6);
});

test('truncates before a grapheme that would not fit whole', () => {
  expect(truncateText(`ab${FAMILY}`, 6)).toBe('ab');
});

test('keeps a Thai consonant with its marks', () => {
  expect(truncateText('วันนี้', 5)).toBe('วัน');
});

test('splits between words', () => {
  expect(splitText('one two three', 9)).toEqual(['one two ', 'three']);
});

test('splits a grapheme that exceeds the limit by itself', () => {
  const text = `a${'\u0301'.repeat(9)}`;
  expect(splitText(text, 4).map(countCharacters)).toEqual([4, 4, 2]);
});

test('splits any text into parts within the limit that concatenate to it', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 1, max: 8 }),
      (text, limit) => {
        const parts = splitText(text, limit);
        return (
          parts.join('') === text &&
          parts.every(part => countCharacters(part) <= limit)
        );
      },
    ),
    { seed: 1 },
  );
});
