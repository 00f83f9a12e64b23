// The one format of the preview's recorder and of the speech engine:
// 16 kHz mono 16-bit PCM.
const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE;
const PCM_FORMAT_TAG = 1;
const HEADER_BYTE_COUNT = 44;

function createWavHeader(dataByteCount) {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();

  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, BYTES_PER_SECOND, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

function readTag(bytes, offset) {
  return new TextDecoder().decode(bytes.subarray(offset, offset + 4));
}

function getView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function findChunk(bytes, tag) {
  let offset = 12;
  while (offset + 8 <= bytes.length) {
    const size = getView(bytes).getUint32(offset + 4, true);
    if (readTag(bytes, offset) === tag) {
      return bytes.subarray(offset + 8, offset + 8 + size);
    }
    offset += 8 + size + (size % 2);
  }
  throw new Error(`WAV chunk "${tag}" is missing`);
}

/** Returns the PCM bytes of a WAV file; throws for any other format. */
function readWavSamples(bytes) {
  if (readTag(bytes, 0) !== 'RIFF' || readTag(bytes, 8) !== 'WAVE') {
    throw new Error('file is not a WAV file');
  }
  const format = getView(findChunk(bytes, 'fmt '));
  const channelCount = format.getUint16(2, true);
  const sampleRate = format.getUint32(4, true);
  const bitDepth = format.getUint16(14, true);
  if (channelCount !== 1 || sampleRate !== SAMPLE_RATE || bitDepth !== 16) {
    throw new Error(
      `channelCount=${channelCount} sampleRate=${sampleRate} bitDepth=${bitDepth} is not 16 kHz mono 16-bit PCM`,
    );
  }
  return findChunk(bytes, 'data');
}

module.exports = {
  BYTES_PER_SECOND,
  SAMPLE_RATE,
  createWavHeader,
  readWavSamples,
};
