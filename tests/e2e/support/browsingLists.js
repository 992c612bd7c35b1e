import { buildStoredEntry } from '../../support/buildStoredEntry.js';

/** Makes `productIds` the favorites and the compare selection, on each later page load. */
export async function seedBrowsingLists(page, productIds) {
  await page.addInitScript(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    ['favorites', 'compareSelection'].map((name) => buildStoredEntry(name, productIds)),
  );
}
