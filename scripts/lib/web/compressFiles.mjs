import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const ENCODERS_BY_EXTENSION = {
  br: promisify(brotliCompress),
  gz: (content) => promisify(gzip)(content, { level: 9 }),
};

/** Writes a Brotli and a gzip copy beside each file. */
export function compressFiles(filePaths) {
  return Promise.all(
    filePaths.flatMap((filePath) =>
      Object.entries(ENCODERS_BY_EXTENSION).map(async ([extension, encodeContent]) =>
        writeFile(`${filePath}.${extension}`, await encodeContent(await readFile(filePath))),
      ),
    ),
  );
}
