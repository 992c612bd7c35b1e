import * as Clipboard from 'expo-clipboard';

/** Opens the browser's share sheet, or copies `text` in a browser that has none. */
export async function shareText(text) {
  if (!navigator.share) return { isCopied: await Clipboard.setStringAsync(text) };
  try {
    await navigator.share({ text });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
  return { isCopied: false };
}
