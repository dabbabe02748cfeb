import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI without internet access. `options.cwd` defaults to the `dev/` Expo project. */
export function spawnExpo(cliArguments: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
}

/** Runs `expo export`, and rejects when it exits with a non-zero code. */
export function runExpoExport(cliArguments: string[], options?: SpawnOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    spawnExpo(['export', ...cliArguments], options)
      .on('error', reject)
      .on('exit', (exitCode) => {
        if (exitCode === 0) resolve();
        else reject(new Error(`expo export ${cliArguments.join(' ')} exited with code ${exitCode}`));
      });
  });
}
