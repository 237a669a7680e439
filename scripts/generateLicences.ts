/** Collects the licence texts that must accompany the bundled data and fonts. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const LICENCE_FILES = {
  stars: 'd3-celestial/LICENSE',
  coastlines: 'world-atlas/LICENSE',
  font: '@expo-google-fonts/roboto/LICENSE_FONT',
  icons: '@expo/vector-icons/LICENSE',
};

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function readLicence(modulePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', modulePath), 'utf8')
    .replace(/-{10,}/g, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const licences = Object.entries(LICENCE_FILES).map(([id, file]) => [id, readLicence(file)]);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'src/data/generated/licences.json'),
  `${JSON.stringify(Object.fromEntries(licences), null, 2)}\n`,
);
