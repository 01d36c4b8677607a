// The native halves of the libraries behind src/device, behaving as their Swift and Kotlin do.
// Files are held by the in-memory file system that expo-file-system ships for tests.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { clearSharedPayloads, getSharedPayloads, isAvailableAsync, shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

const urlListeners = new Set<(event: { url: string }) => void>();
let latestUrl: string | null = null;
let sharedUri: string | null = null;

beforeEach(async () => {
  latestUrl = null;
  sharedUri = null;
  await AsyncStorage.clear();
  Paths.cache.list().forEach((entry) => entry.delete());

  getLinkingURL.mockImplementation(() => latestUrl);
  clearInitialURL.mockImplementation(() => (latestUrl = null));
  Linking.getInitialURL.mockImplementation(async () => latestUrl);
  Linking.addEventListener.mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });

  isAvailableAsync.mockResolvedValue(true);
  shareAsync.mockReset();
  clearSharedPayloads.mockImplementation(() => (sharedUri = null));
  getSharedPayloads.mockImplementation(() => {
    if (Platform.OS === 'ios') throw new Error('The app has no share extension');
    return sharedUri ? [{ value: sharedUri, shareType: 'file' }] : [];
  });

  printToFileAsync.mockReset().mockImplementation(async () => ({
    uri: putFile(`${Paths.cache.uri}Print/5f0c.pdf`, '%PDF'),
  }));
});

/** Declares tests for one platform only. */
export function onPlatform(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}

export function putFile(uri: string, text: string): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return uri;
}

/** The system hands the app a URL, whether it is running or not. */
export function openUrl(url: string) {
  latestUrl = url;
  urlListeners.forEach((listener) => listener({ url }));
}

/** Android's "share to app". */
export function shareToApp(uri: string) {
  sharedUri = uri;
  openUrl('hayashirota://expo-sharing');
}
