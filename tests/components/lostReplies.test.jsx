import { DomainError } from '@marmar/domain';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createStore } from '../../src/utils/createStore';
import { createMemoryRequestServer } from '../support/createMemoryRequestServer';
import { buildOffer } from '../support/offers';
import { pressControl, typeText } from './support/interactions';
import {
  createConstantWatcher,
  createPriceApi,
  createStaffServices,
  renderApp,
} from './support/renderApp';

const CONNECTION_ERROR = /^تعذّر الاتصال بالخادم/;

const createUnansweredCall = () =>
  jest.fn().mockRejectedValue(new DomainError('unreachable', 'no reply'));

function createServicesForRole(role) {
  const user = { uid: role, id: role, name: 'مستخدم تجريبي', phone: '01000000001', role };
  return {
    ...createStaffServices(),
    authApi: { watchUser: createConstantWatcher(user), fetchRoleClaim: async () => role },
    profileApi: { watchProfile: createConstantWatcher(user) },
  };
}

/** Opens a request with a revised offer. Returns `storeChanges(changes)`, which writes to it. */
function openRequest(role, requestActionsApi) {
  const server = createMemoryRequestServer({
    userId: 'customer',
    status: 'offer_sent',
    offer: buildOffer({ version: 2, validUntil: '2999-01-01' }),
    offerHistory: [buildOffer()],
  });
  renderApp(role === 'customer' ? '/request/r1' : '/admin/requests/r1', {
    ...createServicesForRole(role),
    requestApi: { watchRequest: server.watchRequest, fetchCompanyAtUpgrade: async () => ({}) },
    inboxApi: { watchInternalDocument: server.watchInternalDocument },
    adminApi: { watchStaffProfiles: createConstantWatcher([]) },
    priceApi: createPriceApi({}),
    requestActionsApi,
  });
  return (changes) => act(async () => server.updateDocument('request', changes));
}

async function confirmCopy() {
  const button = await screen.findByRole('button', { name: 'نسخ إلى طلب جديد' });
  await act(async () => void fireEvent.press(button));
  await pressControl('نسخ');
}

test('an acceptance is reported as sent once the request holds it', async () => {
  const respondToOffer = createUnansweredCall();
  const storeChanges = openRequest('customer', { respondToOffer });
  await pressControl('قبول العرض');
  await pressControl('إرسال الرد');
  await screen.findByText(CONNECTION_ERROR);

  const [{ responseId, offerVersion, decision }] = respondToOffer.mock.lastCall;
  const response = { id: responseId, offerVersion, decision, total: buildOffer().total, at: 0 };
  await storeChanges({ offerResponses: [response] });
  await screen.findByText('وصل ردّك إلى فريق المبيعات');
  expect(screen.queryByText(CONNECTION_ERROR)).toBeNull();
});

test('the closing sheet closes once the request is closed', async () => {
  const storeChanges = openRequest('staff', { changeRequestStatus: createUnansweredCall() });
  await pressControl('تغيير الحالة');
  await pressControl('إغلاق الطلب');
  await pressControl('تم البيع', 'radio');
  await pressControl('إغلاق الطلب');
  await screen.findByText(CONNECTION_ERROR);

  await storeChanges({ status: 'closed', isSold: true });
  expect(screen.queryByRole('radio', { name: 'تم البيع' })).toBeNull();
});

test.each([
  ['request-1', '/admin/requests/request-1'],
  ['copy-of-colleague', '/admin/requests/r1'],
])(
  'a copy that the replacement %s follows ends at %s',
  async (replacedByRequestId, expectedPath) => {
    const storeChanges = openRequest('staff', { createStaffRequest: createUnansweredCall() });
    await confirmCopy();
    await screen.findByText(CONNECTION_ERROR);

    await storeChanges({ status: 'cancelled', replacedByRequestId, replacedByNumber: 'Q-000002' });
    expect(screen).toHavePathname(expectedPath);
  },
);

test('a request is not copied without its unsaved note', async () => {
  const createStaffRequest = jest.fn();
  openRequest('staff', { createStaffRequest, saveInternalNote: createUnansweredCall() });
  await typeText(/^ملاحظة داخلية/, 'يقبل خصمًا');
  await confirmCopy();

  await screen.findByText(/^لم يُنسخ الطلب/);
  expect(createStaffRequest).not.toHaveBeenCalled();
});

test.each([
  ['الاسم الجديد', 0],
  ['اسم الزميل', 1],
])('the company form shows, for the stored name %s, %i errors', async (name, expectedCount) => {
  const settings = createStore({ revision: 1, name: 'مرمر', vatPercent: 14, offerValidityDays: 7 });
  const services = createServicesForRole('admin');
  const { catalogApi } = renderApp('/admin/more', {
    ...services,
    adminApi: { saveCompanySettings: createUnansweredCall() },
  });
  jest.spyOn(catalogApi, 'watchCompanySettings').mockImplementation((onData) => {
    onData(settings.getState());
    return settings.subscribe(() => onData(settings.getState()));
  });
  await pressControl(/^بيانات الشركة/);
  await typeText('اسم الشركة', 'الاسم الجديد ');
  await pressControl('حفظ');
  await screen.findByText(CONNECTION_ERROR);

  await act(async () => settings.setState({ revision: 2, name }));
  expect(screen.queryAllByText(CONNECTION_ERROR)).toHaveLength(expectedCount);
  expect(screen.queryAllByText('دمج التعديلات')).toHaveLength(expectedCount);
});
