import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import type { Sheet } from './rows';

const MAX_UNPACKED_BYTES = 20_000_000;

/** A cell or row so far out that padding the sheet up to it would take all of a phone's memory. */
const FAR_OUT = /c r="([A-Z]{3,}\d{4,}|[A-Z]{4,}\d+|[A-Z]+\d{6,})"[^<>/]*>|row r="\d{8}/;

/** Every sheet as text, or null if the workbook is too large. Rejects if it is damaged. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[] | null> {
  const parts = unpack(bytes);
  if (!parts || Object.values(parts).some((part) => FAR_OUT.test(strFromU8(part)))) return null;
  // The library inflates a part of over 512 KB in a Worker, which React Native doesn't have.
  // Packed again without compression, the workbook leaves it nothing to inflate.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    grid: data.map((row) => row.map(toText)),
  }));
}

function unpack(bytes: Uint8Array): Record<string, Uint8Array> | null {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      return size <= MAX_UNPACKED_BYTES;
    },
  });
  return size <= MAX_UNPACKED_BYTES ? parts : null;
}

function toText(value: unknown): string {
  return String((value instanceof Date ? value.toJSON()?.slice(0, 10) : value) ?? '');
}
