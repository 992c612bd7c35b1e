import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync } from '@testing-library/react-native';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { TextField } from '../../src/components/ui/TextField';
import { createEmitter } from '../../src/utils/createEmitter';
import { buildRequestedLines } from '../support/createMemoryRequestServer';
import { buildOffer, buildOfferLine } from '../support/offers';
import {
  createConstantWatcher,
  createNotificationApi,
  createPriceApi,
  createStaffServices,
  renderApp,
} from './support/renderApp';

jest.mock('../../src/components/ui/TextField', () => {
  const actual = jest.requireActual('../../src/components/ui/TextField');
  return { ...actual, TextField: jest.fn(actual.TextField) };
});

const SENT_OFFER = { version: 1, total: 1000, validUntil: '2099-01-01', sentAt: 0, company: {} };

const pressButton = async (name) =>
  fireEventAsync.press((await screen.findAllByRole('button', { name })).at(0));

async function openRequest(lineCount, fields, actions, internalFields) {
  const request = {
    id: 'r1',
    number: 'Q-000001',
    status: 'submitted',
    revision: 1,
    statusHistory: [],
    guest: { name: 'عميل تجريبي', phone: '01000000001' },
    items: buildRequestedLines(lineCount),
    ...fields,
  };
  const requestEmitter = createEmitter();
  const changeRequestStatus = async ({ status, offer: { validUntil } }) =>
    requestEmitter.emit({ ...request, status, offer: { ...SENT_OFFER, validUntil } });
  renderApp('/admin/requests/r1', {
    ...createStaffServices(),
    requestApi: {
      watchRequest(id, onData) {
        onData(request);
        return requestEmitter.subscribe(onData);
      },
    },
    exportPdf: () => Promise.reject(new Error('printToFileAsync failed')),
    inboxApi: { watchInternalDocument: createConstantWatcher({ revision: 0, ...internalFields }) },
    adminApi: { watchStaffProfiles: createConstantWatcher([]) },
    priceApi: createPriceApi({ galala: { 20: 100 } }),
    requestActionsApi: {
      changeRequestStatus,
      saveOfferDraft: async () => ({ internalRevision: 1 }),
      ...actions,
    },
  });
  await screen.findByLabelText('تغيير الحالة');
}

