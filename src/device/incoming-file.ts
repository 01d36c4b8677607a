import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { IncomingFile } from './device';

/** Where iOS puts the app's own copy of a tapped or picked file. Android lends the original. */
const IN_FOLDER_OF_COPIES = /(Inbox|DocumentPicker)\/[^/]+$/;

export function incomingFile(uri: string): IncomingFile {
  const file = new File(uri);
  return {
    // An unknown size is given as 0.
    size: file.size || null,
    async read() {
      const bytes = await file.bytes();
      if (Platform.OS === 'ios' && IN_FOLDER_OF_COPIES.test(uri)) removeCopy(file);
      return bytes;
    },
  };
}

function removeCopy(file: File) {
  try {
    file.delete();
  } catch {
    // A copy left behind is no reason to refuse a file that was read.
  }
}
