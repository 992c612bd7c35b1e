/** Splits the import graph into chunks by the rules of Expo's web export. A package is one leaf. */
import { statSync } from 'node:fs';
import path from 'node:path';

import { listSourceFiles, parseSource, readSource, ROOT_DIRECTORY } from './sourceFiles.js';

const WEB_SUFFIXES = ['', '.web.js', '.web.jsx', '.js', '.jsx', '/index.js'];
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;
const DYNAMIC_IMPORT_PATTERN = /\bimport\('([^']+)'\)/g;

const importsByFilePath = new Map();

export const isSourceFile = (moduleName) => /\/.*\.jsx?$|^index\.js$/.test(moduleName);

/** Returns the path of a project file, or the name of a package. */
function resolveImport(importerPath, specifier) {
  const basePath = specifier.startsWith('.')
    ? path.join(path.dirname(importerPath), specifier)
    : specifier.replace('@marmar', 'functions');
  const filePath = WEB_SUFFIXES.map((suffix) => basePath + suffix).find((candidate) =>
    statSync(path.join(ROOT_DIRECTORY, candidate), { throwIfNoEntry: false })?.isFile(),
  );
  return filePath ?? PACKAGE_NAME_PATTERN.exec(specifier)[0];
}

function listStaticImports(filePath) {
  if (!importsByFilePath.has(filePath)) {
    const imports = parseSource(filePath).program.body.flatMap(({ source }) =>
      source ? resolveImport(filePath, source.value) : [],
    );
    importsByFilePath.set(filePath, imports);
  }
  return importsByFilePath.get(filePath);
}

/** Maps each module that `rootPaths` import statically to its import chain. */
export function traceImports(rootPaths) {
  const importChains = new Map(rootPaths.map((filePath) => [filePath, filePath]));
  for (const [moduleName, importChain] of importChains) {
    for (const importedName of isSourceFile(moduleName) ? listStaticImports(moduleName) : []) {
      if (!importChains.has(importedName))
        importChains.set(importedName, `${importChain} > ${importedName}`);
    }
  }
  return importChains;
}

/**
 * Maps `start`, and the base name of each `import()` target, to the import chains of its modules.
 * A module of two chunks belongs to `start`.
 */
export function splitChunks(entryPath) {
  const startChunk = traceImports([entryPath, ...listSourceFiles('app')]);
  const chunks = new Map([['start', startChunk]]);
  for (const chunk of chunks.values()) {
    for (const filePath of [...chunk.keys()].filter(isSourceFile)) {
      for (const [, specifier] of readSource(filePath).matchAll(DYNAMIC_IMPORT_PATTERN))
        chunks.set(path.basename(specifier), traceImports([resolveImport(filePath, specifier)]));
    }
  }
  const [, ...asyncChunks] = chunks.values();
  for (const chunk of asyncChunks) {
    for (const moduleName of chunk.keys()) {
      const importChains = asyncChunks.flatMap((otherChunk) => otherChunk.get(moduleName) ?? []);
      if (importChains.length > 1 && !startChunk.has(moduleName))
        startChunk.set(moduleName, importChains.join(' and '));
      if (startChunk.has(moduleName)) chunk.delete(moduleName);
    }
  }
  return chunks;
}
