import { clickButton } from './locators.js';

/** Presses the PDF button, and resolves to the state of the document when it calls `print()`. */
export async function printOffer(page, consoleMonitor) {
  // Playwright also injects its init scripts into the print frame, whose sandbox blocks them.
  consoleMonitor.allowMessage(/Blocked script execution in 'about:srcdoc'/);
  await page.evaluate(() => {
    const recordPrint = ({ target: { contentWindow, contentDocument } }) => {
      if (!contentWindow) return;
      contentWindow.print = () => {
        window.printJob = {
          title: document.title,
          text: contentDocument.body.textContent,
          fontStatuses: [...contentDocument.fonts].map((font) => font.status),
          loadedImageCount: [...contentDocument.images].filter((image) => image.naturalWidth)
            .length,
        };
      };
    };
    document.addEventListener('load', recordPrint, true);
  });
  await clickButton(page, 'ملف PDF');
  return (await page.waitForFunction(() => window.printJob)).jsonValue();
}
