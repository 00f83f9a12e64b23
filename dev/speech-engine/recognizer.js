const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { text } = require('node:stream/consumers');

const RECOGNIZER_COMMAND = 'pocketsphinx_continuous';

/**
 * Resolves to the English words in `samples` (16 kHz mono 16-bit PCM). The
 * audio reaches PocketSphinx through a pipe, so no file is written.
 */
async function recognizeSpeech(samples, signal) {
  signal.throwIfAborted();
  // Node's stdin is a socket, which /dev/stdin cannot reopen; cat makes a pipe.
  const child = spawn(
    'sh',
    ['-c', `cat | ${RECOGNIZER_COMMAND} -infile /dev/stdin -logfn /dev/null`],
    { stdio: ['pipe', 'pipe', 'ignore'], detached: true },
  );
  const stopRecognizer = () => process.kill(-child.pid);
  signal.addEventListener('abort', stopRecognizer);
  child.on('exit', () => signal.removeEventListener('abort', stopRecognizer));
  // A write fails only if the recognizer has exited, which exitCode reports.
  child.stdin.on('error', () => {}).end(samples);

  const [output, [exitCode]] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) {
    throw new Error(`${RECOGNIZER_COMMAND} exited with code ${exitCode}`);
  }
  return output.trim().split(/\s+/).join(' ');
}

module.exports = { RECOGNIZER_COMMAND, recognizeSpeech };
