/** Local web servers. Each listens until the script ends, and its function resolves to its URL. */
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { createImageUrl } from '@marmar/domain/webPaths';
import express from 'express';
import sharp from 'sharp';
import sirv from 'sirv';

import { EMULATOR_HOST, getEmulatorPort, getFunctionUrl } from '../../dev/emulatorSettings.js';
import {
  encodeRendition,
  MAX_RENDITION_BYTE_COUNTS,
} from '../../functions/src/media/createRenditions.js';
import { readRendition } from '../../functions/src/media/readRendition.js';
import { createCatalogReader } from '../../functions/src/web/createCatalogReader.js';
import { createWebHandler } from '../../functions/src/web/createWebHandler.js';
import { readWebBuild } from '../../functions/src/web/readWebBuild.js';

async function startServer(handleRequest, { host = EMULATOR_HOST, port = 0 } = {}) {
  const server = createServer(handleRequest);
  await once(server.listen(port, EMULATOR_HOST), 'listening');
  return `http://${host}:${server.address().port}`;
}

/** The dev entry bundles the sample photos, as `<imageKey>.<hash>.webp`. */
const indexSamplePaths = (directory) =>
  new Map(
    readdirSync(directory, { recursive: true })
      .filter((filePath) => filePath.endsWith('.webp'))
      .map((filePath) => [path.basename(filePath).split('.')[0], `/${filePath}`]),
  );

/** Middleware that sends a large sample photo as the thumbnail that its upload would produce. */
function createThumbnailSender(directory, samplePaths) {
  const largePaths = [...samplePaths.values()].filter(
    (urlPath) => statSync(path.join(directory, urlPath)).size > MAX_RENDITION_BYTE_COUNTS.thumbnail,
  );
  const thumbnailsByPath = {};
  return async function sendThumbnail({ path: urlPath, query }, response, next) {
    if (query.rendition === 'zoom' || !largePaths.includes(urlPath)) return next();
    thumbnailsByPath[urlPath] ??= encodeRendition(
      sharp(path.join(directory, urlPath)),
      'thumbnail',
    );
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    return response.type('webp').send(await thumbnailsByPath[urlPath]);
  };
}

/** Serves an export of the dev entry through the handler of `serveWeb`, over the emulators. */
export function serveWebApp(directory, backend, { host = EMULATOR_HOST, port } = {}) {
  const samplePaths = indexSamplePaths(directory);
  // The dev entry reaches the emulators by the host name of its page.
  const imageEndpoint = getFunctionUrl('getImage').replace(EMULATOR_HOST, host);
  const handleRequest = createWebHandler({
    build: readWebBuild(directory),
    // A test opens a page right after it writes a product.
    catalogReader: createCatalogReader(backend, 0),
    backendOrigins: [EMULATOR_HOST, 'localhost'].flatMap((hostName) =>
      ['auth', 'firestore', 'functions'].map(
        (name) => `http://${hostName}:${getEmulatorPort(name)}`,
      ),
    ),
    getImageUrl: (imageKey) => samplePaths.get(imageKey) ?? createImageUrl(imageEndpoint, imageKey),
    readImage: async (imageKey) =>
      samplePaths.has(imageKey)
        ? readFileSync(path.join(directory, samplePaths.get(imageKey)))
        : readRendition(backend.firestore, imageKey, 'zoom'),
  });
  const sendThumbnail = createThumbnailSender(directory, samplePaths);
  return startServer(express().use(sendThumbnail, handleRequest), { host, port });
}

/** Serves any web export as a static server does: with no first view and no catalog response. */
export function serveStaticFiles(directory) {
  const options = { single: true, maxAge: 3600, immutable: true, brotli: true, gzip: true };
  return startServer(sirv(directory, options));
}
