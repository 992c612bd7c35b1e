import { getPreviewKey, ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';
import sharp from 'sharp';

import { importProducts } from '../../../functions/src/catalog/importProducts.js';
import { saveProduct } from '../../../functions/src/catalog/saveProduct.js';
import { createRoomPreviews } from '../../../functions/src/media/previews/createRoomPreviews.js';
import { runPreviewJob } from '../../../functions/src/media/previews/previewJobs.js';
import { uploadImage } from '../../../functions/src/media/uploadImage.js';
import { createIsolatedBackend } from '../../support/backend.js';
import { createPng } from '../../support/images.js';

const STORED_WIDTHS = ROOM_SCENES.flatMap(() => [560, 1200]);
const backend = createIsolatedBackend();
let staff;
let textureImageKey;

const readProduct = ({ id }) => backend.readDocument(`products/${id}`);
const buildEdit = (product, changes) => ({
  productId: product.id,
  expectedRevision: product.revision,
  product: { ...product, ...changes },
});

async function createMarble(fields) {
  const product = await backend.createProduct({
    categoryId: 'stones',
    type: 'marble',
    imageKeys: ['room', textureImageKey],
    ...fields,
  });
  return { ...product, ...(await readProduct(product)) };
}

async function readPreviewWidths(type) {
  const widths = [];
  for (const scene of ROOM_SCENES) {
    const previewKey = getPreviewKey({ textureImageKey, type }, scene);
    const { docs } = await backend.firestore.collection(`images/${previewKey}/renditions`).get();
    for (const snapshot of docs) widths.push((await sharp(snapshot.get('bytes')).metadata()).width);
  }
  return widths;
}

beforeAll(async () => {
  staff = await backend.createUser({ role: 'staff' });
  await backend.createCategory({ id: 'stones' });
});
beforeEach(async () => {
  const base64 = (await createPng()).toString('base64');
  textureImageKey = (await backend.callHandler(uploadImage, staff, { base64 })).imageKey;
});
afterAll(() => backend.close());

describe('createRoomPreviews', () => {
  test('stores every scene for the given type only, and a repeated call writes nothing', async () => {
    const stone = { textureImageKey, type: 'marble' };
    const reference = backend.firestore.doc(`images/${getPreviewKey(stone, 'stairs')}`);
    await backend.callHandler(createRoomPreviews, staff, stone);
    expect(await readPreviewWidths('marble')).toEqual(STORED_WIDTHS);
    expect(await readPreviewWidths('granite')).toEqual([]);

    const { updateTime } = await reference.get();
    await backend.callHandler(createRoomPreviews, staff, stone);
    expect((await reference.get()).updateTime).toEqual(updateTime);
  });

  test('refuses an image that is not stored', async () => {
    await expect(
      backend.callHandler(createRoomPreviews, staff, { textureImageKey: 'room', type: 'marble' }),
    ).rejects.toMatchObject({ details: { code: 'texture-missing' } });
  });
});

describe('saveProduct', () => {
  test('has stored the previews when it stores a mark', async () => {
    const product = await createMarble();
    await backend.callHandler(saveProduct, staff, buildEdit(product, { textureImageKey }));
    expect(await readProduct(product)).toMatchObject({ textureImageKey });
    expect(await readPreviewWidths('marble')).toEqual(STORED_WIDTHS);
  });

  test('clears the mark of a removed photo', async () => {
    const product = await createMarble({ textureImageKey });
    await backend.callHandler(saveProduct, staff, buildEdit(product, { imageKeys: ['room'] }));
    expect(await readProduct(product)).not.toHaveProperty('textureImageKey');
  });
});

describe('importProducts', () => {
  const listJobs = async () => (await backend.firestore.collection('previewJobs').get()).docs;

  async function importChanges(changes) {
    const product = await createMarble({ textureImageKey });
    const edit = buildEdit(product, {
      imageKeys: undefined,
      textureImageKey: undefined,
      ...changes,
    });
    await backend.callHandler(importProducts, staff, { products: [edit] });
    return readProduct(product);
  }

  test('keeps the mark, and queues no job while the type stays', async () => {
    expect(await importChanges({ nameAr: 'جلالة فاتح' })).toMatchObject({
      nameAr: 'جلالة فاتح',
      textureImageKey,
    });
    expect(await listJobs()).toEqual([]);
  });

  test('queues the previews of a changed type, and the job tolerates redelivery', async () => {
    expect(await importChanges({ type: 'granite' })).toMatchObject({ textureImageKey });
    const [job] = await listJobs();
    await runPreviewJob(job, backend);
    await runPreviewJob(job, backend);
    expect(await readPreviewWidths('granite')).toEqual(STORED_WIDTHS);
    expect(await listJobs()).toEqual([]);
  });
});
