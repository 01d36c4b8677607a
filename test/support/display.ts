import { Dimensions } from 'react-native';

/** Sets the phone's text size, where 2 is 200%. */
export function setTextSize(fontScale: number) {
  const display = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window: display, screen: display });
}
