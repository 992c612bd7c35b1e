/** `npm run check:release`: checks the native projects, and that nothing from dev/ ships. */
import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EMULATOR_PROJECT_ID } from '../dev/emulatorSettings.js';
import sampleCatalog from '../dev/sample-catalog/catalog.json' with { type: 'json' };
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/seed/testLogins.js';
import { checkNativeProjects } from './lib/checkNativeProjects.mjs';
import { exportProductionApp, PLACEHOLDER_SETTINGS } from './lib/expo.mjs';
import {
  CACHE_DIRECTORY,
  createTemporaryDirectory,
  ROOT_DIRECTORY,
  runScript,
  ScriptError,
  startProcess,
} from './lib/processes.mjs';

const DEV_STRINGS = [
  EMULATOR_PROJECT_ID,
  TEST_PASSWORD,
  'listPushMessages',
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  ...sampleCatalog.products.flatMap(({ imageKeys }) => imageKeys),
];

const EXCLUDED_IMAGE_DIRECTORIES = [
  'dev/sample-catalog/images',
  'functions/src/media/previews/scenes',
];

const LOAD_FUNCTIONS_SCRIPT = `
  const functions = require('./');
  require('node:assert').ok(functions.numberRequest, 'the entry does not export numberRequest');
  console.log('functions/ loads alone and exports', Object.keys(functions).join(', '));
`;

const hashContent = (content) => createHash('sha256').update(content).digest('hex');

function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Source maps list every bundled module, so they reveal a fake whatever its name. */
function findDevContent(filePath, excludedImageHashes) {
  const content = readFileSync(filePath);
  if (filePath.endsWith('.map')) {
    return JSON.parse(content).sources.filter((source) =>
      /^\/?(dev|tests)\//.test(source.replace(ROOT_DIRECTORY, '')),
    );
  }
  if (excludedImageHashes.has(hashContent(content))) return ['a sample image or a scene layer'];
  return DEV_STRINGS.filter((text) => content.includes(text));
}

/** Lists the directories of CommonJS builds that are bundled beside their ES module builds. */
function findDuplicateBuilds(filePath) {
  if (!filePath.endsWith('.map')) return [];
  const sources = new Set(JSON.parse(readFileSync(filePath)).sources);
  const directories = [...sources]
    .filter((source) => source.includes('/cjs/') && sources.has(source.replace('/cjs/', '/esm/')))
    .map((source) => source.split('/cjs/')[0]);
  return [...new Set(directories)].map(
    (directory) => `two builds of ${directory}; see NON_INLINED_REQUIRES`,
  );
}

async function checkAppExport() {
  Object.assign(process.env, PLACEHOLDER_SETTINGS);
  const outputDirectory = path.join(CACHE_DIRECTORY, 'release-check');
  await exportProductionApp(outputDirectory);

  const filePaths = listFiles(outputDirectory);
  for (const platform of ['web', 'android', 'ios']) {
    if (!filePaths.some((filePath) => new RegExp(`/js/${platform}/.*\\.map$`).test(filePath))) {
      throw new ScriptError(`The export has no ${platform} bundle with a source map.`);
    }
  }
  const excludedImageHashes = new Set(
    EXCLUDED_IMAGE_DIRECTORIES.flatMap((directory) =>
      listFiles(path.join(ROOT_DIRECTORY, directory)),
    ).map((filePath) => hashContent(readFileSync(filePath))),
  );
  const findings = filePaths.flatMap((filePath) =>
    [...findDevContent(filePath, excludedImageHashes), ...findDuplicateBuilds(filePath)].map(
      (finding) => `${path.relative(outputDirectory, filePath)} contains ${finding}`,
    ),
  );
  if (findings.length > 0) throw new ScriptError(findings.join('\n'));
  console.log(`None of the ${filePaths.length} exported files contains development data.`);
}

/** A deployment uploads functions/ alone, so nothing may resolve through the workspace. */
async function checkFunctionsPackage() {
  const cwd = createTemporaryDirectory();
  cpSync(path.join(ROOT_DIRECTORY, 'functions'), cwd, {
    recursive: true,
    filter: (source) => path.basename(source) !== 'node_modules',
  });
  const projectId = PLACEHOLDER_SETTINGS.FIREBASE_PROJECT_ID;
  const env = { GCLOUD_PROJECT: projectId, FIREBASE_CONFIG: JSON.stringify({ projectId }) };
  for (const [command, ...args] of [
    ['npm', 'ci', '--omit=dev', '--no-audit', '--no-fund', '--prefer-offline'],
    [process.execPath, '--input-type=commonjs', '--eval', LOAD_FUNCTIONS_SCRIPT],
  ]) {
    const exitCode = await startProcess(command, args, { cwd, env }).exitCode;
    if (exitCode !== 0) {
      throw new ScriptError(`${command} exited with code ${exitCode} in a copy of functions/.`);
    }
  }
}

await runScript(async () => {
  await checkNativeProjects();
  await checkFunctionsPackage();
  await checkAppExport();
});
