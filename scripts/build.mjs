/** `npm run build [-- expo export arguments]`: the export in dist/, its maps in source-maps/. */
import path from 'node:path';

import { exportProductionApp } from './lib/expo.mjs';
import { moveSourceMaps } from './lib/moveSourceMaps.mjs';
import { ROOT_DIRECTORY, runScript } from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

await runScript(async () => {
  await exportProductionApp(OUTPUT_DIRECTORY, process.argv.slice(2));
  moveSourceMaps(OUTPUT_DIRECTORY);
});
