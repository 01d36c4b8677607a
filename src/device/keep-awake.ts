import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Stop } from './device';

let requestsMade = 0;

/** Android rejects both calls when the app has no window, and then there is no screen to keep on. */
const ignore = () => {};

/** Each request has its own tag, so that a screen that closes doesn't end another one's. */
export function keepAwake(): Stop {
  const tag = `request-${++requestsMade}`;
  activateKeepAwakeAsync(tag).catch(ignore);
  return () => void deactivateKeepAwake(tag).catch(ignore);
}
