import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface CheckResult {
  description: string;
  /** Empty when the check passes. */
  errors: string[];
}

export function runExpoCli(args: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Prints the results of `getResults`, and sets the exit code to 1 if any has an error. */
export function runChecks(getResults: (temporaryDirectory: string) => CheckResult[]): void {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'fovea-'));
  try {
    for (const { description, errors } of getResults(temporaryDirectory)) {
      console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${description}`);
      errors.forEach((error) => console.log(`     ${error}`));
      if (errors.length > 0) process.exitCode = 1;
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
