/** Generates the iOS and Android projects in a temporary directory and checks their configuration. */
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createAndroidProjectChecks } from './release/androidProjectChecks';
import { createIosProjectChecks } from './release/iosProjectChecks';
import { runChecks } from './release/runChecks';
import { PROJECT_ROOT, runNodeModule } from './release/runNodeModule';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'package.json',
  'plugins',
  'scripts/lib',
  'src',
  'tsconfig.json',
];

function generateProjects(outputDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runNodeModule('expo/bin/cli', ['prebuild', '--no-install'], { cwd: outputDirectory });
}

void runChecks('native', (directory) => ({
  'expo prebuild generates both projects': () => generateProjects(directory),
  ...createIosProjectChecks(directory),
  ...createAndroidProjectChecks(directory),
}));
