import { v4 } from 'uuid';
import { AppError } from '../../utils/AppError';
import { toLocalDate } from '../../utils/localDate';
import { createOffsetResolver } from '../../utils/timeZones';
import { digestText } from '../crypto/digestText';
import { parseDayOneEntry } from './dayOneEntry';

const HEX_UUID = /^[0-9a-f]{32}$/i;

/** Day One's ids are not all valid UUIDs. One of Hushleaf's stays as it is. */
function convertUuid(uuid = '') {
  const digits = uuid.replaceAll('-', '');
  if (!HEX_UUID.test(digits)) {
    return null;
  }
  const bytes = digits.match(/../g).map(pair => parseInt(pair, 16));
  return v4({ random: Uint8Array.from(bytes) });
}

/**
 * Turns the items of one export, in order, into entries without a journal. An
 * item always gets the same id, which is why a second import adds nothing.
 */
export function createEntryConverter({ keyring, crypto, clock }) {
  const getZoneOffset = createOffsetResolver();
  const digestsById = new Map();

  function assignId(uuid, digest) {
    const ownId = convertUuid(uuid);
    // Files from converters lack ids, or give several entries the same one.
    const isUsable = ownId && (digestsById.get(ownId) ?? digest) === digest;
    const id = isUsable ? ownId : keyring.deriveId('import', digest);
    const isRepeat = digestsById.has(id);
    digestsById.set(id, digest);
    return { id, isRepeat };
  }

  /** `position` is `{fileName, number}`, which the error shows to the user. */
  return function convertEntry(value, position) {
    const { invalidField, uuid, timeZone, fields, attachments } =
      parseDayOneEntry(value);
    if (invalidField) {
      throw new AppError(
        invalidField === 'creationDate'
          ? 'entry_date_invalid'
          : 'entry_text_invalid',
        `Entry number=${position.number} has an invalid field=${invalidField}`,
        position,
      );
    }
    const { createdAt } = fields;
    const zoneOffset = timeZone ? getZoneOffset(timeZone, createdAt) : null;
    const utcOffsetMinutes = zoneOffset ?? clock.getUtcOffsetMinutes(createdAt);
    const importDigest = digestText(crypto, fields.body);
    const { id, isRepeat } = assignId(uuid, `${createdAt} ${importDigest}`);
    return {
      attachments,
      isRepeat,
      hasTimeZone: zoneOffset !== null,
      hasText: fields.body.trim() !== '',
      entry: {
        ...fields,
        id,
        recordType: 'entry',
        importDigest,
        utcOffsetMinutes,
        localDate: toLocalDate(createdAt, utcOffsetMinutes),
      },
    };
  };
}
