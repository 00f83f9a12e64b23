const MINUTE_MS = 60_000;
const MAX_OFFSET_MINUTES = 18 * 60;
/** How Apple's systems name a zone that has only an offset. */
const FIXED_ZONE = /^(?:GMT|UTC)([+-])(\d{1,2}):?(\d\d)?$/;
/** The sign is inverted: `Etc/GMT-2` is two hours ahead of UTC. */
const ETC_ZONE = /^Etc\/GMT([+-]\d{1,2})$/;

function parseFixedOffset(name) {
  const [, sign, hours, minutes = 0] = FIXED_ZONE.exec(name) ?? [];
  const [, invertedHours] = ETC_ZONE.exec(name) ?? [];
  const offset = sign
    ? Number(`${sign}1`) * (hours * 60 + Number(minutes))
    : 0 - invertedHours * 60;
  return Math.abs(offset) <= MAX_OFFSET_MINUTES ? offset : null;
}

function createWallClockFormat(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  } catch {
    return null;
  }
}

/**
 * Returns `getOffset(timeZone, timestamp)`: minutes east of UTC, or null for an
 * unknown zone. It compares wall clocks, because Hermes on iOS gets
 * `timeZoneName` and `formatToParts` wrong, on which the libraries rely.
 */
export function createOffsetResolver() {
  const formats = new Map();

  function getNamedOffset(timeZone, timestamp) {
    if (!formats.has(timeZone)) {
      formats.set(timeZone, createWallClockFormat(timeZone));
    }
    const wallClock = formats.get(timeZone)?.format(timestamp);
    if (!wallClock) {
      return null;
    }
    const [month, day, year, hour, minute] = wallClock.match(/\d+/g);
    // `hour12: false` shows midnight as 24.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallClockMs / MINUTE_MS - Math.floor(timestamp / MINUTE_MS);
  }

  return (timeZone, timestamp) =>
    parseFixedOffset(timeZone) ?? getNamedOffset(timeZone, timestamp);
}

/** A zone name for an entry, which records only its offset. */
export function formatTimeZone(utcOffsetMinutes) {
  const totalMinutes = Math.abs(Math.round(utcOffsetMinutes));
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const isEast = utcOffsetMinutes > 0;
  if (minutes === 0) {
    return `Etc/GMT${isEast ? '-' : '+'}${hours}`;
  }
  const digits = String(hours * 100 + minutes).padStart(4, '0');
  return `GMT${isEast ? '+' : '-'}${digits}`;
}
