import { buf as crc32 } from 'crc-32';

// The library sums bytes twice as fast as it sums text.
const utf8 = new TextEncoder();
// The name is part of the sum, so a sound value in the wrong place fails too.
const checksum = (name, text) =>
  (crc32(utf8.encode(name + text)) >>> 0).toString(36).padStart(7, '0');

export const sign = (name, text) => `${checksum(name, text)} ${text}`;

/** What `parse` makes of signed text, or null if the value is damaged or is not text. */
export function readSigned(name, value, parse) {
  if (typeof value !== 'string') return null;
  const text = value.slice(8);
  if (value.slice(0, 8) !== `${checksum(name, text)} `) return null;
  try {
    return parse(text);
  } catch {
    return null;
  }
}

/** The same for the first line that is sound. Going by sums, a stray line break shifts nothing. */
export const readSignedLine = (name, value, parse) =>
  (typeof value === 'string' ? value.split('\n') : []).reduce(
    (found, line) => found ?? readSigned(name, line, parse),
    null,
  );
