import { MAX_FILE_MEGABYTES } from '../../domain/limits';

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** The most for one table, and for the member list, since each is stored as a single value. */
export const MAX_VALUE_MEGABYTES = 2;
export const MAX_VALUE_BYTES = MAX_VALUE_MEGABYTES * 1_000_000;

const MOST_BYTES_PER_CODE_UNIT = 3;

export function bytesOf(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Whether `text` takes over `max` bytes in UTF-8. One that is too short to do so isn't encoded. */
export function exceedsBytes(text: string, max: number): boolean {
  return text.length * MOST_BYTES_PER_CODE_UNIT > max && bytesOf(text).length > max;
}
