const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const encodeUtf8 = text => encoder.encode(text);
export const decodeUtf8 = bytes => decoder.decode(bytes);
export const encodeJson = value => encodeUtf8(JSON.stringify(value));
export const decodeJson = bytes => JSON.parse(decodeUtf8(bytes));

export function concatBytes(...parts) {
  const result = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
