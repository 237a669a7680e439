import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** A value of `undefined` removes the variable. */
type Environment = Record<string, string | undefined>;

/** No network access, and no build settings from the shell or from `.env`. */
const ISOLATED_ENVIRONMENT: Environment = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  NODE_ENV: undefined,
  WEATHER_API_URL: undefined,
  APP_LINK_URL: undefined,
};

/** Runs the module `moduleName`. Unless it exits with 0, throws an error that holds its output. */
export function runNodeModule(
  moduleName: string,
  args: string[],
  { cwd = PROJECT_ROOT, environment = {} }: { cwd?: string; environment?: Environment } = {},
): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve(moduleName), ...args],
    {
      cwd,
      env: { ...process.env, ...ISOLATED_ENVIRONMENT, ...environment },
      encoding: 'utf8',
    },
  );
  if (status !== 0) throw new Error(`${moduleName} exited with ${status}:\n${stdout}${stderr}`);
}
