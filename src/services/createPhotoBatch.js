/**
 * A bulk photo upload. Its state is `{ entries, progress }`, and an entry is `{ id, photo,
 * candidates, productId, imageKey?, error?, isAttached? }`. Only entries with a product upload.
 */
import { DomainError, MAX_PRODUCT_IMAGE_COUNT } from '@marmar/domain';

import { createPhotoMatcher } from '../utils/createPhotoMatcher';
import { createStore } from '../utils/createStore';
import { groupByKey } from '../utils/groupByKey';

const WORKER_COUNT = 3;

export const isUploadable = (entry) => entry.productId !== null && !entry.isAttached;

function groupByProduct(entries) {
  const sortedEntries = [...entries].sort(
    (first, second) => first.sortRank - second.sortRank || first.id - second.id,
  );
  return [...groupByKey(sortedEntries, (entry) => entry.productId).values()];
}

export function createPhotoBatch({ adminApi, mediaStore, photoLibrary }) {
  const store = createStore({ entries: [], progress: null });
  const getEntries = () => store.getState().entries;
  let lastEntryId = 0;
  let pendingGroups = [];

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

  /** A retry reuses the key of a photo that was uploaded but not attached. */
  async function uploadEntry(entry) {
    try {
      const imageKey =
        entry.imageKey ?? (await mediaStore.upload(await photoLibrary.preparePhoto(entry.photo)));
      updateEntries([entry], { imageKey });
      return [{ ...entry, imageKey }];
    } catch (error) {
      updateEntries([entry], { error });
      return [];
    } finally {
      const { progress } = store.getState();
      store.setState({ progress: { ...progress, doneCount: progress.doneCount + 1 } });
    }
  }

  /** Appends to the product as it is now: a colleague may have edited it during the uploads. */
  async function attachEntries(entries) {
    const product = await adminApi.fetchProduct(entries[0].productId);
    const allKeys = new Set([...product.imageKeys, ...entries.map((entry) => entry.imageKey)]);
    const imageKeys = [...allKeys].slice(0, MAX_PRODUCT_IMAGE_COUNT);
    await adminApi.updateProduct(product, { imageKeys });
    const error = new DomainError(
      'image-count',
      `product ${product.id} would have ${allKeys.size} images`,
    );
    for (const entry of entries) {
      updateEntries([entry], imageKeys.includes(entry.imageKey) ? { isAttached: true } : { error });
    }
  }

  async function uploadPendingGroups() {
    while (pendingGroups.length > 0) {
      const uploadedEntries = [];
      for (const entry of pendingGroups.shift())
        uploadedEntries.push(...(await uploadEntry(entry)));
      if (uploadedEntries.length === 0) continue;
      await attachEntries(uploadedEntries).catch((error) =>
        updateEntries(uploadedEntries, { error }),
      );
    }
  }

  async function startUpload() {
    if (store.getState().progress) return;
    const entries = getEntries().filter(isUploadable);
    updateEntries(entries, { error: null });
    pendingGroups = groupByProduct(entries);
    store.setState({ progress: { doneCount: 0, totalCount: entries.length } });
    await Promise.all(Array.from({ length: WORKER_COUNT }, uploadPendingGroups));
    store.setState({ progress: null });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    addPhotos,
    startUpload,
    /** Finishes the products in progress and starts no others. */
    stopUpload() {
      pendingGroups = [];
    },
    assignProduct: (entry, productId) => updateEntries([entry], { productId, error: null }),
    removeEntry: ({ id }) =>
      store.setState({ entries: getEntries().filter((entry) => entry.id !== id) }),
  };
}
