/**
 * A bulk photo upload. Its state is `{ entries, progress }`, and an entry is `{ id, photo,
 * candidates, productId, error?, isAttached? }`. Only entries with a product upload.
 */
import { DomainError, MAX_PRODUCT_IMAGE_COUNT } from '@marmar/domain';

import { createPhotoMatcher } from '../utils/createPhotoMatcher';
import { createStore } from '../utils/createStore';
import { groupByKey } from '../utils/groupByKey';
import { createPhotoQueue } from './createPhotoQueue';

const UPLOAD_CONCURRENCY = 3;

/** True when `error` concerns the file itself, so that a retry would fail again. */
export const isFileRefused = (error) => /^image-(?!count)/.test(error?.code);

export const isUploadable = ({ productId, isAttached, error }) =>
  productId !== null && !isAttached && !isFileRefused(error);

function groupByProduct(entries) {
  const sortedEntries = [...entries].sort(
    (first, second) => first.sortRank - second.sortRank || first.id - second.id,
  );
  return [...groupByKey(sortedEntries, (entry) => entry.productId).values()];
}

export function createPhotoBatch({ adminApi, mediaStore, photoLibrary }) {
  const store = createStore({ entries: [], progress: null });
  const queue = createPhotoQueue({ mediaStore, photoLibrary }, UPLOAD_CONCURRENCY);
  const getEntries = () => store.getState().entries;
  // The queue forgets a cancelled photo, which must keep its position when it is started again.
  const startedPhotos = new Set();
  let lastEntryId = 0;

  function updateEntries(targets, changes) {
    const ids = new Set(targets.map(({ id }) => id));
    store.setState({
      entries: getEntries().map((entry) => (ids.has(entry.id) ? { ...entry, ...changes } : entry)),
    });
  }

  function addPhotos(photos, products) {
    const matchFileName = createPhotoMatcher(products);
    const addedEntries = photos.map((photo) => {
      const { candidates, sortRank } = matchFileName(photo.fileName ?? '');
      const productId = candidates.length === 1 ? candidates[0].id : null;
      lastEntryId += 1;
      return { id: lastEntryId, photo, candidates, sortRank, productId };
    });
    store.setState({ entries: [...getEntries(), ...addedEntries] });
  }

  /** Adds to the product as it is now: a colleague may have edited it during the uploads. */
  async function attachEntries(entries) {
    const product = await adminApi.fetchProduct(entries[0].productId);
    let { imageKeys } = product;
    const excessEntries = [];
    for (const entry of entries) {
      const extendedKeys = queue.insertResult(imageKeys, entry.photo, [...startedPhotos]);
      if (extendedKeys.length > MAX_PRODUCT_IMAGE_COUNT) excessEntries.push(entry);
      else imageKeys = extendedKeys;
    }
    await adminApi.updateProduct(product, { imageKeys });
    const error = new DomainError('image-count', `product ${product.id} has no free image slot`);
    updateEntries(entries, { isAttached: true });
    updateEntries(excessEntries, { isAttached: false, error });
  }

  /** A retry reuses the key of a photo that was uploaded but not attached. */
  async function startUpload() {
    if (store.getState().progress) return;
    const groups = groupByProduct(getEntries().filter(isUploadable));
    groups.flat().forEach(({ photo }) => startedPhotos.add(photo));
    const uploads = new Map(groups.flat().map((entry) => [entry, queue.enqueueFile(entry.photo)]));
    const setDoneCount = (doneCount) =>
      store.setState({ progress: { doneCount, totalCount: uploads.size } });
    setDoneCount(0);
    updateEntries(groups.flat(), { error: null });
    for (const group of groups) {
      const uploadedEntries = [];
      for (const entry of group) {
        const { result, error } = await uploads.get(entry);
        if (result) uploadedEntries.push(entry);
        if (error) updateEntries([entry], { error });
        if (result || error) setDoneCount(store.getState().progress.doneCount + 1);
      }
      if (uploadedEntries.length === 0) continue;
      await attachEntries(uploadedEntries).catch((error) =>
        updateEntries(uploadedEntries, { error }),
      );
    }
    store.setState({ progress: null });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    addPhotos,
    startUpload,
    /** Photos that are already uploaded are still attached. */
    stopUpload: queue.cancelUploads,
    assignProduct: (entry, productId) => updateEntries([entry], { productId, error: null }),
    removeEntry: ({ id }) =>
      store.setState({ entries: getEntries().filter((entry) => entry.id !== id) }),
  };
}
