import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs Expo's command line, kept from calling home. */
export function startExpo(args: string[], environment: NodeJS.ProcessEnv = {}): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
