import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './processes.mjs';

const SOURCE_MAP_DIRECTORY = path.join(ROOT_DIRECTORY, 'source-maps');

/** `outputDirectory` is served to the public, and a source map contains the source code. */
export function moveSourceMaps(outputDirectory) {
  rmSync(SOURCE_MAP_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SOURCE_MAP_DIRECTORY);
  for (const filePath of readdirSync(outputDirectory, { recursive: true })) {
    if (!filePath.endsWith('.map')) continue;
    renameSync(
      path.join(outputDirectory, filePath),
      path.join(SOURCE_MAP_DIRECTORY, path.basename(filePath)),
    );
  }
}
