const fs = require('node:fs');
const path = require('node:path');
const { BYTES_PER_SECOND, createWavHeader } = require('../audio/wav');

const TEST_DATA_DIRECTORY =
  process.env.POCKETSPHINX_TEST_DATA ?? '/usr/share/pocketsphinx/test/data';

/** What the speaker in `createSpeechWav` says. */
const SPOKEN_TEXT = 'go forward ten meters';

/** Returns a real recording of `SPOKEN_TEXT`, after `silenceSec` of silence. */
function createSpeechWav({ silenceSec = 0 } = {}) {
  const samples = Buffer.concat([
    Buffer.alloc(silenceSec * BYTES_PER_SECOND),
    fs.readFileSync(path.join(TEST_DATA_DIRECTORY, 'goforward.raw')),
  ]);
  return Buffer.concat([createWavHeader(samples.length), samples]);
}

module.exports = { SPOKEN_TEXT, createSpeechWav };
