import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes `data` to `filePath` and creates the missing directories. */
export function writeOutputFile(filePath: string, data: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}
