/** `npm run build [-- expo export arguments]`: the production export in dist/. */
import { exportProductionApp } from './lib/expo.mjs';
import { runScript } from './lib/processes.mjs';

await runScript(() => exportProductionApp('dist', process.argv.slice(2)));
