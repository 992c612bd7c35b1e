import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createEmitter } from '../../src/utils/createEmitter';
import { createStore } from '../../src/utils/createStore';
import { CART_LINES, createCartStorage } from './support/cartStorage';
import { advanceTime, pressControl, typeText } from './support/interactions';
import { createConstantWatcher, createNotificationApi, renderApp } from './support/renderApp';

const USER = { uid: 'customer', email: 'customer@marmar.test', emailVerified: true };
const PROFILE = {
  id: USER.uid,
  email: USER.email,
  name: 'اسم الحساب',
  phone: '01000000009',
  city: 'الجيزة',
  company: 'شركة الحساب',
};
const TYPED_FIELDS = [
  ['الاسم', 'عميل تجريبي'],
  ['رقم الهاتف', '01000000001'],
  [/^المدينة/, 'طنطا'],
  [/^الشركة/, 'شركة تجريبية'],
  [/^اسم المشروع/, 'فيلا'],
  [/^ملاحظات/, 'الدور الثاني'],
];

/** Renders the app over a server that replies only when `sendResult` is called. */
function renderShop({ url = '/cart', storage = createCartStorage(), isSignedIn } = {}) {
  const results = createEmitter();
  const account = createStore(
    isSignedIn ? { user: USER, profile: PROFILE } : { user: null, profile: null },
  );
  function watchAccount(key, onData) {
    onData(account.getState()[key]);
    return account.subscribe(() => onData(account.getState()[key]));
  }
  const writeProfile = async (owner, details) =>
    account.setState({ profile: { id: USER.uid, email: USER.email, ...details } });
  const { catalogApi, submissionApi } = renderApp(url, {
    storage,
    notificationApi: createNotificationApi(),
    authApi: {
      watchUser: (onData) => watchAccount('user', onData),
      refreshUser: async () => {},
      signIn: async () => account.setState({ user: USER, profile: PROFILE }),
      registerUser: async () => account.setState({ user: USER }) ?? USER,
    },
    profileApi: {
      watchProfile: (uid, onData) => watchAccount('profile', onData),
      createProfile: writeProfile,
      updateDetails: writeProfile,
    },
    submissionApi: {
      createRequestId: () => 'request-1',
      createClaimToken: () => 'claim-token',
      createRequest: jest.fn(async () => {}),
      watchResult: (id, onData) => results.subscribe(onData),
    },
  });
  return {
    account,
    catalogApi,
    storage,
    getPayload: () => submissionApi.createRequest.mock.lastCall[1],
    sendResult: (result) => act(async () => results.emit(result)),
  };
}

async function fillCheckout() {
  await pressControl('إتمام الطلب');
  for (const [label, text] of TYPED_FIELDS) await typeText(label, text);
}

async function sendAndGoBack() {
  await fillCheckout();
  await pressControl('إرسال الطلب');
  await screen.findByText('جارٍ إرسال طلبك');
  await pressControl('رجوع');
}

async function submitCredentials(buttonName) {
  await typeText('البريد الإلكتروني', USER.email);
  await typeText('كلمة المرور', 'a-long-password');
  await pressControl(buttonName);
  await screen.findByLabelText('تعديل بياناتي');
}

test('the lines being sent are marked and have no controls, and a refusal returns them', async () => {
  const { sendResult } = renderShop();
  await sendAndGoBack();
  const list = within(screen.getByLabelText('بنود قيد الإرسال'));
  expect(list.getAllByText('قيد الإرسال')).toHaveLength(3);
  expect(screen.queryAllByLabelText(/^(حذف|تعديل|زيادة) /)).toEqual([]);

  await sendResult({ errorCode: 'product-unavailable' });
  expect(screen.getByText(/لم يُرسل الطلب/)).toBeOnTheScreen();
  await pressControl(`حذف ${CART_LINES[0].productName}`);
  expect(screen.queryByText(/لم يُرسل الطلب/)).toBeNull();
});

test.each(['rate-limited', 'guest-request-limit'])(
  'the refusal %s keeps the cart, and offers WhatsApp and sign-in',
  async (errorCode) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { catalogApi, getPayload, sendResult } = renderShop();
    catalogApi.watchCompanySettings = createConstantWatcher({ whatsappPhone: '01000000000' });
    await fillCheckout();
    await pressControl('إرسال الطلب');
    await sendResult({ errorCode });

    await pressControl('أرسل عبر واتساب');
    expect(openUrl.mock.lastCall[0]).toContain('https://wa.me/201000000000?text=');
    expect(decodeURIComponent(openUrl.mock.lastCall[0])).toContain(CART_LINES[2].productName);

    await pressControl('سجّل الدخول وأرسل');
    await submitCredentials('تسجيل الدخول');
    await pressControl('إرسال الطلب');
    expect(getPayload()).toMatchObject({ userId: USER.uid, items: { length: CART_LINES.length } });
  },
);

