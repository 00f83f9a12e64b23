import { getSummaryTimeoutMs } from '../summaries';

const MINUTE_MS = 60_000;

test.each([
  ['English', 'a', 16],
  ['Chinese', '好', 64],
])(
  'the timeout outlasts the engine’s for 5,000 %s characters',
  (_name, character, msPerCharacter) => {
    const engineTimeoutMs = 2 * MINUTE_MS + 5000 * msPerCharacter;

    expect(getSummaryTimeoutMs([character.repeat(5000)])).toBe(
      engineTimeoutMs + MINUTE_MS,
    );
  },
);

test('the timeout stops growing a minute after the server’s maximum', () => {
  expect(getSummaryTimeoutMs(['好'.repeat(60_000)])).toBe(16 * MINUTE_MS);
});
