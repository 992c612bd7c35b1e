import { DomainError } from '@marmar/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { TextField } from '../../src/components/ui/TextField';
import {
  buildRequestedLines,
  createMemoryRequestServer,
} from '../support/createMemoryRequestServer';
import { addDraftService, buildDefaultDraft, updateDraftLine } from '../support/requestSessions';
import { advanceTime, pressControl, typeText } from './support/interactions';
import {
  createConstantWatcher,
  createPriceApi,
  createStaffServices,
  renderApp,
} from './support/renderApp';

jest.mock('../../src/components/ui/TextField', () => {
  const actual = jest.requireActual('../../src/components/ui/TextField');
  return { ...actual, TextField: jest.fn(actual.TextField) };
});

const FIRST_PRICE = 'سعر الوحدة: خامة 0';
const SECOND_PRICE = 'سعر الوحدة: خامة 1';
const INTERNAL_NOTE = /^ملاحظة داخلية/;
const UNSENT_WARNING = /مسودتك أدناه لم تُرسل/;

let server;
const runAutosave = () => advanceTime(1000);
const readDraft = () =>
  server.readDocuments().internal.offerDraft ?? buildDefaultDraft(server.readDocuments().request);
const listStoredPrices = () => readDraft().lines.map(({ unitPrice }) => unitPrice);
const priceLine = (lineId, unitPrice) => updateDraftLine(readDraft(), lineId, { unitPrice });
const saveAsColleague = (offerDraft) =>
  act(() => server.api.saveOfferDraft({ requestId: 'r1', offerDraft }));
const sendAsColleague = (offer) =>
  act(() => server.api.changeRequestStatus({ requestId: 'r1', status: 'offer_sent', offer }));
const leaveRequest = () => act(async () => router.replace('/admin/more'));

/** Does not await the handler, which waits for the answer. */
const openConfirmation = () =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name: 'إرسال العرض' })));

async function openRequest(requestFields) {
  server = createMemoryRequestServer(requestFields);
  renderApp('/admin/requests/r1', {
    ...createStaffServices(),
    requestApi: { watchRequest: server.watchRequest },
    inboxApi: { watchInternalDocument: server.watchInternalDocument },
    adminApi: { watchStaffProfiles: createConstantWatcher([]) },
    priceApi: createPriceApi({ galala: { 20: 100, 30: 140 } }),
    requestActionsApi: server.api,
  });
  await screen.findByLabelText(FIRST_PRICE);
}

