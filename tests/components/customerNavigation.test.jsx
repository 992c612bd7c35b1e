import { fireEventAsync } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { CART_LINES, createCartStorage } from './support/cartStorage';
import { typeText } from './support/interactions';
import { renderApp } from './support/renderApp';

const REMOVE_LABELS = CART_LINES.map(({ productName }) => `حذف ${productName}`);

function renderCart() {
  renderApp('/cart', { storage: createCartStorage() });
}

async function pressLabel(label, pressCount = 1) {
  const control = await screen.findByLabelText(label);
  for (let index = 0; index < pressCount; index += 1) await fireEventAsync.press(control);
}

test('a double tap opens Checkout once', async () => {
  renderCart();
  await pressLabel('إتمام الطلب', 2);
  await pressLabel('رجوع');
  expect(screen).toHavePathname('/cart');
});

test('a double tap on Back closes one screen', async () => {
  renderApp('/profile');
  await pressLabel('سياسة الخصوصية');
  await pressLabel('تواصل معنا');
  // On a phone the button still takes taps during the closing transition.
  const { onPress } = screen.UNSAFE_getAllByProps({ label: 'رجوع' }).at(-1).props;
  await act(async () => onPress());
  await act(async () => onPress());
  expect(screen).toHavePathname('/privacy');
});

test('Undo restores consecutively removed lines in their order', async () => {
  renderCart();
  await pressLabel(REMOVE_LABELS[0]);
  await pressLabel(REMOVE_LABELS[1]);
  await pressLabel('تراجع');
  expect(screen.getAllByLabelText(/^حذف /).map(({ props }) => props.accessibilityLabel)).toEqual(
    REMOVE_LABELS,
  );
});

test('Undo restores a line while another one exceeds a limit', async () => {
  const lines = [CART_LINES[0], { ...CART_LINES[1], quantity: 20_000 }];
  renderApp('/cart', { storage: createCartStorage(lines) });
  await pressLabel(REMOVE_LABELS[0]);
  await pressLabel('تراجع');
  expect(screen.getAllByLabelText(/^حذف /)).toHaveLength(2);
});

test('Browse on an empty Checkout returns to the existing tabs', async () => {
  renderApp('/cart');
  await screen.findByText('سلة عرض السعر فارغة');
  await act(async () => router.navigate('/checkout'));
  await pressLabel('تصفح الكتالوج');
  expect(screen).toHavePathname('/catalog');
  expect(router.canDismiss()).toBe(false);
});

test('registration after a guest request starts from the details that were sent', async () => {
  renderCart();
  await pressLabel('إتمام الطلب');
  await typeText('الاسم', 'عميل تجريبي');
  await typeText('رقم الهاتف', '01000000001');
  await typeText('المدينة', 'القاهرة');
  await pressLabel('إرسال الطلب');
  await pressLabel('إنشاء حساب');
  expect(screen).toHavePathname('/account/register');
  expect(screen.getByLabelText('رقم الهاتف')).toHaveDisplayValue('01000000001');
});

test('leaving the import asks before it discards a typed bill', async () => {
  renderApp('/');
  await pressLabel('لديك جدول كميات؟');
  await typeText(/الصق الجدول/, 'جلالة 20 م2');
  await pressLabel('رجوع');
  await pressLabel('تجاهل');
  expect(screen).toHavePathname('/');
});

test('a color on Home opens the catalog filtered by it', async () => {
  renderApp('/');
  await pressLabel('أخضر');
  expect(await screen.findByLabelText('إزالة فلتر أخضر')).toBeOnTheScreen();
});
