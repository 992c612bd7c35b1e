import { listSourceFiles, parseSource, readSource } from './sourceFiles.js';
import { isSourceFile, splitChunks, traceImports } from './webChunks.js';

const DEFERRED_COMPONENTS_PATH = 'src/components/deferredComponents.js';
const START_SCREEN_PATHS = ['src/screens/home', 'src/screens/catalog'].flatMap(listSourceFiles);

// Prefixes of package names and file paths.
const PREFIXES_BY_CHUNK = {
  start: ['src/screens/home/', 'src/screens/catalog/'],
  deferred: [
    '@gorhom/',
    'big.js',
    'libphonenumber-js',
    'mustache',
    'papaparse',
    'react-hook-form',
    'react-native-gesture-handler',
    'react-native-reanimated',
    'react-native-svg',
    'src/components/admin/',
    'src/screens/admin/',
    'src/utils/catalogSheet/',
    'src/utils/quantityTable/',
    'zod',
  ],
  createBackend: ['firebase', 'src/services/backend/'],
  spreadsheets: ['@e965/xlsx', 'fflate'],
  startSentry: ['@sentry/'],
};

const listExportedNames = (filePath) =>
  parseSource(filePath).program.body.flatMap(({ specifiers }) =>
    specifiers.map((specifier) => specifier.exported.name),
  );

const findMatches = (filePaths, pattern) =>
  filePaths.flatMap((filePath) => readSource(filePath).match(pattern) ?? []);

describe.each(['index.js', 'dev/index.js'])('the web export of %s', (entryPath) => {
  const chunks = splitChunks(entryPath);

  test('has only the known chunks', () => {
    expect(new Set(chunks.keys())).toEqual(new Set(Object.keys(PREFIXES_BY_CHUNK)));
  });

  test.each(Object.entries(PREFIXES_BY_CHUNK))(
    'has the modules of the chunk %s in no other',
    (chunkName, prefixes) => {
      for (const prefix of prefixes) {
        const listImportChains = (name) =>
          [...chunks.get(name)].flatMap(([moduleName, importChain]) =>
            moduleName.startsWith(prefix) ? `${name}: ${importChain}` : [],
          );
        const otherNames = [...chunks.keys()].filter((name) => name !== chunkName);
        expect(otherNames.flatMap(listImportChains)).toEqual([]);
        expect(listImportChains(chunkName)).toContainEqual(expect.stringContaining(prefix));
      }
    },
  );
});

test('the start screens and their sheets use no back-end service', () => {
  const importChains = traceImports([...START_SCREEN_PATHS, DEFERRED_COMPONENTS_PATH]);
  const violations = [...importChains]
    // The providers wait for each service.
    .filter(([moduleName]) => isSourceFile(moduleName) && !moduleName.startsWith('src/context/'))
    .filter(([filePath]) =>
      /\wApi\b[^;]*useServices\(\)|useServices\(\)\.\w+Api\b/.test(readSource(filePath)),
    )
    .map(([, importChain]) => importChain);
  expect(violations).toEqual([]);
});

test('the routes name exactly the deferred screens', () => {
  const routedNames = findMatches(listSourceFiles('app'), /(?<=createDeferredRoute\(')\w+/g);
  const exportedNames = listExportedNames('src/screens/index.js');
  expect(new Set(routedNames)).toEqual(
    new Set(exportedNames.filter((name) => /(Screen|Layout)$/.test(name))),
  );
});

test('each DeferredModal names a deferred component', () => {
  const componentNames = findMatches(listSourceFiles('src'), /(?<=componentName=")\w+/g);
  expect(componentNames).toContain('AddToQuoteSheet');
  expect(listExportedNames(DEFERRED_COMPONENTS_PATH)).toEqual(
    expect.arrayContaining(componentNames),
  );
});
