import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { IncomingFile, Stop } from './device';
import { incomingFile } from './incoming-file';

const FILE_URI = /^(file|content):\/\//;

/** One tap can arrive twice: as the launch URL, and as an event that was already on its way. */
const SAME_TAP_MILLISECONDS = 1000;

export function onFileOpened(listener: (file: IncomingFile) => void): Stop {
  let last = { uri: '', at: 0 };

  function receive(url: string | null) {
    // The phone remembers its latest URL, and would give it to the next listener again.
    Linking.clearInitialURL();
    const uri = url && FILE_URI.test(url) ? url : takeSharedUri();
    if (!uri) return;
    if (uri === last.uri && Date.now() - last.at < SAME_TAP_MILLISECONDS) return;
    last = { uri, at: Date.now() };
    listener(incomingFile(uri));
  }

  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  receive(Linking.getLinkingURL());
  return () => subscription.remove();
}

/** Android's "share to app" opens a URL that names no file, and keeps the file aside. */
function takeSharedUri(): string | undefined {
  // On iOS these calls throw unless the app has a share extension.
  if (Platform.OS !== 'android') return undefined;
  const shared = getSharedPayloads().find(({ value }) => FILE_URI.test(value));
  clearSharedPayloads();
  return shared?.value;
}
