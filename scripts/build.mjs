/** `npm run build [-- expo export arguments]`: the export in dist/, its maps in source-maps/. */
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { exportProductionApp } from './lib/expo.mjs';
import { ROOT_DIRECTORY, runScript } from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const SOURCE_MAP_DIRECTORY = path.join(ROOT_DIRECTORY, 'source-maps');

/** dist/ is served to the public, and a source map contains the source code. */
function moveSourceMaps() {
  rmSync(SOURCE_MAP_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SOURCE_MAP_DIRECTORY);
  for (const filePath of readdirSync(OUTPUT_DIRECTORY, { recursive: true })) {
    if (!filePath.endsWith('.map')) continue;
    renameSync(
      path.join(OUTPUT_DIRECTORY, filePath),
      path.join(SOURCE_MAP_DIRECTORY, path.basename(filePath)),
    );
  }
}

await runScript(async () => {
  await exportProductionApp(OUTPUT_DIRECTORY, process.argv.slice(2));
  moveSourceMaps();
});
