import tinycolor from 'tinycolor2';
import { COLOR_SCHEMES, TONES } from '../colors';
import { createTypography } from '../typography';

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accentStrong', 'danger', 'warning'].flatMap(
    foreground => [
      [foreground, 'background'],
      [foreground, 'surface'],
    ],
  ),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['onAccent', 'accentStrong'],
  ['onDanger', 'danger'],
];

describe.each(Object.entries(COLOR_SCHEMES))('%s colors', (name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        tinycolor.readability(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('doubles body text at a font scale of 2', () => {
  expect(createTypography({ language: 'en', fontScale: 2 }).body.fontSize).toBe(
    30,
  );
});

test('gives Thai headings taller lines and no tracking', () => {
  expect(
    createTypography({ language: 'th', fontScale: 1 }).display,
  ).toMatchObject({
    lineHeight: 43,
    letterSpacing: 0,
  });
});

test('uses the system font for Chinese', () => {
  expect(
    createTypography({ language: 'zh', fontScale: 1 }).title,
  ).not.toHaveProperty('fontFamily');
});
