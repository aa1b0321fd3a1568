import { base58xmr } from '@scure/base';
import { deflateSync, gzipSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { COMPRESSION_DICTIONARY } from './compressionDictionary';

/** Increment when an installed app could not read the new codes. An optional field needs none. */
const CODE_VERSION = 1;
export const MAX_DOCUMENT_BYTES = 200_000;
const MAX_PAYLOAD_LENGTH = 40_000;
const CHECKSUM_BYTES = 4;
const GZIP_TRAILER_BYTES = 8;
/** The number of leading payload characters that encode the checksum, and so identify a code. */
const CHECKSUM_LENGTH = 6;

// Base58 has no letter O, so a payload contains neither marker.
const START_PATTERN = /SQUAD(\d+)CODE/g;
const END_MARKER = 'ENDOFCODE';

export type SquadCodeError = 'truncated' | 'altered' | 'newer' | 'tooLarge' | 'invalid';

/** Returns the CRC-32. fflate exposes it only in a gzip trailer, and never verifies it. */
function getChecksum(bytes: Uint8Array): Uint8Array {
  const trailer = gzipSync(bytes, { level: 0, mtime: 0 }).slice(-GZIP_TRAILER_BYTES);
  return trailer.slice(0, CHECKSUM_BYTES);
}

/** A code is alphanumeric, so this removes line breaks, quoting and chat formatting from it. */
function removeFormatting(text: string): string {
  return text.replace(/[^A-Za-z0-9]/g, '');
}

/** Also true for a code that lacks its start marker or END_MARKER. */
export function hasSquadCode(text: string): boolean {
  const characters = removeFormatting(text);
  return characters.search(START_PATTERN) !== -1 || characters.includes(END_MARKER);
}

export function encodeFrame(json: string): string {
  const dictionary = strToU8(COMPRESSION_DICTIONARY);
  const compressedBytes = deflateSync(strToU8(json), { level: 9, dictionary });
  const bytes = Uint8Array.from([...getChecksum(compressedBytes), ...compressedBytes]);
  return `SQUAD${CODE_VERSION}CODE${base58xmr.encode(bytes)}${END_MARKER}`;
}

/** Throws when payload is not base58 or does not hold a deflate stream. */
function decodePayload(payload: string): { json: string } | { error: SquadCodeError } {
  const bytes = base58xmr.decode(payload);
  const compressedBytes = bytes.subarray(CHECKSUM_BYTES);
  if (getChecksum(compressedBytes).join() !== bytes.subarray(0, CHECKSUM_BYTES).join()) {
    return { error: 'altered' };
  }
  // fflate stops at the end of `out`, so a full buffer means that the limit was exceeded.
  const jsonBytes = inflateSync(compressedBytes, {
    dictionary: strToU8(COMPRESSION_DICTIONARY),
    out: new Uint8Array(MAX_DOCUMENT_BYTES + 1),
  });
  return jsonBytes.length > MAX_DOCUMENT_BYTES
    ? { error: 'tooLarge' }
    : { json: strFromU8(jsonBytes) };
}

/**
 * Returns the version of the last code and the text after its start marker, since the names above a
 * code may contain a marker. A truncated quotation resolves to the complete code that it repeats.
 */
function findLastCode(text: string): { version: string; remainder: string } | undefined {
  const [, ...parts] = removeFormatting(text).split(START_PATTERN);
  const codes = parts.flatMap((version, index) =>
    index % 2 === 0 ? { version, remainder: parts[index + 1] ?? '' } : [],
  );
  const lastCode = codes[codes.length - 1];
  const checksum = lastCode?.remainder.slice(0, CHECKSUM_LENGTH) ?? '';
  const completeCopies = codes.filter(
    ({ remainder }) =>
      remainder.slice(0, CHECKSUM_LENGTH) === checksum && remainder.includes(END_MARKER),
  );
  return completeCopies.pop() ?? lastCode;
}

export function decodeFrame(text: string): { json: string } | { error: SquadCodeError } {
  const code = findLastCode(text);
  if (!code) {
    return { error: 'truncated' };
  }
  const { version, remainder } = code;
  if (Number(version) !== CODE_VERSION) {
    return { error: Number(version) > CODE_VERSION ? 'newer' : 'altered' };
  }
  const payloadLength = remainder.indexOf(END_MARKER);
  if (payloadLength === -1) {
    return { error: 'truncated' };
  }
  if (payloadLength > MAX_PAYLOAD_LENGTH) {
    return { error: 'tooLarge' };
  }
  try {
    return decodePayload(remainder.slice(0, payloadLength));
  } catch {
    return { error: 'altered' };
  }
}
