import { createImageUrl } from '@marmar/domain/webPaths';

import { readRendition } from '../media/readRendition.js';
import { createCatalogReader } from './createCatalogReader.js';
import { createWebHandler } from './createWebHandler.js';
import { readWebBuild } from './readWebBuild.js';

/** Serves functions/dist. The working directory of a deployed function is functions/. */
export function createDeployedHandler(dependencies, buildDirectory = 'dist') {
  const build = readWebBuild(buildDirectory);
  const { functionsBaseUrl } = build.settings;
  return createWebHandler({
    build,
    catalogReader: createCatalogReader(dependencies),
    backendOrigins: [functionsBaseUrl],
    getImageUrl: (imageKey) => createImageUrl(`${functionsBaseUrl}/getImage`, imageKey),
    readImage: (imageKey) => readRendition(dependencies.firestore, imageKey, 'zoom'),
  });
}
