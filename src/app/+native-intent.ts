/**
 * The app has no deep links: a URL from outside is a file, which `Device.onFileOpened` reports.
 * So the router starts at home, and later stays where it is.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
