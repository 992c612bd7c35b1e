const STORAGE_KEY = 'marmar.removedScript';

/**
 * Handles the failed load of a script that a later deployment removed and the device never cached,
 * by starting the deployed build. Each script causes at most one reload.
 */
export async function reloadOnRemovedScript({ target: { tagName, src } }) {
  if (tagName !== 'SCRIPT' || sessionStorage.getItem(STORAGE_KEY) === src) return;
  const response = await fetch(src, { method: 'HEAD' }).catch(() => null);
  // A static server answers an unknown path with the page.
  const isPage = response?.ok && response.headers.get('Content-Type')?.includes('html');
  if (response?.status !== 404 && !isPage) return;
  sessionStorage.setItem(STORAGE_KEY, src);
  await (await navigator.serviceWorker?.getRegistration())?.unregister();
  location.reload();
}
