import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Dimensions, Modal } from 'react-native';

import { createEmitter } from '../../src/utils/createEmitter';
import {
  createConstantWatcher,
  createFixedClock,
  createNotificationApi,
  createPriceApi,
  createStaffServices,
  renderApp,
} from './support/renderApp';

const buildLine = (productName, fields) => ({
  id: fields.unit,
  productId: 'galala',
  productName,
  quantity: 10,
  thicknessMm: 20,
  ...fields,
});

const REQUEST = {
  id: 'r1',
  number: 'Q-000001',
  sequenceNumber: 1,
  status: 'submitted',
  revision: 1,
  createdAt: 0,
  statusHistory: [{ status: 'submitted', at: 0 }],
  guest: { name: 'عميل تجريبي', phone: '01000000001' },
  items: [
    buildLine('ألواح', { unit: 'slab', lengthCm: 200, widthCm: 150 }),
    buildLine('وزرة', { unit: 'linear_m', widthCm: 10 }),
    buildLine('درج', { unit: 'piece', lengthCm: 120, widthCm: 30 }),
    buildLine('أرضية', { unit: 'm2', thicknessMm: undefined }),
  ],
};

/** Does not await the handler, which may be waiting for a confirmation. */
async function pressControl(role, name, scope = screen) {
  const control = await scope.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

function renderDashboard(
  path,
  { request = REQUEST, width = 390, fontScale = 1, ...overrides } = {},
) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
  return renderApp(path, {
    ...createStaffServices(),
    requestApi: {
      watchRequest: createConstantWatcher(request),
      watchRequestPage: createConstantWatcher([request]),
    },
    inboxApi: {
      watchInternalDocument: createConstantWatcher({ revision: 0 }),
    },
    adminApi: { watchStaffProfiles: createConstantWatcher([{ id: 'colleague', name: 'زميل' }]) },
    priceApi: createPriceApi({ galala: { 20: 100 } }),
    requestActionsApi: {
      saveOfferDraft: async () => ({ internalRevision: 1 }),
      changeRequestStatus: jest.fn(async () => ({ revision: 2 })),
    },
    ...overrides,
  });
}

test('converts the list price for each unit, and prices a line once it has a thickness', async () => {
  renderDashboard('/admin/requests/r1');
  const getPrices = () => screen.getAllByLabelText(/^سعر الوحدة/).map(({ props }) => props.value);
  await screen.findByText('بند واحد بلا سعر');
  expect(getPrices()).toEqual(['300', '10', '36', '']);
  expect(screen.getByText(/^نحو .3\.6\sm²/)).toBeOnTheScreen();

  await pressControl('button', 'تحديد السُمك: أرضية');
  await pressControl('radio', /20\smm/);
  expect(getPrices()).toEqual(['300', '10', '36', '100']);
});

test('gives the quantity and the price a row each when the system text is large', async () => {
  renderDashboard('/admin/requests/r1', { fontScale: 1.5 });
  expect(await screen.findByText('الكمية: درج')).toBeOnTheScreen();
  expect(screen.queryByText('القيمة (ج.م)')).toBeNull();
});

test("shows no offer form for a deleted account's request", async () => {
  renderDashboard('/admin/requests/r1', { request: { ...REQUEST, guest: null } });
  expect(await screen.findByRole('button', { name: 'إغلاق الطلب' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'إرسال العرض' })).toBeNull();
});

test('names who sent an accepted offer, and closes it as won from the action bar', async () => {
  const { requestActionsApi } = renderDashboard('/admin/requests/r1', {
    request: {
      ...REQUEST,
      status: 'offer_sent',
      statusHistory: [{ status: 'offer_sent', at: 0, byStaffId: 'colleague' }],
      offer: { version: 1, total: 1000, validUntil: '2099-01-01', sentAt: 0 },
      offerResponses: [{ offerVersion: 1, decision: 'accepted', at: 0 }],
    },
  });
  await screen.findByText('بواسطة زميل');
  await pressControl('button', 'إغلاق الطلب');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText(/^1,000\sج\.م$/)).toBeOnTheScreen();
  await pressControl('button', 'إغلاق الطلب', within(screen.UNSAFE_getByType(Modal)));

  expect(requestActionsApi.changeRequestStatus.mock.calls).toEqual([
    [
      {
        requestId: 'r1',
        status: 'closed',
        saleOutcome: { result: 'won', selectedLineIds: [] },
        expectedRevision: 1,
      },
    ],
  ]);
});

