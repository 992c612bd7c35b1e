import path from 'node:path';

import { parseSource } from './sourceFiles.js';

function listStaticImports(...entryPaths) {
  const filePaths = new Set(entryPaths);
  const packageNames = new Set();
  for (const filePath of filePaths) {
    for (const { source } of parseSource(filePath).program.body.filter(({ source }) => source)) {
      if (!source.value.startsWith('.')) packageNames.add(source.value);
      else if (source.value.endsWith('.js'))
        filePaths.add(path.posix.join(path.posix.dirname(filePath), source.value));
    }
  }
  return { filePaths, packageNames };
}

test('the functions entry imports neither sharp nor the preview renderer statically', () => {
  const { filePaths, packageNames } = listStaticImports('functions/index.js');
  expect(filePaths).toContain('functions/src/media/previews/ensureRoomPreviews.js');
  expect(filePaths).not.toContain('functions/src/media/previews/renderPreviews.js');
  expect(packageNames).not.toContain('sharp');
});

test('an instance of serveWeb imports no callable, schema or image library', () => {
  const { filePaths, packageNames } = listStaticImports(
    'functions/public.js',
    'functions/src/web/createDeployedHandler.js',
  );
  expect(filePaths).toContain('functions/src/web/createWebHandler.js');
  expect(filePaths).not.toContain('functions/src/callable.js');
  for (const name of ['@marmar/domain', 'sharp', 'zod']) expect(packageNames).not.toContain(name);
});
