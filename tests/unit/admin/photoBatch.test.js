import { DomainError } from '@marmar/domain';

import { createPhotoBatch } from '../../../src/services/createPhotoBatch.js';
import { flushPromises } from '../../support/flushPromises.js';

const NETWORK_ERROR = new DomainError('unreachable', 'connection lost');

/** The key of each uploaded photo is its file name. */
function createFixture(fileNames, imageKeys = []) {
  const product = { id: 'galala', nameAr: 'جلالة', imageKeys };
  const upload = jest.fn(async ({ fileName }) => fileName);
  const updateProduct = jest.fn(async (_, changes) => Object.assign(product, changes));
  const batch = createPhotoBatch({
    adminApi: { fetchProduct: async () => product, updateProduct },
    mediaStore: { upload },
    photoLibrary: { preparePhoto: async (photo) => photo },
  });
  batch.addPhotos(
    fileNames.map((fileName) => ({ fileName })),
    [product],
  );
  const readOutcomes = () =>
    batch.getState().entries.map((entry) => entry.error?.code ?? Boolean(entry.isAttached));
  return { batch, product, upload, updateProduct, readOutcomes };
}

test('appends in view and number order with one write, and skips a file until it is assigned', async () => {
  const { batch, product, updateProduct } = createFixture(
    ['IMG_1', 'galala-floor', 'galala-10', 'galala-2', 'galala-slab'],
    ['old'],
  );
  await batch.startUpload();
  expect(product.imageKeys).toEqual([
    'old',
    'galala-slab',
    'galala-2',
    'galala-10',
    'galala-floor',
  ]);
  expect(updateProduct).toHaveBeenCalledTimes(1);

  batch.assignProduct(batch.getState().entries[0], 'galala');
  await batch.startUpload();
  expect(product.imageKeys.slice(5)).toEqual(['IMG_1']);
});

test('retries only the step that failed', async () => {
  const { batch, upload, updateProduct, readOutcomes } = createFixture(['galala-1', 'galala-2']);
  upload.mockRejectedValueOnce(NETWORK_ERROR);
  updateProduct.mockRejectedValueOnce(NETWORK_ERROR);
  await batch.startUpload();
  expect(readOutcomes()).toEqual(['unreachable', 'unreachable']);
  await batch.startUpload();
  expect(readOutcomes()).toEqual([true, true]);
  expect(upload).toHaveBeenCalledTimes(3);
});

test('does not retry a file that is not an image', async () => {
  const { batch, upload, readOutcomes } = createFixture(['galala-1']);
  upload.mockRejectedValueOnce(new DomainError('image-invalid', 'file is not an image'));
  await batch.startUpload();
  await batch.startUpload();
  expect(readOutcomes()).toEqual(['image-invalid']);
  expect(upload).toHaveBeenCalledTimes(1);
});

test('a retried photo goes before the photos that follow it', async () => {
  const { batch, product, upload } = createFixture(['galala-1', 'galala-2'], ['old']);
  upload.mockRejectedValueOnce(NETWORK_ERROR);
  await batch.startUpload();
  expect(product.imageKeys).toEqual(['old', 'galala-2']);
  await batch.startUpload();
  expect(product.imageKeys).toEqual(['old', 'galala-1', 'galala-2']);
});

test('a stopped batch sends nothing more, and can be started again', async () => {
  const { batch, upload, readOutcomes } = createFixture(['galala-1', 'galala-2']);
  const stoppedUpload = batch.startUpload();
  batch.stopUpload();
  await stoppedUpload;
  expect(readOutcomes()).toEqual([false, false]);
  expect(upload).not.toHaveBeenCalled();
  await batch.startUpload();
  expect(readOutcomes()).toEqual([true, true]);
});

test('a photo that was cancelled goes before a later one that had finished', async () => {
  const { batch, product, upload } = createFixture(['galala-1', 'galala-2']);
  upload.mockReturnValueOnce(new Promise(() => {}));
  const stoppedUpload = batch.startUpload();
  await flushPromises();
  batch.stopUpload();
  await stoppedUpload;
  expect(product.imageKeys).toEqual(['galala-2']);
  await batch.startUpload();
  expect(product.imageKeys).toEqual(['galala-1', 'galala-2']);
});

test('adds no image twice and reports those past the limit', async () => {
  const { batch, product, readOutcomes } = createFixture(
    ['galala-1', 'galala-2', 'galala-3'],
    [...'abcdefgh', 'galala-1'],
  );
  await batch.startUpload();
  expect(product.imageKeys.slice(8)).toEqual(['galala-1', 'galala-2']);
  expect(readOutcomes()).toEqual([true, true, 'image-count']);
});
