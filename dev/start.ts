// Serves the phone app and the browser preview together. Arguments go to the phone's `expo start`.
import { spawn, type SpawnOptions } from 'node:child_process';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8100';

function startExpo(args: string[], options: SpawnOptions) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], options);
}

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);

const servers = [
  // Expo prints its QR code and reads keys only when it has the terminal to itself.
  startExpo(process.argv.slice(2), { stdio: 'inherit' }),
  startExpo(['--web', '--localhost', '--port', PREVIEW_PORT, 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    // dev/ shares the project's tsconfig.json, so Expo mustn't give it one of its own.
    env: { ...process.env, BROWSER: 'none', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  }),
];

function stopBoth() {
  for (const server of servers) server.kill();
}

for (const server of servers) {
  server.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth);
process.on('SIGTERM', stopBoth);
