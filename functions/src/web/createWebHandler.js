/** The Express handler of `serveWeb`: pages, the catalog, link preview photos and the build's files. */
import { DOCUMENT_ID_PATTERN } from '@marmar/domain/documentId';
import { runWithTimeout } from '@marmar/domain/runWithTimeout';
import { CATALOG_PATH, isHashedPath, isPagePath, LINK_IMAGE_PATH } from '@marmar/domain/webPaths';
import * as logger from 'firebase-functions/logger';
import sirv from 'sirv';

import { createBodySender } from './createBodySender.js';
import { createLinkImage } from './createLinkImage.js';
import { createSecurityHeaders } from './createSecurityHeaders.js';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const VIEW_TIMEOUT_MS = 5000;
const PRODUCT_PATH_PATTERN = /^\/product\/([^/]+)\/?$/;
const LINK_IMAGE_PATH_PATTERN = new RegExp(`^${LINK_IMAGE_PATH}/(.+)\\.jpg$`);

const sendError = (response, status) =>
  response.set('Cache-Control', 'no-store').sendStatus(status);

function setFileHeaders(response, pathname) {
  response.set('Cache-Control', isHashedPath(pathname) ? IMMUTABLE_CACHE_CONTROL : 'no-cache');
  // Apple's file has no extension.
  if (pathname.startsWith('/.well-known/')) response.type('json');
}

/**
 * `build` is a result of `readWebBuild`. `getImageUrl(imageKey)` must return the URL that the app
 * uses, so that a photo is downloaded once. `readImage(imageKey)` resolves to bytes or undefined.
 */
export function createWebHandler({ build, catalogReader, backendOrigins, getImageUrl, readImage }) {
  const { directory, shellHtml, settings, renderPage } = build;
  const securityHeaders = createSecurityHeaders(settings, backendOrigins);
  // No ETag: sirv derives it from a file's size and time, and a deployment resets the times.
  const sendFile = sirv(directory, { brotli: true, gzip: true, setHeaders: setFileHeaders });
  const sendersByCatalog = new WeakMap();

  async function readView(pathname) {
    if (pathname === '/') return { catalog: await catalogReader.readCatalog() };
    const [, productId] = pathname.match(PRODUCT_PATH_PATTERN) ?? [];
    if (!productId) return {};
    if (!DOCUMENT_ID_PATTERN.test(productId)) return { product: null };
    return { product: await catalogReader.readProduct(productId) };
  }

  async function sendPage(request, response) {
    const origin = settings.webOrigin ?? `${request.protocol}://${request.get('host')}`;
    let html = shellHtml;
    try {
      const view = await runWithTimeout(readView(request.path), VIEW_TIMEOUT_MS);
      html = renderPage({ shellHtml, origin, url: request.url, getImageUrl, ...view });
      if (view.product === null) response.status(404);
    } catch (error) {
      // The app starts without a first view, and reads Firestore itself.
      logger.error('first view failed', error);
    }
    await createBodySender('html', html)(request, response);
  }

  async function sendCatalog(request, response) {
    const catalog = await runWithTimeout(catalogReader.readCatalog());
    if (!sendersByCatalog.has(catalog))
      sendersByCatalog.set(catalog, createBodySender('json', JSON.stringify(catalog)));
    await sendersByCatalog.get(catalog)(request, response);
  }

  async function sendLinkImage(imageKey, response) {
    const imageBytes = DOCUMENT_ID_PATTERN.test(imageKey) && (await readImage(imageKey));
    if (!imageBytes) return sendError(response, 404);
    const jpegBytes = await createLinkImage(imageBytes);
    return response.set('Cache-Control', IMMUTABLE_CACHE_CONTROL).type('jpeg').send(jpegBytes);
  }

  function routeRequest(request, response) {
    if (!['GET', 'HEAD'].includes(request.method))
      return sendError(response.set('Allow', 'GET, HEAD'), 405);
    // There the function's name precedes every path, so the page could not load its files.
    if (settings.webOrigin && request.hostname.endsWith('.cloudfunctions.net'))
      return response.redirect(settings.webOrigin + request.url);
    if (isPagePath(request.path)) return sendPage(request, response);
    if (request.path === CATALOG_PATH) return sendCatalog(request, response);
    const [, imageKey] = request.path.match(LINK_IMAGE_PATH_PATTERN) ?? [];
    if (imageKey) return sendLinkImage(imageKey, response);
    // sirv throws on a reversed range, and no file of the build is read in parts.
    delete request.headers.range;
    return sendFile(request, response, () => sendError(response, 404));
  }

  return async function handleRequest(request, response) {
    try {
      await routeRequest(request, response.set(securityHeaders));
    } catch (error) {
      logger.error('web request failed', error);
      sendError(response, 503);
    }
  };
}
