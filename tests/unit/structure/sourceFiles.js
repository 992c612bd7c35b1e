/** The parsed source files of the client. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync } from '@babel/core';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

export function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName))
    .map((fileName) => path.join(directory, fileName));
}

export const readSource = (filePath) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

export function parseSource(filePath) {
  return parseSync(readSource(filePath), {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: ['jsx'] },
  });
}
