import path from 'node:path';

import { build } from 'esbuild';

import { ROOT_DIRECTORY } from '../processes.mjs';

/** Resolves to one minified script for `entryPath`, a file of web/. `options` are esbuild's. */
export async function bundleScript(entryPath, options) {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'web', entryPath)],
    bundle: true,
    minify: true,
    write: false,
    charset: 'utf8',
    jsx: 'automatic',
    target: 'es2020',
    ...options,
  });
  return outputFiles[0].text;
}