test("refuses a confirmed draft after a colleague's save, shows the change and then sends it", async () => {
  await openRequest();
  await openConfirmation();
  await saveAsColleague(addDraftService(priceLine('line-0', '175'), { unitPrice: '500' }));
  await pressControl('تأكيد الإرسال');

  await screen.findByText(/^لم يُرسل العرض لأن المسودة تغيّرت/);
  for (const text of ['100', '175', 'الكمية 1 · سعر الوحدة 500'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(server.readDocuments().request.status).toBe('submitted');

  await openConfirmation();
  await pressControl('تأكيد الإرسال');
  await screen.findByText('أرسل العرض إلى العميل');
  expect(server.readDocuments().request.offer.total).toBe(3250);
});

test("merges a colleague's notes, lines and price around the field being typed in", async () => {
  await openRequest();
  await saveAsColleague(addDraftService(readDraft(), { unitPrice: '500' }));
  await pressControl('إضافة خدمة: من القائمة');
  await pressControl('فتحة حوض');
  await typeText('سعر الوحدة: فتحة حوض', '7');
  const priceInput = screen.getByLabelText('سعر الوحدة: فتحة حوض');
  const draft = priceLine('line-1', '200');
  await saveAsColleague({ ...draft, lines: draft.lines.slice(0, 2), notes: 'التوريد خلال أسبوع' });

  expect(screen.getByLabelText('سعر الوحدة: فتحة حوض') === priceInput).toBe(true);
  expect(priceInput).toHaveDisplayValue('7');
  expect(screen.getByLabelText(SECOND_PRICE)).toHaveDisplayValue('200');
  expect(screen.getByLabelText('ملاحظات تظهر للعميل')).toHaveDisplayValue('التوريد خلال أسبوع');
  await typeText('سعر الوحدة: فتحة حوض', '75');
  await runAutosave();
  expect(screen.queryByText(/زميل/)).toBeNull();
  expect(listStoredPrices()).toEqual(['100', '200', '75']);
  expect(readDraft().notes).toBe('التوريد خلال أسبوع');
});

test('shows both values of each conflict, and resolves one line at a time', async () => {
  await openRequest();
  await typeText(FIRST_PRICE, '110');
  await typeText(SECOND_PRICE, '120');
  await saveAsColleague(
    updateDraftLine(priceLine('line-0', '210'), 'line-1', { unitPrice: '220' }),
  );

  expect(screen.getAllByText(/^[12]10$/)).toHaveLength(2);
  await pressControl('اعتماد نسخة الزميل');
  expect(screen.getAllByText(/^[12]20$/)).toHaveLength(2);
  await pressControl('اعتماد نسختي');
  await runAutosave();
  expect(screen.getByLabelText(FIRST_PRICE)).toHaveDisplayValue('210');
  expect(listStoredPrices()).toEqual(['210', '120']);
});

test('keeping a price in a conflict shows that the colleague also changed the thickness', async () => {
  await openRequest();
  await typeText(FIRST_PRICE, '95');
  await saveAsColleague(
    updateDraftLine(readDraft(), 'line-0', { thicknessMm: 30, unitPrice: '140' }),
  );
  await openConfirmation();
  await pressControl('تأكيد الإرسال');
  await screen.findByText(/^لم يُرسل العرض/);
  await typeText(FIRST_PRICE, '96');
  expect(screen.queryByText(/^لم يُرسل العرض/)).toBeNull();

  await pressControl('اعتماد نسختي');
  expect(screen.getByText('غيّر زميل ما يلي')).toBeOnTheScreen();
  expect(screen.getByText(/^خامة 0 · .20\smm/)).toBeOnTheScreen();
});

test('keeps both versions of a note on request', async () => {
  await openRequest();
  await typeText(INTERNAL_NOTE, 'يقبل خصمًا');
  await act(() => server.api.saveInternalNote({ requestId: 'r1', internalNote: 'لم يرد' }));
  await pressControl('الاحتفاظ بالنسختين');
  await runAutosave();

  expect(server.readDocuments().internal.internalNote).toBe('لم يرد\nيقبل خصمًا');
});

test("saves a note that is typed before leaving, although a colleague's save precedes it", async () => {
  await openRequest();
  const { saveInternalNote } = server.api;
  jest.spyOn(server.api, 'saveInternalNote').mockImplementationOnce(async (data) => {
    server.updateDocument('internal', { offerDraft: priceLine('line-0', '175') });
    return saveInternalNote(data);
  });
  await typeText(INTERNAL_NOTE, 'يقبل خصمًا');
  await leaveRequest();
  await advanceTime();

  expect(server.readDocuments().internal.internalNote).toBe('يقبل خصمًا');
  expect(listStoredPrices()).toEqual(['175', '100']);
});

test('reports a save that fails after leaving, and leads back to the text', async () => {
  await openRequest();
  jest
    .spyOn(server.api, 'saveInternalNote')
    .mockRejectedValueOnce(new DomainError('unreachable', 'no reply'));
  await typeText(INTERNAL_NOTE, 'يقبل خصمًا');
  await leaveRequest();

  await screen.findByText(/^لم يُحفظ تعديلك على الطلب .Q-000001/);
  await pressControl('فتح الطلب');
  expect(await screen.findByLabelText(INTERNAL_NOTE)).toHaveDisplayValue('يقبل خصمًا');
  await runAutosave();
  expect(server.readDocuments().internal.internalNote).toBe('يقبل خصمًا');
});

test('a change of thickness keeps a typed price and replaces a list price', async () => {
  const [firstLine, secondLine] = buildRequestedLines(2);
  await openRequest({ items: [{ ...firstLine, thicknessMm: undefined }, secondLine] });
  await typeText(FIRST_PRICE, '95');
  await pressControl('تحديد السُمك: خامة 0');
  await pressControl(/30\smm/, 'radio');
  await screen.findByText(/^بقي السعر المكتوب.* 140/);
  await pressControl('خيارات البند: خامة 1');
  await pressControl(/30\smm/, 'radio');
  await runAutosave();

  expect(screen.getAllByLabelText(/^سعر الوحدة/).map(({ props }) => props.value)).toEqual([
    '95',
    '140',
  ]);
  expect(readDraft().lines).toMatchObject([
    { thicknessMm: 30, unitPrice: '95' },
    { thicknessMm: 30, unitPrice: '140' },
  ]);
});

test('total area and weight follow the offered quantities and omit an unavailable line', async () => {
  await openRequest({ items: buildRequestedLines(3) });
  await typeText('الكمية: خامة 0', '٢٥');
  expect(screen.getByText(/^.45\sm².$/)).toBeOnTheScreen();

  await pressControl('خيارات البند: خامة 1');
  await pressControl('البند غير متاح');
  expect(screen.getByText(/^.35\sm².$/)).toBeOnTheScreen();
  // 35 m² × 20 mm × 2,675 kg/m³
  expect(screen.getByText('1.87 طن')).toBeOnTheScreen();
});

test.each([
  ['150', 0],
  ['175', 1],
])(
  "a colleague's offer at %s after a saved price of 150 gives %i warnings",
  async (price, expectedCount) => {
    await openRequest();
    await typeText(FIRST_PRICE, '١٥٠');
    await runAutosave();
    await sendAsColleague(priceLine('line-0', price));

    await screen.findByRole('button', { name: 'تعديل العرض' });
    expect(screen.queryAllByText(UNSENT_WARNING)).toHaveLength(expectedCount);
  },
);

test("shows the sent price, and not the list price, as a colleague's change", async () => {
  await openRequest();
  await typeText(FIRST_PRICE, '150');
  await runAutosave();
  await saveAsColleague(priceLine('line-0', '175'));
  await sendAsColleague(readDraft());

  await screen.findByRole('button', { name: 'تعديل العرض' });
  expect(screen.getAllByText(/^1\d\d$/).map(({ props }) => props.children)).toEqual(['150', '175']);
});

test('a send whose reply is lost gives no warning and leads to WhatsApp', async () => {
  await openRequest();
  const { changeRequestStatus } = server.api;
  const sendCall = jest
    .spyOn(server.api, 'changeRequestStatus')
    .mockRejectedValueOnce(new DomainError('unreachable', 'no reply'));
  await typeText(FIRST_PRICE, '150');
  await openConfirmation();
  await pressControl('تأكيد الإرسال');
  await act(() => changeRequestStatus(...sendCall.mock.lastCall));

  await screen.findByText('أرسل العرض إلى العميل');
  expect(screen.queryByText(UNSENT_WARNING, { includeHiddenElements: true })).toBeNull();
});

test("a keystroke or a colleague's save renders the fields of only its own line", async () => {
  await openRequest({ items: buildRequestedLines(30) });
  const listRenderedLines = () => [
    ...new Set(TextField.mock.calls.map(([{ label }]) => label.split(': ').at(-1))),
  ];
  await typeText('الكمية: خامة 1', '2');
  TextField.mockClear();
  await typeText('الكمية: خامة 1', '25');
  expect(listRenderedLines()).toEqual(['خامة 1']);

  await runAutosave();
  await saveAsColleague(priceLine('line-5', '20'));
  TextField.mockClear();
  await saveAsColleague(priceLine('line-5', '200'));
  expect(listRenderedLines().filter((name) => name.startsWith('خامة'))).toEqual(['خامة 5']);
});
