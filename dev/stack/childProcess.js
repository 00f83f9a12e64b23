const { spawn } = require('node:child_process');
const { once } = require('node:events');

/** Spawns a child that is terminated if this process exits first. */
function spawnChild(command, args, { environment, ...options }) {
  const child = spawn(command, args, {
    env: { ...process.env, ...environment },
    ...options,
  });
  const terminateChild = () => child.kill();
  process.on('exit', terminateChild);
  child.on('close', () => process.off('exit', terminateChild));
  return child;
}

/**
 * Starts a long-running program and collects its stdout and stderr.
 * `onOutput` receives each piece of text as it arrives.
 */
function startProcess(command, args, { environment, onOutput }) {
  const child = spawnChild(command, args, {
    environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const streams = [child.stdout, child.stderr];
  let output = '';

  for (const stream of streams) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
      onOutput?.(text);
    });
  }
  child.on('error', error => {
    output += `${error.message}\n`;
  });
  const exited = new Promise(resolve => child.on('close', resolve));

  /** Resolves to the match of `pattern`; rejects if the program exits first. */
  function waitForOutput(pattern) {
    return new Promise((resolve, reject) => {
      function checkOutput() {
        const match = output.match(pattern);
        if (match) {
          streams.forEach(stream => stream.off('data', checkOutput));
          resolve(match);
        }
      }
      streams.forEach(stream => stream.on('data', checkOutput));
      exited.then(exitCode =>
        reject(new Error(`${command} exited with code ${exitCode}\n${output}`)),
      );
      checkOutput();
    });
  }

  async function sendSignal(signal) {
    child.kill(signal);
    await exited;
  }

  return {
    exited,
    waitForOutput,
    readLog: () => output,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}

/** Runs a program to completion with its diagnostics on the terminal. */
async function runProcess(command, args, { environment, cwd } = {}) {
  const child = spawnChild(command, args, {
    cwd,
    environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with code ${exitCode}`,
    );
  }
}

module.exports = { runProcess, startProcess };
