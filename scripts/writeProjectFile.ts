import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes a generated file at `relativePath` under the project root, creating its directory. */
export function writeProjectFile(relativePath: string, contents: string | Uint8Array): void {
  const filePath = path.join(__dirname, '..', relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
  console.log(`Wrote ${relativePath}`);
}
