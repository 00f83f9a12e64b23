import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls until `getValue` returns a truthy value, and resolves to it. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy value within timeoutMs=${timeoutMs}: ${getValue}`);
}
