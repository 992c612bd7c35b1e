/** Locators and steps of the administration screens. */
import { createPng } from '../../support/images.js';
import { getButton } from './locators.js';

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
