import { fireEvent, screen, within } from 'expo-router/testing-library';

import { CART_LINES, createCartStorage } from './support/cartStorage';
import { advanceTime, pressControl, typeText } from './support/interactions';
import { renderApp } from './support/renderApp';

const [LINE] = CART_LINES;
const QUANTITY_LABEL = `كمية ${LINE.productName}`;

const renderCart = (lines) => renderApp('/cart', { storage: createCartStorage(lines) });
const getCheckoutButton = () => screen.getByRole('button', { name: 'إتمام الطلب' });
const listQuantities = (scope = screen) =>
  scope.getAllByLabelText(/^كمية /).map(({ props }) => props.value);

test('an invalid typed quantity shows its error, blocks Checkout and survives a restart', async () => {
  const { storage } = renderCart([LINE]);
  await typeText(QUANTITY_LABEL, '2000');
  await typeText(QUANTITY_LABEL, '20000');
  await advanceTime();
  screen.unmount();
  renderApp('/cart', { storage });
  expect(await screen.findByLabelText(QUANTITY_LABEL)).toHaveDisplayValue('20000');
  expect(screen.getByText(/لا تزيد على 10,000/)).toBeOnTheScreen();
  expect(getCheckoutButton()).toBeDisabled();

  await typeText(QUANTITY_LABEL, '١٢٫٥');
  expect(screen.getByText(/12\.5 m²/)).toBeOnTheScreen();
  expect(getCheckoutButton()).toBeEnabled();
});

test('a duplicate stays a line of its own through an Undo of another line', async () => {
  renderCart(CART_LINES.slice(0, 2));
  await pressControl(`خيارات ${LINE.productName}`);
  await pressControl('تكرار البند');
  await pressControl(`حذف ${CART_LINES[1].productName}`);
  await pressControl('تراجع');
  expect(listQuantities()).toEqual(['20', '20', '20']);
});

test("another size keeps the stone and purpose, and joins the purpose's group", async () => {
  const sill = { ...LINE, purpose: 'sill', unit: 'piece', quantity: 9, lengthCm: 120, widthCm: 25 };
  renderCart([sill, CART_LINES[1]]);
  await pressControl(/^خيارات جلسة شباك/);
  await pressControl('إضافة مقاس آخر');
  await typeText('الكمية', '4');
  await typeText(/^الطول/, '90');
  await pressControl('أضف إلى السلة');
  expect(listQuantities(within(screen.getByLabelText('جلسة شباك')))).toEqual(['9', '4']);
});

test('a new project starts empty, and the first keeps its lines until it is deleted', async () => {
  renderCart(CART_LINES);
  await pressControl(`حذف ${LINE.productName}`);
  await pressControl('مشروع جديد');
  await typeText('اسم المشروع', 'فيلا');
  await pressControl('إنشاء المشروع');
  expect(screen.getByText('سلة عرض السعر فارغة')).toBeOnTheScreen();
  expect(screen.queryByLabelText('تراجع')).toBeNull();

  await pressControl('المشروع الحالي: فيلا');
  await pressControl('تغيير اسم مشروع بلا اسم');
  await typeText('اسم المشروع', 'برج');
  await pressControl('حفظ');
  await pressControl('برج، بندان');
  await pressControl('إتمام الطلب');
  expect(await screen.findByLabelText('اسم المشروع')).toHaveDisplayValue('برج');

  await pressControl('رجوع');
  await pressControl('المشروع الحالي: برج');
  fireEvent.press(await screen.findByLabelText('حذف برج'));
  await pressControl('حذف المشروع');
  expect(screen.queryAllByLabelText(/^كمية |برج/)).toEqual([]);
});
