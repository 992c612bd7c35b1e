/** `npm run lock:functions`: writes functions/package-lock.json, from which a deployment installs. */
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import rootLockfile from '../package-lock.json' with { type: 'json' };
import {
  createTemporaryDirectory,
  ROOT_DIRECTORY,
  runScript,
  startProcess,
} from './lib/processes.mjs';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const LOCKFILE_NAME = 'package-lock.json';

await runScript(async () => {
  // Inside the workspace, npm writes only the root's lockfile.
  const cwd = createTemporaryDirectory();
  cpSync(path.join(ROOT_DIRECTORY, '.npmrc'), path.join(cwd, '.npmrc'));
  for (const filePath of ['package.json', 'domain/package.json'])
    cpSync(path.join(FUNCTIONS_DIRECTORY, filePath), path.join(cwd, filePath));

  // npm keeps the versions that the tests ran with, and prunes what the functions do not need.
  const packages = Object.fromEntries(
    Object.entries(rootLockfile.packages).filter(([, entry]) => entry.integrity),
  );
  writeFileSync(path.join(cwd, LOCKFILE_NAME), JSON.stringify({ lockfileVersion: 3, packages }));

  const args = ['install', '--package-lock-only', '--no-audit', '--no-fund'];
  const exitCode = await startProcess('npm', args, { cwd }).exitCode;
  if (exitCode === 0)
    cpSync(path.join(cwd, LOCKFILE_NAME), path.join(FUNCTIONS_DIRECTORY, LOCKFILE_NAME));
  return exitCode;
});
