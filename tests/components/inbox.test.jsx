import { summarizeRequest } from '@marmar/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { pressControl } from './support/interactions';
import {
  createConstantWatcher,
  createFixedClock,
  createStaffServices,
  renderApp,
} from './support/renderApp';

const GUEST = { name: 'عميل تجريبي', phone: '01000000001', city: 'طنطا', company: 'شركة تجريبية' };

const buildRequest = (sequenceNumber) => ({
  id: `r${sequenceNumber}`,
  number: `Q-00${sequenceNumber}`,
  sequenceNumber,
  status: 'submitted',
  createdAt: 0,
  guest: GUEST,
  items: [{ productId: 'galala', productName: 'جلالة', unit: 'm2', quantity: 3000 }],
});

const buildEntry = (sequenceNumber, fields) => ({
  ...summarizeRequest(buildRequest(sequenceNumber)),
  id: `r${sequenceNumber}`,
  stones: { productName: 'جلالة', areaM2: 3000 },
  ...fields,
});

function renderInbox({ path = '/admin', listEntries = () => [], isMigrated = true, ...overrides }) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const services = createStaffServices();
  services.migrationApi.watchIsComplete = createConstantWatcher(isMigrated);
  services.inboxEntryApi.watchEntryPage = (selector, range, onData) =>
    createConstantWatcher(listEntries(selector))(onData);
  return renderApp(path, {
    ...services,
    adminApi: { watchStaffProfiles: createConstantWatcher([]) },
    serverClock: createFixedClock(Date.parse('2030-01-10T10:00Z')),
    ...overrides,
  });
}

const typeSearch = async (text) => fireEvent.changeText(await screen.findByRole('searchbox'), text);

// Not awaited, because its handler waits for the confirmation.
const openSpamConfirmation = () =>
  fireEvent.press(screen.getByRole('button', { name: 'إلغاء كطلب وهمي' }));

test('a row gives the stone, area, date and files, and says what its estimate leaves out', async () => {
  const entry = buildEntry(1001, {
    estimate: { amount: 1_950_000.4, unpricedLineCount: 2 },
    neededByDate: '2030-02-15',
    attachmentCount: 1,
    followUpDate: '2030-01-11',
  });
  renderInbox({ listEntries: () => [entry] });
  const row = await screen.findByRole('link', { name: /Q-001001/ });
  expect(row).toHaveTextContent(/جلالة · .3,000\sm².*أكثر من 1,950,000\sج\.م/);
  expect(row).toHaveTextContent(/المتابعة: غدًا.*بندان بلا سعر.*التوريد: 15\sفبراير\D+مرفق واحد/);
});

test('lists the request with the typed number before the phones that end in it', async () => {
  renderInbox({
    listEntries: ({ sequenceNumber }) =>
      (sequenceNumber ? [1234] : [2000, 1234]).map((number) => buildEntry(number)),
  });
  await typeSearch('١٢٣٤');
  await screen.findByText('البحث يشمل كل الطلبات');
  expect(screen.getAllByText(/^Q-/).map(({ props }) => props.children)).toEqual([
    'Q-001234',
    'Q-002000',
  ]);
});

test('lists requests, and finds them by number and phone, before the migration is complete', async () => {
  const watchRequestPage = jest.fn(createConstantWatcher([buildRequest(1001)]));
  const expectQuery = (...expected) =>
    waitFor(() => expect(watchRequestPage.mock.lastCall.slice(0, 2)).toMatchObject(expected));
  renderInbox({ isMigrated: false, requestApi: { watchRequestPage } });
  expect(await screen.findByText(/جلالة · .3,000\sm²/)).toBeOnTheScreen();

  await typeSearch('1001');
  await expectQuery({}, { endCursor: 1001 });
  expect(screen.getByText('Q-001001')).toBeOnTheScreen();
  await typeSearch(GUEST.phone);
  await expectQuery({ phoneKey: '+201000000001' }, {});
  expect(screen.getByText('Q-001001')).toBeOnTheScreen();
});

