const PHOTO_TIMEOUT_MS = 1500;
const RETRY_DELAY_MS = 3000;

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Resolves to whether `element` loaded. */
const waitForLoad = (element) =>
  new Promise((resolve) => {
    element.addEventListener('load', () => resolve(true));
    element.addEventListener('error', () => resolve(false));
  });

const appendElement = (tagName, properties) =>
  document.head.appendChild(Object.assign(document.createElement(tagName), properties));

/** A first view has no error state, so a failed download is repeated. */
async function runScript(src) {
  while (!(await waitForLoad(appendElement('script', { src })))) await waitForDelay(RETRY_DELAY_MS);
}

/**
 * Orders the downloads of a slow connection: the stone's photo, then the app's scripts and whatever
 * `onAppDownload` starts, then the other images.
 */
export async function loadAppResources(firstView, onAppDownload) {
  const photo = firstView.querySelector('img[src]');
  if (photo && !photo.complete)
    await Promise.race([waitForLoad(photo), waitForDelay(PHOTO_TIMEOUT_MS)]);

  const resources = [...firstView.querySelector('template').content.children];
  const downloads = resources.map(({ src, href = src }) =>
    waitForLoad(appendElement('link', { rel: 'preload', as: 'script', href })),
  );
  onAppDownload();
  Promise.all(downloads).then(() => {
    for (const image of firstView.querySelectorAll('img[data-src]')) image.src = image.dataset.src;
  });
  for (const { src } of resources) if (src) await runScript(src);
}
