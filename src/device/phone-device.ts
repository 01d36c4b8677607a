import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState, Platform } from 'react-native';
import { ask } from './alert';
import { AndroidDatePicker } from './android-date-picker';
import type { Device } from './device';
import { IosDatePicker } from './ios-date-picker';
import { keepAwake } from './keep-awake';
import { onFileOpened } from './opened-files';
import { pickFile } from './pick-file';
import { shareFile, sharePdf, shareText } from './share';

export const phoneDevice: Device = {
  storage: AsyncStorage,
  pickFile,
  onFileOpened,
  shareFile,
  shareText,
  sharePdf,
  ask,
  // Queued, or VoiceOver drops it in favour of the button that was just pressed.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  DateTimePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  setAppearance(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(backgroundColor);
  },
  keepAwake,
  onLeaveForeground(listener) {
    // "inactive" counts: an app that is swiped away in iOS's switcher may see nothing later.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },
  language: () => getLocales()[0].languageCode,
  now: () => new Date(),
  newId: randomUUID,
  newSeed: () => Math.floor(Math.random() * 2 ** 32),
};
