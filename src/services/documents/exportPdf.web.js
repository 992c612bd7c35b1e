/** Opens the browser's print dialog, which can save a PDF, on a document in a hidden frame. */
import { addFontFaces } from './addFontFaces';

function loadFrame(html) {
  const frame = document.createElement('iframe');
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export async function exportPdf({ html, baseName }) {
  const frame = await loadFrame(await addFontFaces(html, (fontAsset) => fontAsset.uri));
  const pageTitle = document.title;
  const listeners = new AbortController();

  function removeFrame() {
    listeners.abort();
    frame.remove();
    if (document.title === baseName) document.title = pageTitle;
  }

  try {
    await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));
    // Browsers name the PDF after the title of the top document.
    document.title = baseName;
    frame.contentWindow.print();
  } finally {
    // A mobile browser returns from print() with its dialog still open, and needs the frame until
    // the user is back on the page.
    for (const eventName of ['pointerover', 'pointerdown', 'keydown']) {
      document.addEventListener(eventName, removeFrame, {
        capture: true,
        signal: listeners.signal,
      });
    }
  }
}