test('typing a price in one of 30 lines updates the total and renders no other field', async () => {
  await openRequest(30);
  const label = 'سعر الوحدة: خامة 1';
  const typePrice = (text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await typePrice('2');
  TextField.mockClear();
  await typePrice('250');

  expect(new Set(TextField.mock.calls.map(([props]) => props.label))).toEqual(new Set([label]));
  expect(screen.getAllByText('31,500 ج.م')).toHaveLength(2);
});

test("sets the validity date with the system's picker", async () => {
  await openRequest(1);
  fireEvent.press(screen.getByLabelText(/^سارٍ حتى:/));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => pickerProps.onValueChange({}, new Date(2099, 2, 15, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('اختيار'));

  expect(await screen.findByText('15 مارس 2099')).toBeOnTheScreen();
});

test('staff send an offer through three successive modals, and see a toast above the last', async () => {
  await openRequest(1);
  await pressButton('تغيير الحالة');
  await pressButton('إرسال العرض');
  // iOS waits for the status sheet's dismissal before it presents the confirmation.
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(Platform.OS !== 'ios');
  await pressButton('تأكيد الإرسال');

  await screen.findByText('أرسل العرض إلى العميل');
  const deliverySheet = within(screen.UNSAFE_getByType(Modal));
  await fireEventAsync.press(deliverySheet.getByRole('button', { name: 'ملف PDF' }));
  expect(await deliverySheet.findByText(/^تعذّر تجهيز ملف العرض/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^تعذّر تجهيز ملف العرض/)).toHaveLength(1);
});

test('a signed-in customer accepts an offer, and the toast remains after the sheet closes', async () => {
  const customer = { uid: 'customer', email: 'customer@marmar.test', name: 'عميل تجريبي' };
  const respondToOffer = jest.fn(async () => ({ revision: 2 }));
  renderApp('/request/r1', {
    authApi: { watchUser: createConstantWatcher(customer) },
    profileApi: { watchProfile: createConstantWatcher(customer) },
    notificationApi: createNotificationApi(),
    requestActionsApi: { respondToOffer },
    requestApi: {
      watchRequest: createConstantWatcher({
        id: 'r1',
        number: 'Q-000001',
        userId: customer.uid,
        status: 'offer_sent',
        statusHistory: [],
        items: [],
        offer: SENT_OFFER,
      }),
    },
  });
  await pressButton('قبول العرض');
  await pressButton('إرسال الرد');

  expect(await screen.findByText('وصل ردّك إلى فريق المبيعات')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(respondToOffer.mock.calls).toEqual([
    [
      {
        requestId: 'r1',
        offerVersion: 1,
        decision: 'accepted',
        selectedLineIds: [],
        responseId: expect.any(String),
      },
    ],
  ]);
});

test('flags a missing price, and needs a price of 0 confirmed under the threshold warning', async () => {
  await openRequest(2);
  const typePrice = (text) =>
    fireEventAsync.changeText(screen.getByLabelText('سعر الوحدة: خامة 1'), text);
  await typePrice('');
  await pressButton('إرسال العرض');
  expect(screen.getByText('بلا سعر')).toBeOnTheScreen();
  expect(screen.queryByText('تأكيد الإرسال')).toBeNull();

  await typePrice('0');
  await pressButton('إرسال العرض');
  expect(await screen.findByText(/1,000 ج\.م.*50%.*حد الخصم/s)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'تأكيد الإرسال' })).toBeDisabled();
  await fireEventAsync.press(screen.getByLabelText('أؤكد أن السعر 0 في: خامة 1'));
  expect(screen.getByRole('button', { name: 'تأكيد الإرسال' })).toBeEnabled();
});

test("says by how much an alternative's installation differs from its base line's", async () => {
  const alternatives = { alternativeProductIds: ['sunny'], alternativeProductNames: ['صني'] };
  const items = [{ ...buildRequestedLines(1)[0], ...alternatives, purpose: 'facade' }];
  await openRequest(1, { items, installation: 'with_installation' });
  await fireEventAsync.changeText(screen.getByLabelText('الكمية: واجهة · صني'), '12.5');
  expect(screen.getByText(/صني.*تركيب الواجهات.*أكثر من المحسوب بـ .2\.5\sm²/)).toBeOnTheScreen();
});

async function pasteBill() {
  await pressButton('لصق جدول كميات');
  await fireEventAsync.changeText(
    await screen.findByLabelText(/^الصق جدول الكميات/),
    'الخامة\tالكمية\tالوحدة\tالسمك\nجلالة\t120\tم2\t2 سم',
  );
  await pressButton('مراجعة الصفوف');
  await pressButton('أضف إلى العرض (بند واحد)');
}

test('prices a request of files alone from a pasted bill', async () => {
  await openRequest(0);
  await pasteBill();
  expect(await screen.findAllByText('12,000 ج.م')).toHaveLength(2);
});

test('adds one delivery to a request of files alone that has a site address', async () => {
  await openRequest(0, { siteAddress: 'العاشر من رمضان' });
  await pasteBill();
  await pasteBill();
  expect(await screen.findAllByLabelText('سعر الوحدة: جلالة')).toHaveLength(2);
  expect(screen.getAllByLabelText('سعر الوحدة: نقل')).toHaveLength(1);
});

test('makes no claim about list prices for the total of a request of files alone', async () => {
  await openRequest(0);
  await fireEventAsync.press(screen.getByLabelText('إجمالي فقط'));
  await fireEventAsync.changeText(screen.getByLabelText('إجمالي العرض'), '500');
  await pressButton('إرسال العرض');
  await screen.findByText('تأكيد الإرسال');
  expect(screen.queryByText(/أسعار القائمة\./)).toBeNull();
});

test("extends an offer by the usual period, and records a guest's selection at closing", async () => {
  const [line] = buildRequestedLines(1);
  const alternative = { id: 'other', baseLineId: line.id, productName: 'صني', unitPrice: 900 };
  const offer = buildOffer({ lines: [buildOfferLine(line), buildOfferLine(line, alternative)] });
  const [extendOffer, changeRequestStatus] = [1, 2].map(() =>
    jest.fn(async () => ({ revision: 2 })),
  );
  await openRequest(1, { status: 'offer_sent', offer }, { extendOffer, changeRequestStatus });
  await pressButton('تمديد الصلاحية');
  await pressButton('تمديد');
  expect(extendOffer.mock.calls).toEqual([[{ requestId: 'r1', validUntil: '2099-02-04' }]]);

  await pressButton('تغيير الحالة');
  await pressButton('إغلاق الطلب');
  await fireEventAsync.press(screen.getByLabelText('تم البيع'));
  await fireEventAsync.press(screen.getByLabelText('صني · يزيد الإجمالي 2,500 ج.م'));
  expect(screen.getByText('9,000 ج.م')).toBeOnTheScreen();
  await pressButton('إغلاق الطلب');
  expect(changeRequestStatus.mock.lastCall[0].saleOutcome).toEqual({
    result: 'won',
    selectedLineIds: ['other'],
  });
});

test('says that the distance from list prices is not that of the accepted alternative', async () => {
  const [line] = buildRequestedLines(1);
  const lines = [buildOfferLine(line), buildOfferLine(line, { id: 'other', baseLineId: line.id })];
  const offerResponses = [
    { offerVersion: 1, decision: 'accepted', selectedLineIds: ['other'], at: 0 },
  ];
  const fields = { status: 'offer_sent', offer: buildOffer({ lines }), offerResponses };
  const listDiscountsByVersion = { 1: { amount: 130, percent: 2, maxPercent: 30 } };
  await openRequest(1, fields, {}, { listDiscountsByVersion });
  expect(screen.getByText(/قبل اختيار العميل:.*130.*30%/s)).toBeOnTheScreen();
});
