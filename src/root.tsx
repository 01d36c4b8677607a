import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { Device } from './device/device';
import { AppProvider, useStore } from './state/app-context';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

/** The whole app, on whichever device the entry point hands in. */
export function Root({ device }: { device: Device }) {
  return (
    <AppProvider device={device}>
      <ExpoRoot context={routes} />
      <HideSplashOnceLoaded />
    </AppProvider>
  );
}

function HideSplashOnceLoaded() {
  const { loaded } = useStore();
  useEffect(() => {
    if (loaded) SplashScreen.hide();
  }, [loaded]);
  return null;
}
