import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from '../../state/app-context';
import { TextScale } from '../../ui/text-scale';
import { TYPE } from '../../ui/theme';
import { ThemeProvider } from '../../ui/theme-provider';
import { useStrings } from '../../ui/use-strings';
import { useTappedFiles } from '../files/use-open-file';
import { CloseButton } from './close-button';

const HEADER = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleStyle: { fontWeight: TYPE.title.fontWeight },
} as const;

const SHEET = { presentation: 'modal', headerLeft: () => <CloseButton /> } as const;

/** Since iOS 26 a swipe anywhere goes back, which would take the swipes meant for the content. */
const SWIPES_SIDEWAYS = { fullScreenGestureEnabled: false };

export function RootLayout() {
  const { loaded } = useStore();
  useTappedFiles(loaded);
  // The splash screen stays up until then.
  if (!loaded) return null;

  return (
    <GestureHandlerRootView>
      {/* Preloading can flash the keyboard as the app starts on iOS. */}
      <KeyboardProvider preload={false}>
        <ThemeProvider>
          <TextScale>
            <Screens />
          </TextScale>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Screens() {
  const { appName } = useStrings().common;
  return (
    <Stack screenOptions={HEADER}>
      {/* iOS reads this title out on the back button. */}
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: appName }} />
      <Stack.Screen name="import" options={SHEET} />
      <Stack.Screen name="members/new" options={SHEET} />
      <Stack.Screen name="members/[id]" options={SHEET} />
      <Stack.Screen name="tables/[id]/share" options={SHEET} />
      <Stack.Screen name="tables/[id]/index" options={SWIPES_SIDEWAYS} />
      <Stack.Screen name="tables/[id]/edit" options={SWIPES_SIDEWAYS} />
      <Stack.Screen name="tables/[id]/overview" options={SWIPES_SIDEWAYS} />
    </Stack>
  );
}
