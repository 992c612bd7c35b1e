/** Runs the Expo CLI on the production project ('.') or the dev project ('dev'). */
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPortOffset } from '../../dev/emulatorSettings.js';
import {
  CACHE_DIRECTORY,
  createLogError,
  getPackageBinaryPath,
  ROOT_DIRECTORY,
  ScriptError,
  startProcess,
} from './processes.mjs';
import { finishWebExport } from './web/finishWebExport.mjs';

const EXPO_PATH = getPackageBinaryPath('expo');

// Defaults that stop Expo's account and version requests, its telemetry and its DevTools download.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Settings for a production export that is inspected and never deployed. */
export const PLACEHOLDER_SETTINGS = {
  FIREBASE_API_KEY: 'placeholder-key',
  FIREBASE_AUTH_DOMAIN: 'placeholder.invalid',
  FIREBASE_PROJECT_ID: 'placeholder-project',
  FIREBASE_APP_ID: '1:0:web:0',
};

export const getAppPort = () => 8081 + getPortOffset();

function readAppConfig(cwd, env) {
  const args = ['config', '--json', '--type=public'];
  const { status, stdout, stderr } = spawnSync(EXPO_PATH, args, { cwd, env, encoding: 'utf8' });
  // The CLI prints the message and then repeats it with a stack trace.
  if (status !== 0) throw new ScriptError(stderr.trim().split('\nError: ')[0]);
  return JSON.parse(stdout);
}

/**
 * A web bundle inlines the app config, but the key of Metro's cache in TMPDIR leaves it out, so a
 * changed setting would keep its old value. Each config therefore gets its own TMPDIR.
 */
function createCacheDirectory(config) {
  const hash = createHash('sha256')
    .update(ROOT_DIRECTORY)
    .update(JSON.stringify(config))
    .digest('hex');
  const cacheDirectory = path.join(tmpdir(), `marmar-metro-${hash.slice(0, 12)}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return cacheDirectory;
}

/** Returns the result of `startProcess`, with the project's public app `config`. */
export function startExpo(command, project, args, options) {
  const cwd = path.join(ROOT_DIRECTORY, project);
  if (project === 'dev') {
    // Expo reads public/ only inside the project, and an export would write through a symlink.
    cpSync(path.join(ROOT_DIRECTORY, 'public'), path.join(cwd, 'public'), { recursive: true });
  }
  const env = {
    ...EXPO_ENVIRONMENT,
    ...process.env,
    NODE_ENV: command === 'export' ? 'production' : 'development',
  };
  const config = readAppConfig(cwd, env);
  const expo = startProcess(EXPO_PATH, [command, ...args], {
    ...options,
    cwd,
    env: { ...env, TMPDIR: createCacheDirectory(config) },
  });
  return { ...expo, config };
}

/** Exports the production app, or another `project`. `platform` is web, android, ios or all. */
export async function exportProductionApp(
  outputDirectory,
  extraArgs = [],
  platform = 'all',
  project = '.',
) {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const expo = startExpo('export', project, [
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    // Hermes then leaves debug information out of the bytecode, as in a Gradle release build.
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ...extraArgs,
  ]);
  const exitCode = await expo.exitCode;
  if (exitCode !== 0) throw new ScriptError(`expo export exited with code ${exitCode}.`);
  if (project === '.' && ['web', 'all'].includes(platform))
    await finishWebExport(outputDirectory, expo.config, ROOT_DIRECTORY);
}

/** Exports the dev entry for web in production mode, and returns the output directory. */
export async function exportDevWebApp() {
  const outputDirectory = path.join(ROOT_DIRECTORY, `dev/dist/web-${getPortOffset()}`);
  const logPath = path.join(CACHE_DIRECTORY, `export-${getPortOffset()}.log`);
  const args = ['--platform=web', `--output-dir=${outputDirectory}`];
  const expo = startExpo('export', 'dev', args, { logPath });
  if ((await expo.exitCode) !== 0) throw createLogError('The web export failed.', logPath);
  await finishWebExport(outputDirectory, expo.config, path.join(ROOT_DIRECTORY, 'dev'));
  return outputDirectory;
}
