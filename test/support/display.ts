import { Dimensions } from 'react-native';

/** Sets the phone's text size, where 2 is 200%. Call it before the app is launched. */
export function setTextSize(fontScale: number) {
  const display = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: display, screen: display });
}
