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
  // The first attempt may only repeat the result of a preload that failed earlier.
  for (let delayMs = 0; ; delayMs = RETRY_DELAY_MS) {
    if (await waitForLoad(appendElement('script', { src }))) return;
    await waitForDelay(delayMs);
  }
}

function loadRemainingResources(firstView) {
  for (const image of firstView.querySelectorAll('img[data-src]')) image.src = image.dataset.src;
  const { prefetch } = firstView.dataset;
  if (prefetch) appendElement('link', { rel: 'prefetch', href: prefetch });
}

/**
 * Orders the downloads of a slow connection: the stone's photo, the app's scripts, `preloadCatalog`
 * while those start, and then the other images and the script of the view's main action.
 */
export async function loadAppResources(firstView, preloadCatalog) {
  // The style sheet hides an image without a source, which would otherwise show a broken icon.
  firstView.addEventListener('error', ({ target }) => target.removeAttribute('src'), true);
  const photo = firstView.querySelector('img[src]');
  if (photo && !photo.complete)
    await Promise.race([waitForLoad(photo), waitForDelay(PHOTO_TIMEOUT_MS)]);

  const resources = [...firstView.querySelector('template').content.children];
  const downloads = resources.map(({ src, href = src }) =>
    waitForLoad(appendElement('link', { rel: 'preload', as: 'script', href })),
  );
  Promise.all(downloads)
    .then(preloadCatalog)
    .then(() => loadRemainingResources(firstView));
  for (const { src } of resources) if (src) await runScript(src);
}
