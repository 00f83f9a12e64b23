import * as fc from 'fast-check';
import { nodeCryptoAdapter } from '../../../../dev/testing/testAdapters';
import { RECOVERY_CODE } from '../../../../dev/testing/transfer';
import {
  formatRecoveryCode,
  generateRecoveryCode,
  normalizeRecoveryCode,
} from '../recoveryCode';

test('generates 30 characters, none of which is I, L, O or U', () => {
  expect(generateRecoveryCode(nodeCryptoAdapter)).toMatch(
    /^[0-9A-HJKMNP-TV-Z]{30}$/,
  );
});

test('reads back any code as it is shown', () => {
  const bytes = fc.uint8Array({ minLength: 30, maxLength: 30 });
  fc.assert(
    fc.property(bytes, randomBytes => {
      const code = generateRecoveryCode({
        generateRandomBytes: () => randomBytes,
      });
      return normalizeRecoveryCode(formatRecoveryCode(code)) === code;
    }),
    { seed: 1 },
  );
});

test.each([
  ['lower case', 'h7k2m-q9x4t-0b1vd-w8rzc-n5fgy-3jpa6'],
  [
    'spaces, line breaks and typographic dashes',
    ' H7K2M\u00A0Q9X4T—0B1VD\r\nW8RZC – N5FGY 3JPA6.\u200B',
  ],
  ['O for 0, l for 1 and U for V', 'H7K2M-Q9X4T-OBlUD-W8RZC-N5FGY-3JPA6'],
  ['Cyrillic look-alikes', 'Н7К2М-Q9Х4Т-ОВіVD-W8RZС-N5FGУ-ЗJРА6'],
  ['full-width characters', 'Ｈ７Ｋ２Ｍ－Q9X4T-0B1VD-W8RZC-N5FGY-3JPA6'],
])('accepts %s', (_name, text) => {
  expect(normalizeRecoveryCode(text)).toBe(RECOVERY_CODE);
});