test('Checkout shows the form for a stone added after a request arrived unseen', async () => {
  const { sendResult } = renderShop();
  await sendAndGoBack();
  await sendResult({ number: 'Q-000123' });
  await act(async () => router.push('/product/travertine'));
  await pressControl('أضف إلى طلب السعر');
  await typeText('الكمية', '12');
  await pressControl('أضف إلى السلة');
  await pressControl('إتمام الطلب');
  expect(await screen.findByLabelText('رقم الهاتف')).toHaveDisplayValue('01000000001');
  expect(screen.getByLabelText(/^ملاحظات/)).toHaveDisplayValue('');
  expect(screen).toHavePathname('/checkout');
});

test('what was typed at Checkout survives a restart', async () => {
  const { storage } = renderShop();
  await fillCheckout();
  await advanceTime();
  screen.unmount();
  renderShop({ url: '/checkout', storage });
  for (const [label, text] of TYPED_FIELDS)
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
});

test('the delivery fields open on request, and stay open and filled after a restart', async () => {
  const { storage } = renderShop();
  await fillCheckout();
  expect(screen.queryByLabelText('عنوان الموقع')).toBeNull();
  await pressControl(/^التوريد والتركيب/);
  await pressControl('توريد وتركيب', 'radio');
  await typeText('عنوان الموقع', 'الحي الخامس');
  await advanceTime();
  screen.unmount();
  const { getPayload } = renderShop({ url: '/checkout', storage });
  expect(await screen.findByLabelText('عنوان الموقع')).toHaveDisplayValue('الحي الخامس');
  await pressControl('إرسال الطلب');
  expect(getPayload()).toMatchObject({
    installation: 'with_installation',
    siteAddress: 'الحي الخامس',
  });
});

test('a city changed through Edit is shown and sent, in place of a typed one too', async () => {
  const { getPayload } = renderShop({ url: '/checkout', isSignedIn: true });
  await typeText('المدينة', 'بنها');
  await pressControl('تعديل بياناتي');
  await typeText(/^المدينة/, 'أسوان');
  await pressControl('حفظ');
  expect(await screen.findByLabelText('المدينة')).toHaveDisplayValue('أسوان');
  await pressControl('إرسال الطلب');
  expect(getPayload().projectCity).toBe('أسوان');
});

test('signing in keeps everything typed for this request, and signing out drops it', async () => {
  const { account, getPayload, sendResult } = renderShop();
  await fillCheckout();
  await pressControl('تسجيل الدخول');
  await submitCredentials('تسجيل الدخول');
  await pressControl('إرسال الطلب');
  expect(getPayload()).toMatchObject({
    userId: USER.uid,
    contactOverrides: { name: 'عميل تجريبي', phone: '01000000001', company: 'شركة تجريبية' },
    projectCity: 'طنطا',
    projectName: 'فيلا',
    notes: 'الدور الثاني',
  });
  expect(account.getState().profile).toBe(PROFILE);

  await sendResult({ errorCode: 'rate-limited' });
  await act(async () => account.setState({ user: null }));
  for (const [label] of TYPED_FIELDS) expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  expect(screen.queryByText(/طلبات في الساعة/)).toBeNull();
});

test('registering moves the typed city and company to the profile', async () => {
  const { account, getPayload } = renderShop();
  await fillCheckout();
  await pressControl('تسجيل الدخول');
  await pressControl('إنشاء حساب');
  await submitCredentials('إنشاء حساب');
  await pressControl('إرسال الطلب');
  expect(account.getState().profile).toMatchObject({ city: 'طنطا', company: 'شركة تجريبية' });
  expect(getPayload()).toMatchObject({ projectCity: 'طنطا', notes: 'الدور الثاني' });
  expect(getPayload()).not.toHaveProperty('contactOverrides');
});

test('a stored line that cannot be sent is kept and marked, with its quantity', async () => {
  const [first, second, third] = CART_LINES;
  const lines = [
    first,
    { ...second, unit: 'slab', quantity: 2.5 },
    { ...third, productId: 'archived', quantity: 77 },
    { ...first, productName: null, unit: 'ton', quantity: 'x', note: {} },
  ];
  renderShop({ storage: createCartStorage(lines) });
  expect(await screen.findByText('الألواح والقطع بأعداد صحيحة فقط')).toBeOnTheScreen();
  expect(screen.getByText(/2\.5/)).toBeOnTheScreen();
  expect(await screen.findByText('لم تعد متاحة')).toBeOnTheScreen();
  expect(screen.getByText(/77 m²/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^حذف /)).toHaveLength(4);
  expect(screen.getByRole('button', { name: 'إتمام الطلب' })).toBeDisabled();
});
