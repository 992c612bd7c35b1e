/* eslint no-empty-pattern: ['warn', { allowObjectPatternsAsParameters: true }]
   -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { expect, test as baseTest } from '@playwright/test';

import { EMULATOR_PROJECT_ID, getEmulatorAddress } from '../../../dev/emulatorSettings.js';
import { seedDatabase } from '../../../dev/seed/index.js';
import { connectToAppBackend } from '../../support/backend.js';
import { buildRequestLine } from '../../support/factories.js';
import { createConsoleMonitor } from './consoleMonitor.js';

const METRO_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;
const SAMPLE_LINE = buildRequestLine({ id: 'galala', nameAr: 'جلالة' });

/** Runs in the page, so that a locator finds only the app's own controls. */
function removeFirstView() {
  document.addEventListener('DOMContentLoaded', () => {
    window.hostPage?.dismissFirstView?.();
    document.getElementById('first-view')?.remove();
  });
}

async function prepareContext(context, consoleMonitor, hasFirstView = false) {
  if (!hasFirstView) await context.addInitScript(removeFirstView);
  consoleMonitor.watchContext(context);
  // The sockets never reach Metro, so saving a file does not reload a page under test.
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  // Otherwise other tests' requests would toast on a staff page. A push test overrides this.
  await context.addInitScript(() => {
    globalThis.fakePushOptions ??= { permissionAnswer: 'denied' };
  });
  return context;
}

async function clearEmulators() {
  const projectPath = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
  for (const url of [
    `http://${getEmulatorAddress('auth')}/${projectPath}/accounts`,
    `http://${getEmulatorAddress('firestore')}/${projectPath}/databases/(default)/documents`,
  ]) {
    expect((await fetch(url, { method: 'DELETE' })).status).toBe(200);
  }
}

export const test = baseTest.extend({
  backend: [
    async ({}, provide) => {
      const backend = connectToAppBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  async consoleMonitor({}, provide) {
    const consoleMonitor = createConsoleMonitor();
    await provide(consoleMonitor);
    expect(consoleMonitor.getUnexpectedMessages(), 'browser console').toEqual([]);
  },

  hasFirstView: [false, { option: true }],

  async context({ context, consoleMonitor, hasFirstView }, provide) {
    await provide(await prepareContext(context, consoleMonitor, hasFirstView));
  },

  /** `openContext(options)` resolves to the page of a new browser context, as on a second device. */
  async openContext({ browser, consoleMonitor }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await prepareContext(await browser.newContext(options), consoleMonitor);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Removes all documents and accounts before the test, and restores the seed after it. */
  async emptyDatabase({ backend }, provide, testInfo) {
    expect(testInfo.project.name, 'emptyDatabase needs a *.exclusive.spec.js file').toBe(
      'exclusive',
    );
    await clearEmulators();
    await provide(backend);
    await clearEmulators();
    await seedDatabase(backend);
  },

  createUser: ({ backend }, provide) => provide(backend.createUser),
  createProduct: ({ backend }, provide) => provide(backend.createProduct),
  // The default line is a sample stone, so that a request does not change the shared catalog.
  createRequest: ({ backend }, provide) =>
    provide((fields) => backend.createRequest({ items: [SAMPLE_LINE], ...fields })),
});
