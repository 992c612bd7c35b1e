import path from 'node:path';

import { parseSource } from './sourceFiles.js';

test('the functions entry imports neither sharp nor the preview renderer statically', () => {
  const filePaths = new Set(['functions/index.js']);
  const packageNames = new Set();
  for (const filePath of filePaths) {
    for (const { source } of parseSource(filePath).program.body.filter(({ source }) => source)) {
      if (!source.value.startsWith('.')) packageNames.add(source.value);
      else if (source.value.endsWith('.js'))
        filePaths.add(path.posix.join(path.posix.dirname(filePath), source.value));
    }
  }
  expect(filePaths).toContain('functions/src/media/previews/ensureRoomPreviews.js');
  expect(filePaths).not.toContain('functions/src/media/previews/renderPreviews.js');
  expect(packageNames).not.toContain('sharp');
});
