/** Starts the Auth, Firestore and Functions emulators at the ports of dev/emulatorSettings.js. */
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getFunctionUrl,
  getPortOffset,
} from '../../dev/emulatorSettings.js';
import { createEmulatorConfig, listEmulatorPorts } from './emulatorConfig.cjs';
import { assertEmulatorPrerequisites, assertPortFree } from './prerequisites.mjs';
import {
  CACHE_DIRECTORY,
  createLogError,
  createTemporaryDirectory,
  killChildOnExit,
  registerCleanup,
  ROOT_DIRECTORY,
  startProcess,
  waitUntil,
} from './processes.mjs';

const START_TIMEOUT_MS = 300_000;

/** Moves this script and its children to other ports, so that it can run beside `npm run dev`. */
export function shiftPorts(offset) {
  process.env.MARMAR_PORT_OFFSET = String(getPortOffset() + offset);
}

/** The CLI takes ports only from a config file, and refuses paths outside that file's directory. */
function writeConfig(config) {
  const configPath = path.join(ROOT_DIRECTORY, `firebase.generated-${getPortOffset()}.json`);
  writeFileSync(configPath, JSON.stringify(config));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

function createEnvironment() {
  return {
    // The CLI locates a suite by a file in TMPDIR, so two suites would export each other's data.
    TMPDIR: createTemporaryDirectory(),
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each concurrent invocation takes a Node process; the default limit is 50.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
  };
}

function getPersistenceArguments(dataDirectory) {
  if (!dataDirectory) return [];
  const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
  return ['--export-on-exit', dataDirectory, ...(hasExport ? ['--import', dataDirectory] : [])];
}

/**
 * Resolves to the process and its `logPath` once the emulators respond; they stop with the script.
 * With `dataDirectory`, data is loaded from it at the start and saved to it at the end.
 */
export async function startEmulators({
  names = ['auth', 'firestore', 'functions'],
  host = EMULATOR_HOST,
  dataDirectory,
} = {}) {
  assertEmulatorPrerequisites();
  const config = createEmulatorConfig(names, host);
  for (const { name, port } of listEmulatorPorts(config)) {
    await assertPortFree(port, `${name} emulator`);
  }

  console.log(`Starting the emulators (${names.join(', ')})...`);
  const logPath = path.join(CACHE_DIRECTORY, `emulators-${getPortOffset()}`, 'emulators.log');
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      `--config=${writeConfig(config)}`,
      `--project=${EMULATOR_PROJECT_ID}`,
      `--only=${names.join(',')}`,
      ...getPersistenceArguments(dataDirectory),
    ],
    // Detached, so that Ctrl+C reaches the CLI only once: a second SIGINT aborts its export.
    { cwd: path.dirname(logPath), env: createEnvironment(), logPath, detached: true },
  );
  // The CLI runs Firestore in a separate process group, and does not stop it after a crash.
  killChildOnExit(emulators, 'java .*-jar');

  const isReady = () => readFileSync(logPath, 'utf8').includes('All emulators ready');
  await waitUntil(() => isReady() || !emulators.isRunning(), START_TIMEOUT_MS);
  if (!isReady()) throw createLogError('The emulators did not start.', logPath);

  // The CLI also reports readiness when the functions fail to load.
  if (names.includes('functions')) {
    const response = await fetch(`${getFunctionUrl('listPushMessages')}?token=health-check`);
    if (!response.ok) throw createLogError('The Cloud Functions did not load.', logPath);
  }
  return { ...emulators, logPath };
}
