import { statSync } from 'node:fs';
import path from 'node:path';

import { listSourceFiles, parseSource, readSource, ROOT_DIRECTORY } from './sourceFiles.js';

const DEFERRED_LIBRARY_PATTERN =
  /^(firebase|zod|@sentry|@gorhom|react-hook-form|libphonenumber|papaparse|@exodus|@e965|react-native-(reanimated|gesture-handler))/;
const WEB_SUFFIXES = ['', '.web.js', '.web.jsx', '.js', '.jsx', '/index.js'];

function resolveImport(importerPath, specifier) {
  const basePath = specifier.startsWith('.')
    ? path.join(path.dirname(importerPath), specifier)
    : specifier.replace('@marmar', 'functions');
  return WEB_SUFFIXES.map((suffix) => basePath + suffix).find((candidate) =>
    statSync(path.join(ROOT_DIRECTORY, candidate), { throwIfNoEntry: false })?.isFile(),
  );
}

test('the web start path imports no deferred library', () => {
  const importChains = new Map(
    ['index.js', ...listSourceFiles('app')].map((filePath) => [filePath, filePath]),
  );
  const violations = [];
  for (const [filePath, importChain] of importChains) {
    for (const specifier of parseSource(filePath).program.body.flatMap(
      (statement) => statement.source?.value ?? [],
    )) {
      if (DEFERRED_LIBRARY_PATTERN.test(specifier))
        violations.push(`${importChain} > ${specifier}`);
      const importedPath = resolveImport(filePath, specifier);
      if (/\.jsx?$/.test(importedPath) && !importChains.has(importedPath))
        importChains.set(importedPath, `${importChain} > ${importedPath}`);
    }
  }
  expect([...importChains.keys()]).toContain(path.join('src/screens/home/HomeScreen.jsx'));
  expect(violations).toEqual([]);
});

test('the routes name exactly the deferred screens', () => {
  const routeSource = listSourceFiles('app').map(readSource).join('\n');
  const routedNames = [...routeSource.matchAll(/createDeferredRoute\('(\w+)'\)/g)].map(
    ([, name]) => name,
  );
  const exportedNames = parseSource('src/screens/index.js').program.body.flatMap(({ specifiers }) =>
    specifiers.map((specifier) => specifier.exported.name),
  );
  expect(new Set(routedNames)).toEqual(
    new Set(exportedNames.filter((name) => /(Screen|Layout)$/.test(name))),
  );
});
