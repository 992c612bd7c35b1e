/** `npm run dev [-- --lan]`: the emulators with sample data, and the app on Metro. */
import { utimesSync, watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { renderUnicodeCompact } from 'uqr';

import { seedEmulatorsIfEmpty } from '../dev/seed/index.js';
import { TEST_LOGINS } from '../dev/seed/testLogins.js';
import { startEmulators } from './lib/emulators.mjs';
import { getAppPort, startExpo } from './lib/expo.mjs';
import { assertPortFree } from './lib/prerequisites.mjs';
import {
  CACHE_DIRECTORY,
  createLogError,
  registerCleanup,
  ROOT_DIRECTORY,
  runScript,
  startProcess,
  waitUntil,
} from './lib/processes.mjs';

const METRO_PORT = getAppPort();
const METRO_TIMEOUT_MS = 300_000;
const APP_URL = `http://localhost:${METRO_PORT}`;
const DATA_DIRECTORY = path.join(CACHE_DIRECTORY, 'emulator-data');

/** The emulator watches only dev/functions, and debounces its reloads by one second. */
function reloadFunctionsOnChange() {
  watch(path.join(ROOT_DIRECTORY, 'functions'), { recursive: true }, () => {
    utimesSync(path.join(ROOT_DIRECTORY, 'dev/functions/index.js'), new Date(), new Date());
  }).on('error', (error) => console.warn(`Watching functions/ failed: ${error.message}`));
}

function printExpoGoLink(isLan) {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const url = `exp://${(isLan && lanInterface?.address) || '127.0.0.1'}:${METRO_PORT}`;
  const hint = isLan ? '' : ' (this machine only; for a phone, run npm run dev -- --lan)';
  console.log(`\n${renderUnicodeCompact(url)}\nExpo Go: ${url}${hint}`);
}

async function printSummaryWhenReady(logPath, isLan) {
  const isMetroReady = () =>
    fetch(`${APP_URL}/status`).then(
      (response) => response.ok,
      () => false,
    );
  if (!(await waitUntil(isMetroReady, METRO_TIMEOUT_MS))) return;
  printExpoGoLink(isLan);
  console.log(`\nMarmar is running at ${APP_URL}\n\nTest logins:`);
  for (const { role, email, password } of Object.values(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(10)}${email.padEnd(24)}${password}`);
  }
  console.log(`
Emulator log, with password reset and verification links: ${path.relative(ROOT_DIRECTORY, logPath)}
Ctrl+C saves the data to ${path.relative(ROOT_DIRECTORY, DATA_DIRECTORY)} and stops everything.\n`);
}

await runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  await assertPortFree(METRO_PORT, 'Metro');
  const emulators = await startEmulators({
    host: values.lan ? '0.0.0.0' : undefined,
    dataDirectory: DATA_DIRECTORY,
  });
  registerCleanup(() => console.log('\nSaving the data and stopping the emulators...'));
  await seedEmulatorsIfEmpty();
  reloadFunctionsOnChange();

  const metro = startExpo('start', 'dev', [
    `--port=${METRO_PORT}`,
    values.lan ? '--lan' : '--localhost',
  ]);
  printSummaryWhenReady(emulators.logPath, values.lan);
  startProcess(process.execPath, ['scripts/seedPreviews.mjs']);
  const exitCode = await Promise.race([metro.exitCode, emulators.exitCode]);
  if (!emulators.isRunning()) throw createLogError('The emulators stopped.', emulators.logPath);
  return exitCode;
});
