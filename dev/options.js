/** Screen sizes and safe-area insets in points, by screen width. */
export const PHONE_MODELS = {
  320: { name: 'iPhone SE', height: 568, topInset: 20, bottomInset: 0 },
  375: { name: 'iPhone 13 mini', height: 812, topInset: 50, bottomInset: 34 },
  393: { name: 'iPhone 16', height: 852, topInset: 59, bottomInset: 34 },
  430: { name: 'iPhone 16 Plus', height: 932, topInset: 59, bottomInset: 34 },
};
export const DEFAULT_WIDTH = 393;
const MAX_TEXT_SCALE = 2;

/** Reads the simulated phone's options from the query string `search`. */
export function parseOptions(search) {
  const parameters = new URLSearchParams(search);
  const phoneName = parameters.get('phone')?.toLowerCase() ?? null;
  const width = Number(parameters.get('width') ?? DEFAULT_WIDTH);
  const textScale = Number(parameters.get('textScale') ?? 1);

  if (phoneName !== null && !/^[a-z0-9]{1,32}$/.test(phoneName)) {
    throw new Error(`phone=${phoneName} is not 1 to 32 letters and digits`);
  }
  if (!PHONE_MODELS[width]) {
    throw new Error(
      `width=${width} is not one of ${Object.keys(PHONE_MODELS)}`,
    );
  }
  if (!(textScale >= 1 && textScale <= MAX_TEXT_SCALE)) {
    throw new Error(`textScale=${textScale} is outside 1 to ${MAX_TEXT_SCALE}`);
  }
  return {
    phoneName,
    model: { ...PHONE_MODELS[width], width },
    textScale,
    language: parameters.get('language'),
    colorScheme: parameters.get('colorScheme'),
    isScreenOnly: parameters.get('view') === 'screen',
  };
}
