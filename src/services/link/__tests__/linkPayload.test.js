import * as fc from 'fast-check';
import { formatLinkPayload, parseLinkPayload } from '../linkPayload';

const OPTIONS = { seed: 1, numRuns: 300 };

const encodeRandomBytes = encoding =>
  fc
    .uint8Array({ minLength: 32, maxLength: 32 })
    .map(bytes => Buffer.from(bytes).toString(encoding));

const payloads = fc.record(
  {
    code: encodeRandomBytes('base64url'),
    publicKey: encodeRandomBytes('base64'),
    secret: encodeRandomBytes('base64'),
  },
  { noNullPrototype: true },
);

test('parses what it formats', () =>
  fc.assert(
    fc.property(payloads, payload => {
      expect(parseLinkPayload(formatLinkPayload(payload))).toEqual(payload);
    }),
    OPTIONS,
  ));

test('rejects arbitrary text', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), text => {
      expect(parseLinkPayload(text)).toBeNull();
    }),
    OPTIONS,
  ));

test('rejects a payload with one character inserted', () =>
  fc.assert(
    fc.property(
      payloads.map(formatLinkPayload),
      fc.nat(150),
      fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 }),
      (text, index, character) => {
        const changed = text.slice(0, index) + character + text.slice(index);
        expect(parseLinkPayload(changed)).toBeNull();
      },
    ),
    OPTIONS,
  ));

test('rejects a code that would change the path of a request', () => {
  const key = Buffer.alloc(32).toString('base64');
  const code = '../account?'.padEnd(43, 'a');

  expect(
    parseLinkPayload(formatLinkPayload({ code, publicKey: key, secret: key })),
  ).toBeNull();
});
