import { createFormatter, formatDuration } from '../createFormatter';

const getFormatter = (language, uses24HourClock = false) =>
  createFormatter({ language, uses24HourClock });

test.each([
  ['en', 'January 8, 2027'],
  ['es', '8 de enero de 2027'],
  ['fr', '8 janvier 2027'],
  ['ru', '8 января 2027'],
  ['uk', '8 січня 2027'],
  ['th', '8 มกราคม 2027'],
  ['zh', '2027年1月8日'],
])('writes a long Gregorian date in %s', (language, expected) => {
  expect(getFormatter(language).formatDate('2027-01-08', 'long')).toBe(
    expected,
  );
});

test.each([
  ['en', '2027-01-04', '2027-01-10', 'Jan 4 – 10, 2027'],
  ['fr', '2027-01-04', '2027-01-10', '4 – 10 janv. 2027'],
  ['zh', '2027-01-04', '2027-01-10', '2027年1月4日 – 10日'],
  ['en', '2025-10-27', '2025-11-02', 'Oct 27 – Nov 2, 2025'],
  ['zh', '2025-10-27', '2025-11-02', '2025年10月27日 – 11月2日'],
  ['en', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
  ['en', '2027-01-04', '2027-01-04', 'Jan 4, 2027'],
])(
  'writes the range in %s from %s to %s',
  (language, startDate, endDate, expected) => {
    expect(getFormatter(language).formatDateRange(startDate, endDate)).toBe(
      expected,
    );
  },
);

test('writes a time at the given UTC offset', () => {
  expect(
    getFormatter('en').formatTime(Date.parse('2027-01-08T20:00Z'), 330),
  ).toBe('1:30\u00a0AM');
});

test('follows the 24-hour clock setting', () => {
  expect(
    getFormatter('en', true).formatClockTime({ hour: 21, minute: 5 }),
  ).toBe('21:05');
});

test('rounds a duration down to whole seconds', () => {
  expect(formatDuration(119.9)).toBe('1:59');
});
