/** `npm run build:web`: the web export that `serveWeb` serves. `firebase deploy` runs it first. */
import path from 'node:path';

import { exportProductionApp } from './lib/expo.mjs';
import { moveSourceMaps } from './lib/moveSourceMaps.mjs';
import { ROOT_DIRECTORY, runScript } from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/dist');

await runScript(async () => {
  await exportProductionApp(OUTPUT_DIRECTORY, [], 'web');
  moveSourceMaps(OUTPUT_DIRECTORY);
});
