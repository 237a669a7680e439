import type { ExportedBundle, SizedFile } from './exportedBundle';

const TARGET_BYTE_COUNT = 8_940_000;
const LISTED_GROUP_COUNT = 10;

/** Matches a package, a generated data file, or a directory two levels below `src`. */
const GROUP_PATTERN =
  /(?<=node_modules\/)(@[^/]+\/)?[^/]+|src\/data\/generated\/.+|src\/\w+(\/\w+(?=\/))?/;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function listLargestGroups(modules: SizedFile[]): [name: string, byteCount: number][] {
  const byteCounts = new Map<string, number>();
  for (const { filePath, byteCount } of modules) {
    const name = GROUP_PATTERN.exec(filePath)?.[0] ?? filePath;
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
  }
  return [...byteCounts]
    .sort(([, first], [, second]) => second - first)
    .slice(0, LISTED_GROUP_COUNT);
}

export function formatSizeReport({ bytecode, assets, modules }: ExportedBundle): string {
  const assetByteCount = assets.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return [
    `bytecode ${formatMegabytes(bytecode.byteCount)} + assets ${formatMegabytes(assetByteCount)} = ` +
      `${formatMegabytes(bytecode.byteCount + assetByteCount)} (target ${formatMegabytes(TARGET_BYTE_COUNT)})`,
    'largest contributors, by source size:',
    ...listLargestGroups(modules).map(
      ([name, byteCount]) => `  ${formatMegabytes(byteCount)}  ${name}`,
    ),
  ].join('\n');
}
