/** `npm run dev [-- --lan]`: the emulators with sample data, and the app on Metro. */
import { utimesSync, watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { renderUnicodeCompact } from 'uqr';

import { printDevSummary, startDevBackend } from './lib/devBackend.mjs';
import { getAppPort, startExpo } from './lib/expo.mjs';
import { assertPortFree } from './lib/prerequisites.mjs';
import { createLogError, ROOT_DIRECTORY, runScript, waitUntil } from './lib/processes.mjs';

const METRO_PORT = getAppPort();
const METRO_TIMEOUT_MS = 300_000;
const APP_URL = `http://localhost:${METRO_PORT}`;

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
  printDevSummary(APP_URL, logPath);
}

await runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  await assertPortFree(METRO_PORT, 'Metro');
  const emulators = await startDevBackend(values.lan ? '0.0.0.0' : undefined);
  reloadFunctionsOnChange();

  const metro = startExpo('start', 'dev', [
    `--port=${METRO_PORT}`,
    values.lan ? '--lan' : '--localhost',
  ]);
  printSummaryWhenReady(emulators.logPath, values.lan);
  const exitCode = await Promise.race([metro.exitCode, emulators.exitCode]);
  if (!emulators.isRunning()) throw createLogError('The emulators stopped.', emulators.logPath);
  return exitCode;
});