test('warns before marking handled requests as spam, and keeps the selection after a failure', async () => {
  const markSpam = jest.fn().mockRejectedValue({ code: 'unreachable' });
  renderInbox({
    listEntries: () => [buildEntry(1002, { status: 'contacted' }), buildEntry(1001)],
    requestActionsApi: { markSpam },
  });
  fireEvent(await screen.findByRole('link', { name: /Q-001001/ }), 'longPress');
  await pressControl(/Q-001002/, 'checkbox');
  openSpamConfirmation();
  expect(screen.getByText(/بدأ الفريق العمل عليه \(طلب واحد\)/)).toBeOnTheScreen();
  expect(markSpam).not.toHaveBeenCalled();

  await pressControl('نعم، وهمي');
  expect(markSpam.mock.calls).toEqual([
    [{ requestIds: ['r1001', 'r1002'], handledRequestIds: ['r1002'] }],
  ]);
  expect(await screen.findByText(/تعذّر الاتصال بالخادم/)).toBeOnTheScreen();
  expect(screen.getByText('المحدد: 2')).toBeOnTheScreen();
});

test('clears a burst of 300 requests in four taps, beyond the loaded page', async () => {
  const entries = Array.from({ length: 300 }, (_, index) => buildEntry(1300 - index));
  const markSpam = jest.fn(async () => ({ refusals: [] }));
  const fetchEntries = jest.fn(async () => entries);
  renderInbox({
    inboxEntryApi: {
      fetchEntries,
      watchEntryPage: createConstantWatcher(entries.slice(0, 2)),
      watchViewCounts: createConstantWatcher({ flagged: { count: 300 } }),
    },
    requestActionsApi: { markSpam },
  });
  await pressControl('مراجعة');
  await pressControl('تحديد الكل');
  openSpamConfirmation();
  await pressControl('نعم، وهمي');

  expect(await screen.findByText(/أُلغي كطلب وهمي: 300/)).toBeOnTheScreen();
  expect(fetchEntries.mock.lastCall[0]).toMatchObject({ view: 'flagged' });
  expect(markSpam.mock.calls.flatMap(([data]) => data.requestIds)).toEqual(
    entries.map(({ id }) => id),
  );
});

test.each([
  [
    'keeps the one request that differs from a burst',
    [1, 1, 85, 1],
    /لن يُلغى.*طلب واحد/,
    [0, 1, 3],
  ],
  ['warns of real customers in a varied burst', [1, 1, 3, 4], /قد يكون بينها/, [0, 1, 2, 3]],
])('marking as spam %s', async (description, areasM2, expectedWarning, expectedIndexes) => {
  const entries = areasM2.map((areaM2, index) =>
    buildEntry(1300 - index, {
      stones: { productName: 'جلالة', areaM2 },
      isInBurst: true,
      isUnhandled: true,
    }),
  );
  const markSpam = jest.fn(async () => ({ refusals: [] }));
  renderInbox({ listEntries: () => entries, requestActionsApi: { markSpam } });
  await pressControl('تحديد');
  for (const { number } of entries) await pressControl(new RegExp(number), 'checkbox');
  openSpamConfirmation();
  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();

  await pressControl('نعم، وهمي');
  expect(markSpam.mock.calls).toEqual([
    [{ requestIds: expectedIndexes.map((index) => entries[index].id), handledRequestIds: [] }],
  ]);
});

test("fills a known caller's empty fields, and clears them when the number changes", async () => {
  const request = { ...buildRequest(1001), saleOutcome: { result: 'won', amount: 38_000 } };
  const fetchHistory = async ({ phoneKey }) =>
    phoneKey === '+201000000001' ? { requests: [request], contact: GUEST } : { requests: [] };
  const getValues = () =>
    [/^الاسم/, /^المدينة/, /^الشركة/].map((label) => screen.getByLabelText(label).props.value);
  renderInbox({ path: '/admin/requests/new', customerApi: { fetchHistory } });

  fireEvent.changeText(await screen.findByLabelText('المدينة'), 'أسوان');
  fireEvent.changeText(screen.getByLabelText('رقم الهاتف'), '٠١٠٠ ٠٠٠ ٠٠٠١');
  await screen.findByText(/عميل سابق: عميل تجريبي.*38,000/);
  await waitFor(() => expect(getValues()).toEqual([GUEST.name, 'أسوان', GUEST.company]));

  fireEvent.changeText(screen.getByLabelText('رقم الهاتف'), '01000000002');
  await waitFor(() => expect(getValues()).toEqual(['', 'أسوان', '']));
});
