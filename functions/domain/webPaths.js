/** The URLs that the app, its page, its service worker and the functions share. */
export const CATALOG_PATH = '/catalog.json';
export const SERVICE_WORKER_PATH = '/service-worker.js';
export const ICON_PATH = '/icons';
export const LINK_IMAGE_PATH = '/link-images';
export const LINK_IMAGE_SIZE = { width: 800, height: 420 };

const FILE_DIRECTORIES = ['/.well-known', '/.server', ICON_PATH, LINK_IMAGE_PATH];

/** True for a file whose name holds a hash of its content. */
export const isHashedPath = (pathname) => /^\/(_expo|assets)\//.test(pathname);

/** True for a route of the app. A missing file gets a 404, never the page. */
export const isPagePath = (pathname) =>
  !isHashedPath(pathname) &&
  !/^\/[^/]+\.\w+$/.test(pathname) &&
  !FILE_DIRECTORIES.some((directory) => pathname.startsWith(`${directory}/`));

export const getIconPath = (size) => `${ICON_PATH}/icon-${size}.png`;

export const createImageUrl = (imageEndpoint, imageKey, rendition = 'thumbnail') =>
  `${imageEndpoint}?key=${encodeURIComponent(imageKey)}&rendition=${rendition}`;
