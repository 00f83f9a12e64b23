const VARIANTS = {
  timer: { size: 72, line: 84, weight: 800, tracking: -2, maxScale: 1.1 },
  hero: { size: 34, line: 41, weight: 800, tracking: -1, maxScale: 1.25 },
  display: { size: 28, line: 34, weight: 800, tracking: -0.7, maxScale: 1.4 },
  heading: { size: 21, line: 28, weight: 800, tracking: -0.5, maxScale: 1.6 },
  title: { size: 17, line: 24, weight: 800, tracking: -0.3, maxScale: 1.8 },
  button: { size: 16, line: 22, weight: 600, maxScale: 1.8 },
  reading: { size: 17, line: 27, weight: 400, maxScale: 3 },
  body: { size: 15, line: 22, weight: 400, maxScale: 2 },
  label: { size: 15, line: 22, weight: 600, maxScale: 2 },
  caption: { size: 13, line: 18, weight: 400, maxScale: 2 },
  captionStrong: { size: 13, line: 18, weight: 600, maxScale: 2 },
  overline: { size: 12, line: 18, weight: 800, tracking: 0.8, maxScale: 2 },
  // These three sit in bars and grids whose cells cannot grow.
  barTitle: { size: 17, line: 24, weight: 800, tracking: -0.3, maxScale: 1.2 },
  barButton: { size: 16, line: 22, weight: 600, maxScale: 1.2 },
  cell: { size: 13, line: 18, weight: 600, maxScale: 1.25 },
};

const FACE_NAMES = { 400: 'Regular', 600: 'SemiBold', 800: 'ExtraBold' };

// Thai stacks vowel and tone marks above and below the line.
const THAI_MIN_LINE_RATIO = 1.55;

function getScriptStyle(language, { size, line, weight, tracking = 0 }) {
  if (language === 'th') {
    return {
      font: { fontFamily: `NotoSansThai-${FACE_NAMES[weight]}` },
      line: Math.max(line, size * THAI_MIN_LINE_RATIO),
      tracking: 0,
    };
  }
  if (language === 'zh') {
    return { font: { fontWeight: String(weight) }, line, tracking: 0 };
  }
  return {
    font: { fontFamily: `Inter-${FACE_NAMES[weight]}` },
    line,
    tracking,
  };
}

/**
 * Returns a text style per variant. Sizes already include `fontScale`, capped
 * per variant, so text that uses them sets `allowFontScaling={false}`.
 */
export function createTypography({ language, fontScale }) {
  return Object.fromEntries(
    Object.entries(VARIANTS).map(([name, variant]) => {
      const scale = Math.min(fontScale, variant.maxScale);
      const { font, line, tracking } = getScriptStyle(language, variant);
      const style = {
        ...font,
        fontSize: variant.size * scale,
        lineHeight: Math.round(line * scale),
        letterSpacing: tracking,
        textTransform: name === 'overline' ? 'uppercase' : 'none',
      };
      return [name, style];
    }),
  );
}
