/** The emulators and saved data that `npm run dev` and `npm run preview` share. */
import path from 'node:path';

import { seedEmulatorsIfEmpty } from '../../dev/seed/index.js';
import { TEST_LOGINS } from '../../dev/seed/testLogins.js';
import { startEmulators } from './emulators.mjs';
import { CACHE_DIRECTORY, registerCleanup, ROOT_DIRECTORY, startProcess } from './processes.mjs';

const DATA_DIRECTORY = path.join(CACHE_DIRECTORY, 'emulator-data');

/** Resolves to the result of `startEmulators`, once the data is loaded or seeded. */
export async function startDevBackend(host) {
  const emulators = await startEmulators({ host, dataDirectory: DATA_DIRECTORY });
  registerCleanup(() => console.log('\nSaving the data and stopping the emulators...'));
  await seedEmulatorsIfEmpty();
  startProcess(process.execPath, ['scripts/seedPreviews.mjs']);
  return emulators;
}

export function printDevSummary(appUrl, logPath) {
  console.log(`\nMarmar is running at ${appUrl}\n\nTest logins:`);
  for (const { role, email, password } of Object.values(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(10)}${email.padEnd(24)}${password}`);
  }
  console.log(`
Emulator log, with password reset and verification links: ${path.relative(ROOT_DIRECTORY, logPath)}
Ctrl+C saves the data to ${path.relative(ROOT_DIRECTORY, DATA_DIRECTORY)} and stops everything.\n`);
}
