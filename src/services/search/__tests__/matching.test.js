import * as fc from 'fast-check';
import { createExcerpt } from '../excerpt';
import { containsAllTerms, foldText, parseTerms } from '../matching';

const isMatch = (query, text) =>
  containsAllTerms(foldText(text), parseTerms(query));

/** The excerpt as text, with each highlight in brackets. */
function formatExcerpt(query, body) {
  return createExcerpt({ body, foldedBody: foldText(body) }, parseTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['ข้าว', 'ฉันชอบกินข้าวเช้า'],
  ['київ', 'КИЇВ'],
  ['天气', '今天天气很好'],
  ['cafe', 'Un CAFÉ noir'],
  ['CAFÉ', 'a cafe'],
  ['café', 'cafe\u0301'],
  ['manana', 'Mañana'],
  ['coeur', 'mon cœur'],
  ['й', 'И\u0306'],
  ['еще', 'ещё раз'],
  ["м'ята", 'мʼята'],
  ["don't", 'I don’t know'],
  ['กินข้าว', 'กิน\u200bข้าว'],
  ['❤', 'I ❤️ it'],
  ['river walk', 'A walk by the river'],
  ['(a+b)*', 'so (a+b)* holds'],
  ['мои', 'мой дом и мои книги'],
])('%s matches %s', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['мои', 'мой'],
  ['мой', 'мои'],
  ['киів', 'київ'],
  ['ขาว', 'ข้าว'],
  ['ข้าว', 'ข่าว'],
  ['ปู', 'ปู่'],
  ['你好 再见', '你好'],
  ['.*', 'anything'],
])('%s does not match %s', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

describe('an excerpt', () => {
  test('highlights every term as it was written', () => {
    expect(formatExcerpt('cafe coeur', 'Le CAFÉ du Cœur, un café')).toBe(
      'Le [CAFÉ] du [Cœur], un [café]',
    );
  });

  test('merges overlapping terms', () => {
    expect(formatExcerpt('walk alking', 'Walking home')).toBe('[Walking] home');
  });

  test('starts at a word shortly before a late match', () => {
    const body = `${'œuvre йод '.repeat(1000)}needle`;

    expect(formatExcerpt('needle', body)).toBe(
      '…йод œuvre йод œuvre йод [needle]',
    );
  });

  test('is short for a long text without spaces', () => {
    const body = `${'今天'.repeat(5000)}再见${'很好'.repeat(4000)}`;

    expect(formatExcerpt('再见', body)).toMatch(
      /^…(今天){14}\[再见\](很好){70}…$/,
    );
  });

  test('highlights the match wherever it lies', () => {
    const filler = fc
      .array(
        fc.constantFrom('é', 'e\u0301', 'œ', 'й', 'ข้', '好', '👩‍👩‍👧', ' ', 'İ'),
        { maxLength: 300, size: 'max' },
      )
      .map(parts => parts.join(''));
    fc.assert(
      fc.property(filler, filler, (before, after) => {
        expect(formatExcerpt('zurück', `${before}ZURÜCK${after}`)).toContain(
          '[ZURÜCK]',
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
