/** Checks that fail with one line naming the remedy. */
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import which from 'which';

import { ScriptError } from './processes.mjs';

const MIN_JAVA_VERSION = 17;

export function assertEmulatorPrerequisites() {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  const javaVersion = Number(/version "(?:1\.)?(\d+)/.exec(stderr ?? '')?.[1] ?? 0);
  if (javaVersion < MIN_JAVA_VERSION) {
    throw new ScriptError(
      `The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on PATH (found: ${javaVersion || 'none'}).`,
    );
  }
}

function isPortInUse(port, host) {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', (error) => resolve(error.code === 'EADDRINUSE'))
      .listen(port, host, () => server.close(() => resolve(false)));
  });
}

export async function assertPortFree(port, serviceName) {
  // macOS lets a wildcard listener and a loopback listener share a port, so both are tried.
  if ((await isPortInUse(port)) || (await isPortInUse(port, '127.0.0.1'))) {
    throw new ScriptError(
      `Port ${port} (${serviceName}) is in use. Stop the program that holds it, or shift all ports with MARMAR_PORT_OFFSET.`,
    );
  }
}
