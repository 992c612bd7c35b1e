/* global BUILD -- defined by finishWebExport */
/**
 * Starts the app from the device. A new worker activates at once, so the next start runs its build.
 * Earlier builds stay cached for as long as a tab that may run them is open.
 */
import { isHashedPath, isPagePath } from '@marmar/domain/webPaths';

const { buildId, customerPaths, staffPaths } = BUILD;
const CACHE_PREFIX = 'marmar-';
const CACHE_NAME = CACHE_PREFIX + buildId;
// Every server answers an unknown route with the page, and this one has no first view.
const SHELL_PATH = '/app-shell';
// Marks a device on which staff have signed in.
const STAFF_MARKER_PATH = '/staff-device';

async function fetchFile(path) {
  const response = await fetch(path);
  const isPage = Boolean(response.headers.get('Content-Type')?.includes('html'));
  if (!response.ok || isPage !== isPagePath(path))
    throw new Error(`${path} is missing from the server (HTTP status ${response.status})`);
  return response;
}

/** Downloads one file at a time, which leaves the connection to the open page. */
async function cacheFiles(paths) {
  const cache = await caches.open(CACHE_NAME);
  for (const path of paths) {
    if (await cache.match(path)) continue;
    const unchangedFile = isHashedPath(path) && (await caches.match(path));
    await cache.put(path, unchangedFile || (await fetchFile(path)));
  }
}

async function cacheStaffFiles() {
  await (await caches.open(CACHE_NAME)).put(STAFF_MARKER_PATH, new Response());
  await cacheFiles(staffPaths);
}

async function cacheBuild() {
  await cacheFiles([SHELL_PATH, ...customerPaths]);
  if (await caches.match(STAFF_MARKER_PATH)) await cacheStaffFiles();
  await self.skipWaiting();
}

/** `caches.keys()` is in creation order, so the cache of a worker that is installing stays. */
async function deleteEarlierBuilds(startingClientId) {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.some(({ id }) => id !== startingClientId)) return;
  const names = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX));
  await Promise.all(names.slice(0, names.indexOf(CACHE_NAME)).map((name) => caches.delete(name)));
}

const readCacheFirst = async (request, path, cacheName) =>
  (await caches.match(path, { cacheName })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(cacheBuild()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => {
  if (event.data === 'cache-staff-files') event.waitUntil(cacheStaffFiles());
});
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate' && isPagePath(pathname)) {
    event.respondWith(readCacheFirst(request, SHELL_PATH, CACHE_NAME));
    event.waitUntil(deleteEarlierBuilds(event.resultingClientId));
  } else if (isHashedPath(pathname) && request.destination !== 'image') {
    event.respondWith(readCacheFirst(request, pathname));
  }
});
