import { RENDITION_EDGES } from '@marmar/domain';
import { getPreviewKey, ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';
import sharp from 'sharp';

import { ensureRoomPreviews } from '../../../functions/src/media/previews/ensureRoomPreviews.js';
import * as references from '../../../functions/src/media/readImageReferences.js';
import { removeUnusedImages } from '../../../functions/src/media/removeUnusedImages.js';
import { reuseImages, storeImages } from '../../../functions/src/media/storeImages.js';
import { uploadImage } from '../../../functions/src/media/uploadImage.js';
import { setUpWorkflow } from '../requests/setUpWorkflow.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const workflow = setUpWorkflow();
const { backend, users } = workflow;
const { firestore } = backend;

function storeKeys(...imageKeys) {
  const bytes = Buffer.from('image');
  const renditions = Object.keys(RENDITION_EDGES).map((rendition) => ({ rendition, bytes }));
  return storeImages(
    backend,
    imageKeys.map((imageKey) => ({ imageKey, renditions })),
  );
}

/** Runs the handler on each of `dayIndexes`, and returns the keys that remain. */
async function sweepOnDays(...dayIndexes) {
  for (const dayIndex of dayIndexes)
    await removeUnusedImages({ firestore, getNow: () => new Date(dayIndex * DAY_MS) });
  // It also lists a deleted document that has a rendition left.
  return (await firestore.collection('images').listDocuments()).map(({ id }) => id).sort();
}

const listPreviewKeys = (stone) => ROOM_SCENES.map((scene) => getPreviewKey(stone, scene)).sort();
const setLogo = (name, logoImageKey) => firestore.doc(`settings/${name}`).set({ logoImageKey });

beforeEach(() => firestore.recursiveDelete(firestore.collection('images')));
afterEach(() => jest.restoreAllMocks());

test('deletes an image and its renditions 30 days after finding it unused', async () => {
  await storeKeys('unsaved');
  expect(await sweepOnDays(0, 29)).toEqual(['unsaved']);
  expect(await sweepOnDays(30)).toEqual([]);
});

test('keeps what an archived product, a category, a logo or a marked photo refers to', async () => {
  const stone = { textureImageKey: 'texture', type: 'marble' };
  await backend.createProduct({ ...stone, imageKeys: ['main', 'texture'], active: false });
  await backend.createCategory({ imageKey: 'category' });
  await setLogo('company', 'logo');
  await setLogo('companyAtUpgrade', 'upgrade-logo');
  const expectedKeys = ['main', 'texture', 'category', 'logo', 'upgrade-logo'].concat(
    listPreviewKeys(stone),
  );
  await storeKeys(...expectedKeys, 'unused', ...listPreviewKeys({ ...stone, type: 'granite' }));
  expect(await sweepOnDays(0, 30)).toEqual(expectedKeys.sort());
});

test('keeps the images of sent and withdrawn offers, and reads the requests once', async () => {
  const request = await workflow.createRequest();
  async function replaceImages(suffix) {
    await setLogo('company', `logo-${suffix}`);
    await backend.updateProduct(workflow.product.id, { imageKeys: [`stone-${suffix}`] });
    await storeKeys(`logo-${suffix}`, `stone-${suffix}`);
  }
  for (const version of [1, 2]) {
    await replaceImages(version);
    await workflow.changeStatus(request, 'contacted');
    await workflow.changeStatus(request, 'offer_sent');
  }
  await replaceImages('never-offered');
  await replaceImages(3);
  const readSpy = jest.spyOn(references, 'readOfferImageKeys');
  expect(await sweepOnDays(0, 30, 60, 90)).toEqual(
    ['logo', 'stone'].flatMap((name) => [1, 2, 3].map((suffix) => `${name}-${suffix}`)),
  );
  expect(readSpy).toHaveBeenCalledTimes(1);
});

test('restarts the period for an image that is used again', async () => {
  await storeKeys('reused');
  await sweepOnDays(0);
  await setLogo('company', 'reused');
  await sweepOnDays(7);
  await setLogo('company', 'other');
  expect(await sweepOnDays(35)).toEqual(['reused']);
});

test('keeps a marked photo and its previews when an open form uploads it again', async () => {
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  const base64 = (await sharp({ create }).png().toBuffer()).toString('base64');
  const uploadPhoto = () => backend.callHandler(uploadImage, users.staff, { base64 });
  const stone = { textureImageKey: (await uploadPhoto()).imageKey, type: 'marble' };
  await storeKeys(...listPreviewKeys(stone));
  await sweepOnDays(0);
  await uploadPhoto();
  await ensureRoomPreviews(backend, stone);
  expect(await sweepOnDays(30)).toEqual([stone.textureImageKey, ...listPreviewKeys(stone)]);
});

test('keeps an image that is uploaded again during the run', async () => {
  await storeKeys('concurrent', 'unused');
  jest.spyOn(references, 'readOfferImageKeys').mockImplementation(async () => {
    await reuseImages(backend, ['concurrent']);
    return new Set();
  });
  expect(await sweepOnDays(0, 30)).toEqual(['concurrent']);
});
