/** A tapped file, or the URL with which Android's "share to app" wakes the app. */
const INCOMING_FILE = /^(file|content):|:\/\/expo-sharing/;

/**
 * `Device.onFileOpened` reports incoming files. They are no routes, so the router starts at home,
 * or stays where it is.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!INCOMING_FILE.test(path)) return path;
  return initial ? '/' : null;
}
