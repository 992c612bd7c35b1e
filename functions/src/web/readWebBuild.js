import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** The files of a web build that only the handler reads. A dot directory is never served. */
export const SETTINGS_PATH = '.server/settings.json';
export const RENDERER_PATH = '.server/renderPage.cjs';

/** Returns `{ directory, shellHtml, settings, renderPage }` of a finished web export. */
export function readWebBuild(directory) {
  const shellPath = path.resolve(directory, 'index.html');
  const requireFile = createRequire(shellPath);
  return {
    directory,
    shellHtml: readFileSync(shellPath, 'utf8'),
    settings: requireFile(`./${SETTINGS_PATH}`),
    renderPage: requireFile(`./${RENDERER_PATH}`).renderPage,
  };
}
