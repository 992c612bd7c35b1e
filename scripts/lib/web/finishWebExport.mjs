/** Adds to Expo's web export what `serveWeb`, installation and an offline start need. */
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SERVICE_WORKER_PATH } from '@marmar/domain/webPaths';

import { RENDERER_PATH, SETTINGS_PATH } from '../../../functions/src/web/readWebBuild.js';
import { createWellKnownFiles } from '../appLinks.cjs';
import { addCompileHint } from './addCompileHint.cjs';
import { bundleScript } from './bundleScript.mjs';
import { compressFiles } from './compressFiles.mjs';
import { writeInstallFiles } from './writeInstallFiles.mjs';

const STAFF_SCRIPT_PATTERN = /\/spreadsheet[^/]*$/i;
// The Functions runtime answers /favicon.ico with a 404 before any function runs.
const FAVICON_TAG_PATTERN = /<link rel="(shortcut )?icon"[^>]*>/;

/** Returns the URL paths of the web scripts, and of the fonts that they or the page refer to. */
function listAppFiles(directory, html) {
  const urlPaths = readdirSync(directory, { recursive: true }).map(
    (filePath) => `/${filePath.replaceAll(path.sep, '/')}`,
  );
  const scriptPaths = urlPaths.filter((urlPath) => /\/js\/web\/.*\.js$/.test(urlPath));
  const sources = [
    html,
    ...scriptPaths.map((urlPath) => readFileSync(path.join(directory, urlPath))),
  ];
  const fontPaths = urlPaths.filter(
    (urlPath) => /\.(ttf|woff2)$/.test(urlPath) && sources.some((text) => text.includes(urlPath)),
  );
  return { scriptPaths, fontPaths };
}

function bundleServiceWorker(appPaths) {
  const staffPaths = appPaths.filter((urlPath) => STAFF_SCRIPT_PATTERN.test(urlPath));
  const customerPaths = appPaths.filter((urlPath) => !staffPaths.includes(urlPath));
  const build = { buildId: Date.now(), customerPaths, staffPaths };
  return bundleScript('serviceWorker.js', { define: { BUILD: JSON.stringify(build) } });
}

/** `config` is the public app config of the Expo project in `projectDirectory`. */
export async function finishWebExport(directory, config, projectDirectory) {
  function writeBuildFile(filePath, content) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), content);
  }

  const html = readFileSync(path.join(directory, 'index.html'), 'utf8');
  const { scriptPaths, fontPaths } = listAppFiles(directory, html);
  const appPaths = [...scriptPaths, ...fontPaths];
  for (const urlPath of scriptPaths)
    if (html.includes(urlPath)) addCompileHint(path.join(directory, urlPath));
  const installTags = await writeInstallFiles(directory, config, projectDirectory);
  const pageScript = await bundleScript('page/index.js');
  writeBuildFile(
    'index.html',
    html
      .replace(FAVICON_TAG_PATTERN, installTags)
      .replace('<div id="root"></div>', (rootTag) => `${rootTag}<script>${pageScript}</script>`),
  );
  writeBuildFile(SERVICE_WORKER_PATH, await bundleServiceWorker(appPaths));
  for (const [fileName, content] of Object.entries(createWellKnownFiles(config))) {
    writeBuildFile(`.well-known/${fileName}`, JSON.stringify(content));
  }

  const { functionsBaseUrl, sentryDsn, webBaseUrl } = config.extra;
  const settings = {
    functionsBaseUrl,
    pageScriptHash: createHash('sha256').update(pageScript).digest('base64'),
    sentryOrigin: sentryDsn && new URL(sentryDsn).origin,
    webOrigin: webBaseUrl && new URL(webBaseUrl).origin,
  };
  writeBuildFile(SETTINGS_PATH, JSON.stringify(settings));
  const define = {
    FONT_PATHS: JSON.stringify(fontPaths),
    DEFERRED_SCRIPT_PATH: JSON.stringify(scriptPaths.find((name) => name.includes('/deferred-'))),
    'process.env.NODE_ENV': '"production"',
  };
  writeBuildFile(
    RENDERER_PATH,
    await bundleScript('render/renderPage.jsx', { platform: 'node', define }),
  );

  await compressFiles(
    appPaths
      .filter((urlPath) => !urlPath.endsWith('.woff2'))
      .map((urlPath) => path.join(directory, urlPath)),
  );
}
