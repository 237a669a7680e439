import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './runNodeModule';

export interface SizedFile {
  /** For a module, relative to the project root with a leading slash. */
  filePath: string;
  byteCount: number;
}

export interface ExportedBundle {
  bytecode: SizedFile;
  assets: SizedFile[];
  /** With the size of their source. */
  modules: SizedFile[];
}

const JSON_IMPORT_PATTERN = /(?<=from '|require\(')[@.][^']+\.json/g;

function measureFile(directory: string, filePath: string): SizedFile {
  return { filePath, byteCount: statSync(path.join(directory, filePath)).size };
}

/** A bytecode source map omits JSON modules, so they are found through the imports in `source`. */
function listJsonModules(importerPath: string, source: string): SizedFile[] {
  if (importerPath.includes('/node_modules/')) return [];
  return (source.match(JSON_IMPORT_PATTERN) ?? [])
    .map((specifier) => path.posix.resolve(importerPath, '..', specifier.replace(/^@\//, '/src/')))
    .map((filePath) => measureFile(PROJECT_ROOT, filePath));
}

function listModules(sourceMapPath: string): SizedFile[] {
  const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const modules = sourceMap.sources.flatMap((filePath, index) => {
    const source = sourceMap.sourcesContent[index] ?? '';
    return [
      { filePath, byteCount: Buffer.byteLength(source) },
      ...listJsonModules(filePath, source),
    ];
  });
  return [...new Map(modules.map((file) => [file.filePath, file])).values()];
}

/** Reads the result of `expo export --source-maps` for `platform`. */
export function readExportedBundle(exportDirectory: string, platform: string): ExportedBundle {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    bytecode: measureFile(exportDirectory, bundle),
    assets: assets.map((asset: { path: string }) => measureFile(exportDirectory, asset.path)),
    modules: listModules(path.join(exportDirectory, `${bundle}.map`)),
  };
}
