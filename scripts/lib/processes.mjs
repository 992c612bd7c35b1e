/** Child processes and cleanup for the scripts. */
import { spawn, spawnSync } from 'node:child_process';
import { closeSync, mkdirSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

const POLL_INTERVAL_MS = 250;
const LOG_TAIL_LINE_COUNT = 40;
const cleanupCallbacks = [];

/** An expected failure, which is printed without a stack trace. */
export class ScriptError extends Error {}

export function printError(error) {
  console.error(error instanceof ScriptError ? error.message : error);
}

/** `callback` runs when the script ends for any reason, the last registered first. */
export function registerCleanup(callback) {
  cleanupCallbacks.push(callback);
}

/** Creates a directory that is removed when the script ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'marmar-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs `main`, then the cleanup callbacks, and exits with the code that `main` returns. */
export async function runScript(main) {
  const signalExitCode = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
  const exitCode = await Promise.race([main(), signalExitCode]).catch((error) => {
    printError(error);
    return 1;
  });
  while (cleanupCallbacks.length > 0) await cleanupCallbacks.pop()();
  process.exit(exitCode ?? 0);
}

/**
 * Starts a process that is stopped when the script ends. Its output goes to `logPath`, or to the
 * terminal without one. `exitCode` is a promise.
 */
export function startProcess(command, args, { env, logPath, ...spawnOptions } = {}) {
  if (logPath) mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = logPath && openSync(logPath, 'w');
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none', ...env },
    stdio: logPath ? ['ignore', logDescriptor, logDescriptor] : 'inherit',
    ...spawnOptions,
  });
  if (logPath) closeSync(logDescriptor);
  const exitCode = new Promise((resolve) => {
    child.once('exit', (code) => resolve(code ?? 1));
    child.once('error', (error) => {
      console.error(error.message);
      resolve(1);
    });
  });
  const stop = () => {
    child.kill('SIGINT');
    return exitCode;
  };
  registerCleanup(stop);
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  return { pid: child.pid, exitCode, stop, isRunning };
}

/** When `parent`, a result of `startProcess`, exits, kills its child that matches `commandPattern`. */
export async function killChildOnExit(parent, commandPattern) {
  let childPid;
  parent.exitCode.then(() => {
    try {
      if (childPid) process.kill(childPid, 'SIGKILL');
    } catch (error) {
      if (error.code !== 'ESRCH') throw error;
    }
  });
  while (!childPid && parent.isRunning()) {
    childPid = Number(spawnSync('pgrep', ['-P', parent.pid, '-f', commandPattern]).stdout);
    await delay(POLL_INTERVAL_MS);
  }
}

export function getPackageBinaryPath(name) {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

/** Returns a ScriptError that ends with the last lines of `logPath`. */
export function createLogError(message, logPath) {
  const logLines = readFileSync(logPath, 'utf8').trimEnd().split('\n');
  const logTail = logLines.slice(-LOG_TAIL_LINE_COUNT).join('\n');
  return new ScriptError(
    `${message} End of ${path.relative(ROOT_DIRECTORY, logPath)}:\n${logTail}`,
  );
}

/** Polls `isSatisfied` and resolves to whether it returned true within `timeoutMs`. */
export async function waitUntil(isSatisfied, timeoutMs) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    if (await isSatisfied()) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}
