import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { OutgoingFile, PrintedPage, ShareOutcome } from './device';
import fileTypes from './file-types.json';
import { renderPdf } from './render-pdf';
import { newShareFolder } from './share-cache';

export async function shareFile({ kind, name, text }: OutgoingFile): Promise<ShareOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const file = new File(newShareFolder(), 'unnamed');
  // As bytes, so that no native string conversion can drop the BOM that Excel needs.
  file.write(new TextEncoder().encode(text));
  return offer(file, name, kind);
}

export async function sharePdf(page: PrintedPage): Promise<ShareOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const file = await renderPdf(page);
  await file.move(newShareFolder());
  return offer(file, page.name, 'pdf');
}

export async function shareText(text: string): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return 'shown';
}

async function offer(
  file: File,
  name: string,
  kind: keyof typeof fileTypes,
): Promise<ShareOutcome> {
  const { extension, mimeType, uti } = fileTypes[kind];
  // `rename` escapes any name. `new File` leaves [ ] and ^ as they are, and Android rejects those.
  file.rename(`${name}.${extension}`);
  try {
    await shareAsync(file.uri, Platform.OS === 'ios' ? { UTI: uti } : { mimeType });
  } catch (error) {
    if (!saysSheetIsOpen(error)) throw error;
  }
  return 'shown';
}

function saysSheetIsOpen(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_SHARING_IN_PROGRESS';
}
