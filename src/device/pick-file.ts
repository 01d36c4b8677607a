import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { IncomingFile } from './device';
import { incomingFile } from './incoming-file';

export async function pickFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({
    // Chat apps lose a file's type, so files are told apart by their content.
    type: '*/*',
    // Android would copy even a video on its main thread, before the size could be refused.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const picked = assets?.[0];
  return picked ? incomingFile(picked.uri) : null;
}
