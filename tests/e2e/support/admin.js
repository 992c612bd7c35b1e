/** Locators and steps of the administration screens. */
import { createPng } from '../../support/images.js';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const failNextUpload = (page) =>
  page.evaluate(() => globalThis.fakeMediaStore.failNextUpload());

export async function buildPngFile(name) {
  return { name, mimeType: 'image/png', buffer: await createPng() };
}

export async function pickFiles(page, buttonName, files) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooserPromise).setFiles(files);
}
