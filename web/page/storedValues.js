/** What the page script needs from the app's storage, which may be blocked or corrupt. */
function readEntry(name) {
  try {
    return JSON.parse(localStorage.getItem(`marmar.${name}`));
  } catch {
    return null;
  }
}

export const hasStoredCatalog = () => readEntry('catalog') !== null;
export const readPreferences = () => readEntry('preferences')?.value ?? {};
