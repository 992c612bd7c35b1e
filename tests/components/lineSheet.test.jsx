import { screen } from 'expo-router/testing-library';

import { createMemoryStorage } from '../support/createMemoryStorage';
import { CART_LINES, createCartStorage } from './support/cartStorage';
import { advanceTime, doubleTapControls, pressControl, typeText } from './support/interactions';
import { renderApp } from './support/renderApp';

async function readStoredValue(storage, name) {
  await advanceTime();
  return JSON.parse(await storage.getItem(`marmar.${name}`)).value;
}

const readCartLines = async (storage) =>
  (await readStoredValue(storage, 'quoteCart')).lists[0].lines;

test('rooms typed before a restart are resumed from the cart, and stay editable with their skirting', async () => {
  const { storage } = renderApp('/product/galala');
  await pressControl('أضف إلى طلب السعر');
  await pressControl('أرضية', 'radio');
  await pressControl('احسب المساحة');
  await typeText('طول الغرفة 1', '٥');
  await advanceTime();
  screen.unmount();

  renderApp('/cart', { storage });
  await pressControl('أكمل البند');
  await typeText('عرض الغرفة 1', '4');
  await pressControl('أضف وزرة بمحيط الغرف', 'checkbox');
  await pressControl('اعتمد المساحة');
  await pressControl('أضف إلى السلة');
  expect(await readCartLines(storage)).toMatchObject([
    { purpose: 'floor', quantity: 22 },
    { purpose: 'skirting', quantity: 17.1 },
  ]);

  await pressControl('تعديل أرضية · جلالة');
  await pressControl('عدّل الغرف');
  await typeText('طول الغرفة 1', '6');
  await pressControl('اعتمد المساحة');
  await pressControl('حفظ التعديل');
  expect(await readCartLines(storage)).toMatchObject([{ quantity: 26.4 }, { quantity: 19.1 }]);
  expect(await readStoredValue(storage, 'lineDrafts')).toEqual([]);
});

test("a double tap on the calculator's button does not save the line", async () => {
  renderApp('/product/galala');
  await pressControl('أضف إلى طلب السعر');
  await pressControl('احسب المساحة');
  await typeText('طول الغرفة 1', '5');
  await typeText('عرض الغرفة 1', '4');
  await advanceTime(1000);
  await doubleTapControls('اعتمد المساحة', 'أضف إلى السلة');
  await advanceTime(1000);
  expect(screen.getByLabelText('الكمية')).toHaveDisplayValue('22');
});

test('one press on Product Detail adds a sample', async () => {
  const { storage } = renderApp('/product/galala');
  await pressControl('اطلب عينة');
  expect(await readCartLines(storage)).toMatchObject([
    { productId: 'galala', purpose: 'sample', unit: 'piece', quantity: 1 },
  ]);
  expect(screen.queryByRole('button', { name: 'اطلب عينة' })).toBeNull();
});

test('Compare adds one line, with the other stones as its alternatives', async () => {
  const selection = { version: 1, value: ['new-halayeb', 'galala', 'silvia'] };
  const storage = createMemoryStorage(
    new Map([['marmar.compareSelection', JSON.stringify(selection)]]),
  );
  renderApp('/compare', { storage });
  await pressControl('سعّر كمية واحدة بكل الخامات');
  await typeText('الكمية', '40');
  await pressControl('أضف إلى السلة');
  expect(await readCartLines(storage)).toMatchObject([
    {
      productId: 'new-halayeb',
      quantity: 40,
      thicknessMm: 20,
      alternativeProductIds: ['galala', 'silvia'],
    },
  ]);
});

test('a cart line is offered only the alternatives that come in its thickness', async () => {
  const storage = createCartStorage([{ ...CART_LINES[0], thicknessMm: 40 }]);
  renderApp('/cart', { storage });
  await pressControl(/^خيارات/);
  await pressControl('سعّر خامة بديلة');
  await screen.findByRole('button', { name: 'صني فاتح' });
  expect(screen.queryByRole('button', { name: 'سيلفيا' })).toBeNull();
  await pressControl('صني فاتح');
  expect(await screen.findByText('بديل مطلوب: صني فاتح')).toBeOnTheScreen();
});
