import { execFileSync } from 'node:child_process';

/** Runs an Expo command as a release build would, and gives what it printed. */
export function runExpo(args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, NODE_ENV: 'production', APP_VARIANT: '', ...env },
    encoding: 'utf8',
  });
}
