import type { KeyValueStorage } from '../../src/device/device';

const MEGABYTE = 1024 * 1024;

/** Android writes a larger value without complaint, and then can't read it back. */
const READ_LIMIT = 2 * MEGABYTE;

type StorageCall = Readonly<{ method: keyof KeyValueStorage; key: string }>;

export type MemoryStorage = KeyValueStorage & {
  /** What is on the "disk". Pass it to a new storage to restart from there. */
  values: Map<string, string>;
  /** Every call since the start or `forgetCalls`, the failed ones too. */
  calls: StorageCall[];
  writtenKeys(): string[];
  forgetCalls(): void;
  /** Rejects the calls that match, leaving the values as they were. `index` is into `calls`. */
  failWhen(matches: (call: StorageCall, index: number) => boolean): void;
  /** Rejects that one call. */
  failAt(index: number): void;
  /** As if the app were killed there: neither that call nor any later one has an effect. */
  stopAt(index: number): void;
  /** Ends the failures. */
  recover(): void;
};

type Options = { values?: Iterable<readonly [string, string]>; capacityBytes?: number };

/** Storage with the phones' limits. Each call stands alone: nothing makes several of them atomic. */
export function createMemoryStorage(options: Options = {}): MemoryStorage {
  const { capacityBytes = 256 * MEGABYTE } = options;
  const values = new Map(options.values);
  const calls: StorageCall[] = [];
  let fails = (_call: StorageCall, _index: number) => false;

  function begin(method: StorageCall['method'], key = '') {
    const call = { method, key };
    calls.push(call);
    if (fails(call, calls.length - 1)) throw new Error(`Storage failed: ${method} ${key}`);
  }

  function bytesAfterWriting(key: string, value: string) {
    const texts = [...new Map(values).set(key, value).values()];
    return texts.reduce((total, text) => total + Buffer.byteLength(text), 0);
  }

  function failWhen(matches: typeof fails) {
    fails = matches;
  }

  return {
    async getAllKeys() {
      begin('getAllKeys');
      return [...values.keys()];
    },
    async getItem(key) {
      begin('getItem', key);
      const value = values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > READ_LIMIT) throw new Error('Row too big to read');
      return value;
    },
    async setItem(key, value) {
      begin('setItem', key);
      if (bytesAfterWriting(key, value) > capacityBytes) throw new Error('Storage is full');
      values.set(key, value);
    },
    async removeItem(key) {
      begin('removeItem', key);
      values.delete(key);
    },
    values,
    calls,
    writtenKeys: () => calls.filter((call) => call.method === 'setItem').map((call) => call.key),
    forgetCalls: () => void calls.splice(0),
    failWhen,
    failAt: (at) => failWhen((_call, index) => index === at),
    stopAt: (at) => failWhen((_call, index) => index >= at),
    recover: () => failWhen(() => false),
  };
}
