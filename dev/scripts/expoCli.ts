import { type ChildProcess, execFileSync, spawn, type StdioOptions } from 'node:child_process';

const CLI_PATH = require.resolve('expo/bin/cli');

const env = {
  // Skips the Expo CLI's account and version requests, which fail without a network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Metro cannot serve a lazy bundle from outside the preview's root, `dev/`, so `import()` fails.
  EXPO_NO_METRO_LAZY: '1',
  ...process.env,
};

/** Runs an Expo CLI command to completion. Throws when it exits with a non-zero status. */
export function runExpoCommand(args: readonly string[]): void {
  execFileSync(process.execPath, [CLI_PATH, ...args], { env, stdio: 'inherit' });
}

export function spawnExpoCommand(args: readonly string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [CLI_PATH, ...args], { env, stdio });
}
