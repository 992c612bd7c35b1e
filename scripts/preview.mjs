/** `npm run preview`: the dev entry in production mode, served as `serveWeb` serves it. */
import { connectToEmulators } from '../dev/seed/connectToEmulators.js';
import { printDevSummary, startDevBackend } from './lib/devBackend.mjs';
import { exportDevWebApp, getAppPort } from './lib/expo.mjs';
import { assertPortFree } from './lib/prerequisites.mjs';
import { createLogError, runScript } from './lib/processes.mjs';
import { serveWebApp } from './lib/serveWebApp.mjs';

await runScript(async () => {
  const port = getAppPort();
  await assertPortFree(port, 'preview server');
  console.log('Exporting the web app...');
  const [emulators, directory] = await Promise.all([startDevBackend(), exportDevWebApp()]);
  const appUrl = await serveWebApp(directory, connectToEmulators(), { host: 'localhost', port });
  printDevSummary(appUrl, emulators.logPath);
  await emulators.exitCode;
  throw createLogError('The emulators stopped.', emulators.logPath);
});
