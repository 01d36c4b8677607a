import { MAX_FILE_MEGABYTES } from '../../domain/limits';

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Android can't read back a stored value of over 2 MiB. Round millions leave room for its key. */
export const MAX_VALUE_MEGABYTES = 2;
export const MAX_VALUE_BYTES = MAX_VALUE_MEGABYTES * 1_000_000;

export function bytesOf(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Whether the phone could store `json` under one key and read it again. */
export function fitsInOneValue(json: string): boolean {
  return bytesOf(json).length <= MAX_VALUE_BYTES;
}
