/** The deployed handler over a finished export whose scripts are a line each, in place of the app. */
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { createDeployedHandler } from '../../functions/src/web/createDeployedHandler.js';

const FINISH_SCRIPT = `
  import appJson from './app.json' with { type: 'json' };
  import { finishWebExport } from './scripts/lib/web/finishWebExport.mjs';
  await finishWebExport(process.argv[1], { ...appJson.expo, extra: JSON.parse(process.argv[2]) }, '.');
`;

export const getScriptPath = (name, version) => `/_expo/static/js/web/${name}-${version}.js`;

/** Each script stores `version` in `window.<name>Version`. */
async function writeBuild(directory, version, extra) {
  for (const name of ['index', 'deferred', 'spreadsheets']) {
    const filePath = path.join(directory, getScriptPath(name, version));
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, `window.${name}Version = ${version};`);
  }
  writeFileSync(
    path.join(directory, 'index.html'),
    `<!doctype html><html><head><link rel="icon" href="/favicon.ico"></head><body><div id="root"></div><script src="${getScriptPath('index', version)}" defer></script></body></html>`,
  );
  const extraJson = JSON.stringify({ functionsBaseUrl: 'https://functions.test', ...extra });
  const args = ['--input-type=module', '--eval', FINISH_SCRIPT, directory, extraJson];
  await promisify(execFile)(process.execPath, args);
}

/** `deployBuild(version, extra)` replaces the build; `extra` adds to the app config's. */
export async function startWebServer(dependencies) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'marmar-'));
  let handleRequest;
  const server = express()
    .use((request, response) => handleRequest(request, response))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async deployBuild(version, extra) {
      const directory = path.join(rootDirectory, String(version));
      await writeBuild(directory, version, extra);
      handleRequest = createDeployedHandler(dependencies, directory);
    },
    close() {
      server.close().closeAllConnections();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
