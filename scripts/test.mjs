/** `node scripts/test.mjs [layer [runner arguments]]`: runs one test layer, or all of them. */
import { connectToEmulators } from '../dev/seed/connectToEmulators.js';
import { seedEmulatorsIfEmpty } from '../dev/seed/index.js';
import { getChromiumLaunchOptions } from './lib/chromium.cjs';
import { shiftPorts, startEmulators } from './lib/emulators.mjs';
import { exportDevWebApp } from './lib/expo.mjs';
import { printError, runScript, ScriptError } from './lib/processes.mjs';
import { serveWebApp } from './lib/serveWebApp.mjs';
import { runJest, runPlaywright } from './lib/testRunners.mjs';

const PORT_OFFSET = 100;
const LAYERS = ['unit', 'components', 'rules', 'functions', 'e2e'];
const [selectedLayer, ...runnerArgs] = process.argv.slice(2);

const isSelected = (layer) => !selectedLayer || layer === selectedLayer;
const getJestProjects = (layers) =>
  layers
    .filter(isSelected)
    .flatMap((layer) =>
      layer === 'components' ? ['components-android', 'components-ios'] : layer,
    );

async function startBackend() {
  if (isSelected('functions') || isSelected('e2e')) {
    await startEmulators();
    await seedEmulatorsIfEmpty();
  } else if (isSelected('rules')) {
    await startEmulators({ names: ['firestore'] });
  }
}

async function startWebApp() {
  try {
    getChromiumLaunchOptions();
  } catch (error) {
    throw new ScriptError(error.message);
  }
  console.log('Exporting the web app...');
  return serveWebApp(await exportDevWebApp(), connectToEmulators());
}

/** Yields each runner's counts. The emulators and the export start while earlier layers run. */
async function* runLayers() {
  const backendPromise = startBackend();
  const baseUrlPromise = isSelected('e2e') ? startWebApp() : null;
  // Marks both as handled: a failure is thrown where the promise is awaited.
  Promise.allSettled([backendPromise, baseUrlPromise]);

  const localProjects = getJestProjects(['unit', 'components']);
  if (localProjects.length > 0) yield runJest(localProjects, runnerArgs);

  await backendPromise;
  const emulatorProjects = getJestProjects(['rules', 'functions']);
  if (emulatorProjects.length > 0) yield runJest(emulatorProjects, runnerArgs);

  if (!baseUrlPromise) return;
  for (const projectName of ['shared', 'exclusive']) {
    yield runPlaywright(projectName, await baseUrlPromise, runnerArgs);
  }
}

await runScript(async () => {
  if (!LAYERS.some(isSelected)) {
    throw new ScriptError(`layer must be one of ${LAYERS.join(', ')}, got "${selectedLayer}".`);
  }
  shiftPorts(PORT_OFFSET);
  let passedCount = 0;
  let failedCount = 0;
  try {
    for await (const counts of runLayers()) {
      passedCount += counts.passedCount;
      failedCount += counts.failedCount;
    }
  } catch (error) {
    printError(error);
    failedCount += 1;
  }
  console.log(`\n${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0 && passedCount > 0 ? 0 : 1;
});
