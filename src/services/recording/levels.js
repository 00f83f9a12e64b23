const SILENCE_DB = -55;
const WAVEFORM_BAR_COUNT = 36;

/** Maps dBFS to the range 0 to 1. */
export function normalizeLevel(levelDb) {
  return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
}

/** Reduces a whole recording's levels to the bars of its waveform. */
export function createWaveform(levels) {
  const barCount = Math.min(WAVEFORM_BAR_COUNT, levels.length);
  const getStartIndex = barIndex =>
    Math.floor((barIndex * levels.length) / barCount);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const samples = levels.slice(
      getStartIndex(barIndex),
      getStartIndex(barIndex + 1),
    );
    const mean =
      samples.reduce((sum, level) => sum + level, 0) / samples.length;
    return Math.round(mean * 100) / 100;
  });
}
