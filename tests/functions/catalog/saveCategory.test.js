import { saveCategory } from '../../../functions/src/catalog/saveCategory.js';
import { createIsolatedBackend } from '../../support/backend.js';

let backend;
let admin;

async function callSaveCategory(categoryId, changes, otherArguments) {
  const stored = await backend.readDocument(`categories/${categoryId}`);
  return backend.callHandler(saveCategory, admin, {
    categoryId,
    expectedRevision: stored?.revision ?? 0,
    category: { nameAr: categoryId, active: true, ...stored, ...changes },
    ...otherArguments,
  });
}

async function readActiveOrder() {
  const { docs } = await backend.firestore.collection('categories').orderBy('sortOrder').get();
  return docs
    .filter((snapshot) => snapshot.get('active'))
    .map(({ id }) => id)
    .join('');
}

beforeEach(async () => {
  backend = createIsolatedBackend();
  admin = await backend.createUser({ role: 'admin' });
  for (const categoryId of 'cba') await callSaveCategory(categoryId);
});
afterEach(() => backend.close());

test('appends new categories, and moves one to any index', async () => {
  expect(await readActiveOrder()).toBe('cba');
  for (const [categoryId, sortIndex, expectedOrder] of [
    ['a', 0, 'acb'],
    ['a', 1, 'cab'],
    ['c', 99, 'abc'],
  ]) {
    await callSaveCategory(categoryId, {}, { sortIndex });
    expect(await readActiveOrder()).toBe(expectedOrder);
  }
});

test('stamps a displaced category with the new revision, so that devices fetch it', async () => {
  const { revision } = await callSaveCategory('a', {}, { sortIndex: 1 });
  expect((await backend.readDocument('categories/b')).revision).toBe(revision);
  expect((await backend.readDocument('categories/c')).revision).toBeLessThan(revision);
});

test('keeps the position of a renamed category and appends a restored one', async () => {
  await callSaveCategory('b', { nameAr: 'رخام مصري' });
  await callSaveCategory('c', { active: false });
  expect(await readActiveOrder()).toBe('ba');
  await callSaveCategory('c', { active: true });
  expect(await readActiveOrder()).toBe('bac');
});

test('refuses to archive a category that has active products, with their count', async () => {
  for (const active of [true, true, false])
    await backend.createProduct({ categoryId: 'a', active });
  await expect(callSaveCategory('a', { active: false })).rejects.toMatchObject({
    details: { code: 'category-not-empty', productCount: 2 },
  });
});

test('accepts a repeated create, and refuses a stale edit and a taken name', async () => {
  expect(await callSaveCategory('c', {}, { expectedRevision: 0 })).toEqual({ revision: 1 });
  await expect(
    callSaveCategory('c', { nameAr: 'x' }, { expectedRevision: 0 }),
  ).rejects.toMatchObject({ details: { code: 'stale-revision' } });
  await expect(callSaveCategory('d', { nameAr: ' a ' })).rejects.toMatchObject({
    details: { code: 'category-name-taken' },
  });
  expect(await backend.readDocument('counters/catalog')).toEqual({
    revision: 3,
    revisionIds: Array(3).fill(expect.any(String)),
  });
});
