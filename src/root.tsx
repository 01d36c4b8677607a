import { ExpoRoot } from 'expo-router';
import type { Device } from './device/device';
import { AppProvider } from './state/app-context';

const routes = require.context('./app');

/** The whole app, on whichever device the entry point hands in. */
export function Root({ device }: { device: Device }) {
  return (
    <AppProvider device={device}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
