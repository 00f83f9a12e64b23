import { truncateText } from '../../utils/text';

const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|]/gu;
/** Stays below the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 50;

/** `text` as a name that iOS, macOS and Windows accept and do not hide. */
export function toFileName(text) {
  const name = truncateText(text, MAX_NAME_LENGTH)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return name || 'Hushleaf';
}
