import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Functions by description, run in order. A check fails by throwing. */
export type Checks = Record<string, () => void | Promise<void>>;

/**
 * Runs the checks in a temporary directory that is deleted afterwards. Prints one line for each and
 * a summary under `suiteName`, and sets the exit code to 1 if any fails.
 */
export async function runChecks(
  suiteName: string,
  createChecks: (temporaryDirectory: string) => Checks,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), `skyfolio-${suiteName}-`));
  const checks = Object.entries(createChecks(temporaryDirectory));
  let failedCount = 0;
  for (const [description, runCheck] of checks) {
    try {
      await runCheck();
      console.log(`ok    ${description}`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL  ${description}\n${(error as Error).message}`);
    }
  }
  rmSync(temporaryDirectory, { recursive: true });
  console.log(`${suiteName}: ${checks.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}
