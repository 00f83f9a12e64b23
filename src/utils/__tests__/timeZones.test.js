import { tzOffset } from '@date-fns/tz';
import * as fc from 'fast-check';
import { createOffsetResolver } from '../timeZones';

test.each([
  ['Europe/Paris', '2025-10-26T00:59:59Z', 120],
  ['Europe/Paris', '2025-10-26T01:00:00Z', 60],
  ['Europe/London', '2025-01-01T00:10:00Z', 0],
  ['Asia/Kathmandu', '2025-01-01T12:00:00Z', 345],
  ['US/Pacific', '1965-01-01T03:00:30Z', -480],
  ['GMT+0530', '2025-01-01T12:00:00Z', 330],
  ['GMT-3', '2025-01-01T12:00:00Z', -180],
  ['Etc/GMT+5', '2025-01-01T12:00:00Z', -300],
  ['UTC', '2025-01-01T12:00:00Z', 0],
  ['Mars/Olympus', '2025-01-01T12:00:00Z', null],
  ['GMT+9900', '2025-01-01T12:00:00Z', null],
])('%s at %s is %s', (timeZone, date, expectedOffset) => {
  expect(createOffsetResolver()(timeZone, Date.parse(date))).toBe(
    expectedOffset,
  );
});

test('agrees with @date-fns/tz in every zone', () => {
  const getOffset = createOffsetResolver();
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const times = fc.integer({ min: Date.UTC(1975, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(
      zones,
      times,
      (zone, time) => getOffset(zone, time) === tzOffset(zone, new Date(time)),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