test('asks for the amount of a sale that has no current offer', async () => {
  const { requestActionsApi } = renderDashboard('/admin/requests/r1');
  await pressControl('button', 'تغيير الحالة');
  await pressControl('button', 'إغلاق الطلب');
  await pressControl('radio', 'تم البيع');
  await pressControl('button', 'إغلاق الطلب');
  expect(screen.getByText('أدخل قيمة البيع')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText(/^قيمة البيع/), '٣٨٬٠٠٠');
  await pressControl('button', 'إغلاق الطلب');
  expect(requestActionsApi.changeRequestStatus.mock.calls).toMatchObject([
    [{ saleOutcome: { result: 'won', amount: 38_000 } }],
  ]);
});

test("dates and validates an offer by the server's clock", async () => {
  renderDashboard('/admin/requests/r1', {
    request: { ...REQUEST, items: [REQUEST.items[0]] },
    serverClock: createFixedClock(Date.parse('2020-03-01T10:00Z')),
  });
  await pressControl('button', 'إرسال العرض');
  expect(await screen.findByText(/عميل تجريبي · سارٍ حتى 15\sمارس\s2020/)).toBeOnTheScreen();
});

test('marks an unread request with its assignee, and keeps the filter across sections', async () => {
  renderDashboard('/admin', {
    width: 1440,
    request: { ...REQUEST, assigneeId: 'colleague' },
    notificationApi: createNotificationApi([{ id: 'n1', requestId: 'r1' }]),
  });
  await screen.findByText('المسؤول: زميل');
  expect(screen.getByLabelText('غير مقروء')).toBeOnTheScreen();

  await pressControl('radio', 'جديد');
  await act(async () => router.push('/admin/more'));
  expect(screen.queryByRole('radio')).toBeNull();
  await pressControl('button', /^الطلبات/);
  expect(await screen.findByRole('radio', { name: 'جديد' })).toBeChecked();
});

test('warns about an unsaved note at sign-out, and then removes it from the device', async () => {
  const { authApi } = createStaffServices();
  const userEmitter = createEmitter();
  let rejectSave;
  const { storage } = renderDashboard('/admin/requests/r1', {
    authApi: {
      ...authApi,
      watchUser(onData) {
        authApi.watchUser(onData);
        return userEmitter.subscribe(onData);
      },
      refreshUser: async () => {},
      signOut: async () => userEmitter.emit(null),
    },
    requestActionsApi: {
      saveInternalNote: () => new Promise((resolve, reject) => (rejectSave = reject)),
    },
  });
  const readEdits = async () => JSON.parse(await storage.getItem('marmar.requestEdits')).value;
  fireEvent.changeText(await screen.findByLabelText(/^ملاحظة داخلية/), 'يقبل خصمًا');
  await act(async () => router.replace('/profile'));

  await pressControl('button', 'تسجيل الخروج');
  await screen.findByText(/Q-000001.* والخروج يحذفه/);
  await pressControl('button', 'إلغاء');
  expect(await readEdits()).toMatchObject({ 'staff/r1': { internalNote: { value: 'يقبل خصمًا' } } });

  await pressControl('button', 'تسجيل الخروج');
  await pressControl('button', 'حذف وخروج');
  await waitFor(async () => expect(await readEdits()).toEqual({}));
  await act(async () => rejectSave(new Error('unreachable')));
  expect(await readEdits()).toEqual({});
});
