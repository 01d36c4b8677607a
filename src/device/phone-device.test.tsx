import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { phoneDevice } from './phone-device';

jest.mock('expo-keep-awake');
jest.mock('expo-localization');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('the language is the first that the phone prefers', () => {
  getLocales.mockReturnValue([{ languageCode: 'ja' }, { languageCode: 'en' }]);
  expect(phoneDevice.language()).toBe('ja');
});

test.each([
  ['inactive', 1],
  ['background', 1],
  ['active', 0],
])('becoming %s counts as leaving the foreground %i times', (state, times) => {
  const listener = jest.fn();
  phoneDevice.onLeaveForeground(listener);
  const [, changeState] = AppState.addEventListener.mock.lastCall;
  changeState(state);
  expect(listener).toHaveBeenCalledTimes(times);
});

test('the screen stays awake until every request has ended', () => {
  const tags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));
  const [stopFirst, stopSecond] = [phoneDevice.keepAwake(), phoneDevice.keepAwake()];

  stopFirst();
  expect(tags.size).toBe(1);
  stopSecond();
  expect(tags.size).toBe(0);
});

test('an announcement waits for the screen reader to finish speaking', () => {
  phoneDevice.announce('Turn 3 of 20');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Turn 3 of 20',
    { queue: true },
  );
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])("the %s theme sets the system's scheme to %s", (theme, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  phoneDevice.setAppearance(theme, '#10152E');
  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});

test('the theme colours the ground behind the screens', () => {
  phoneDevice.setAppearance('light', '#F7F1E3');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F7F1E3');
});
