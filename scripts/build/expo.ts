import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Starts Expo's command line. It needs no account and reports to no one. */
export const startExpo = (args: string[], env: Record<string, string> = {}): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });

/** Runs it to the end, and ends this process too if it fails. */
export async function runExpo(args: string[]): Promise<void> {
  const [code] = (await once(startExpo(args), 'exit')) as [number | null];
  if (code !== 0) process.exit(code ?? 1);
}
