/** Crockford's Base32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_PATTERN = /.{5}/g;
const SEPARATORS = /[^\p{L}\p{N}]/gu;

/** 150 bits. */
export const CODE_LENGTH = 30;

// What a handwritten code is misread as, or typed as on a Cyrillic keyboard.
const LOOK_ALIKES = 'OILUАВСЕНКМОРТХУІЗ';
const INTENDED_CHARACTERS = '011VABCEHKM0PTXY13';

export function generateRecoveryCode(crypto) {
  return Array.from(
    crypto.generateRandomBytes(CODE_LENGTH),
    byte => ALPHABET[byte % ALPHABET.length],
  ).join('');
}

export const splitRecoveryCode = code => code.match(GROUP_PATTERN);

export const formatRecoveryCode = code => splitRecoveryCode(code).join('-');

/** The code that `text` spells, whatever its case, spacing and look-alikes. */
export function normalizeRecoveryCode(text) {
  return Array.from(
    text.normalize('NFKC').toUpperCase().replace(SEPARATORS, ''),
    character =>
      INTENDED_CHARACTERS[LOOK_ALIKES.indexOf(character)] ?? character,
  ).join('');
}
