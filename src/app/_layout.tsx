import { CrashScreen } from '../screens/crash/crash-screen';

export { RootLayout as default } from '../screens/navigation/root-layout';

/** The tabs lie beneath every screen, so there is always something to go back to. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
