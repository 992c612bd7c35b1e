import { onRequest } from 'firebase-functions/v2/https';

/** The functions that a visitor waits for. Each imports its code on its first request. */
export function createPublicFunctions(dependencies) {
  let handlerPromise = null;
  return {
    getImage: onRequest({ cors: true }, async (request, response) => {
      const { getImage } = await import('../media/getImage.js');
      await getImage(request, response, dependencies);
    }),
    // An instance holds the catalog, and decodes photos for link previews.
    serveWeb: onRequest({ memory: '512MiB' }, async (request, response) => {
      handlerPromise ??= import('./createDeployedHandler.js').then(({ createDeployedHandler }) =>
        createDeployedHandler(dependencies),
      );
      const handleRequest = await handlerPromise;
      await handleRequest(request, response);
    }),
  };
}
