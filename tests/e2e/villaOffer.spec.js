import { PRICING_SETTINGS } from '../../dev/seed/pricingSettings.js';
import { VILLA_LINES } from '../../dev/seed/villaLines.js';
import { readWorkbookRecords } from '../support/spreadsheets.js';
import { getInboxRow, sendOffer } from './support/dashboard.js';
import { expect, signIn, test } from './support/index.js';
import { clickButton } from './support/locators.js';
import { printOffer } from './support/printing.js';

const MAX_TAP_COUNT = 5;

// [product id, thickness in mm, cm² in a unit, units]
const STONES = [
  ['galala', 20, 10_000, 101.2],
  ['galala', 20, 100 * 10, 70.4],
  ['triesta-beige', 30, 120 * 33, 22],
  ['triesta-beige', 20, 120 * 15, 22],
  ['galala', 30, 150 * 25, 9],
  ['black-aswan', 20, 90 * 15, 7],
  ['black-galaxy', 20, 10_000, 3.35],
];
const FABRICATION = {
  edge_half_bullnose: 22 * 1.2,
  edge_bullnose: 4.7,
  cutout_sink: 1,
  cutout_hob: 1,
};
const INSTALLATION = {
  installation_floor: 101.2,
  installation_skirting: 70.4,
  installation_tread: 22 * 1.2,
  installation_riser: 22 * 1.2,
  installation_sill: 9 * 1.5,
  installation_threshold: 7 * 0.9,
  installation_facade: 180,
  installation_worktop: 3.35,
};

/** Sums whole piastres and adds 14% VAT, without the domain package. */
async function calculateTotal(backend, facadeProductId, serviceQuantities) {
  let piastres = 0;
  for (const [id, thicknessMm, areaCm2, quantity] of [
    ...STONES,
    [facadeProductId, 20, 10_000, 180],
  ]) {
    const { pricesPerM2 } = await backend.readDocument(`prices/${id}`);
    piastres += Math.round(Math.round((pricesPerM2[thicknessMm] * areaCm2) / 100) * quantity);
  }
  for (const [serviceId, quantity] of Object.entries(serviceQuantities))
    piastres += Math.round(PRICING_SETTINGS.servicePrices[serviceId] * 100 * quantity);
  return (piastres + Math.round((piastres * 14) / 100)) / 100;
}

const formatTotal = (total) =>
  total.toLocaleString('en-US', { minimumFractionDigits: Number.isInteger(total) ? 0 : 2 });

test(`a villa becomes an offer in at most ${MAX_TAP_COUNT} taps, and its accepted selection has one total on the screen, PDF, message, report and export`, async ({
  page,
  openContext,
  backend,
  consoleMonitor,
  createUser,
  createRequest,
}) => {
  const [customer, staff] = await Promise.all([createUser(), createUser({ role: 'staff' })]);
  const baseTotal = await calculateTotal(backend, 'sunny-menia', FABRICATION);
  const acceptedTotal = await calculateTotal(backend, 'travertine', {
    ...FABRICATION,
    ...INSTALLATION,
  });
  await signIn(page, staff);
  const request = await createRequest({ user: customer, items: VILLA_LINES, installation: 'both' });

  await page.evaluate(() => {
    globalThis.inputEvents = [];
    for (const type of ['pointerdown', 'keydown', 'input'])
      addEventListener(type, () => globalThis.inputEvents.push(type), true);
  });
  await getInboxRow(page, request).click();
  await sendOffer(page, formatTotal(baseTotal));
  const inputEvents = await page.evaluate(() => globalThis.inputEvents);
  expect(new Set(inputEvents)).toEqual(new Set(['pointerdown']));
  expect(inputEvents.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  test.info().annotations.push({ type: 'taps', description: String(inputEvents.length) });

  const customerPage = await openContext();
  await signIn(customerPage, customer, `/request/${request.id}`);
  const offerCard = customerPage.getByRole('group', { name: 'عرض السعر', exact: true });
  await expect(offerCard).toContainText(formatTotal(baseTotal));
  await expect(offerCard).toContainText(/دفعة مقدمة.*قبول العرض/s);
  await offerCard.getByRole('radio', { name: 'ترافرتينو' }).click();
  await expect(offerCard).toContainText(
    formatTotal(await calculateTotal(backend, 'travertine', FABRICATION)),
  );
  await offerCard.getByRole('checkbox', { name: 'مع التركيب' }).click();
  await expect(offerCard).toContainText(formatTotal(acceptedTotal));
  await customerPage.reload();
  await expect(offerCard).toContainText(formatTotal(acceptedTotal));
  await clickButton(customerPage, 'قبول العرض');
  await expect(customerPage.getByRole('dialog')).toContainText(
    new RegExp(`ترافرتينو.*مع التركيب.*${formatTotal(acceptedTotal)}`),
  );
  await clickButton(customerPage, 'إرسال الرد');

  await clickButton(page, 'إغلاق الطلب');
  await expect(page.getByRole('dialog')).toContainText(formatTotal(acceptedTotal));
  await clickButton(page.getByRole('dialog'), 'إغلاق الطلب');
  await expect(page.getByText(`تم البيع · ${formatTotal(acceptedTotal)}`)).toBeVisible();
  expect(await backend.readDocument(`requests/${request.id}`)).toMatchObject({
    assigneeId: staff.uid,
    offer: { total: baseTotal },
    offerResponses: [{ decision: 'accepted', total: acceptedTotal }],
  });

  const acceptedTotalText = `${formatTotal(acceptedTotal)}\\sج.م`;
  expect(await printOffer(customerPage, consoleMonitor)).toMatchObject({
    text: expect.stringMatching(
      new RegExp(
        `الاختيار المعتمد: واجهة · ترافرتينو.*مع التركيب.*${staff.name}.*${acceptedTotalText}\\s+فقط`,
        's',
      ),
    ),
    loadedImageCount: VILLA_LINES.length + 1,
  });
  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await clickButton(page, 'واتساب');
  expect(new URL(await page.evaluate(() => window.openedUrl)).searchParams.get('text')).toMatch(
    new RegExp(`${acceptedTotalText}\\n.*ترافرتينو.*مع التركيب`),
  );

  await page.goto('/admin/reports');
  await expect(page.getByRole('group', { name: staff.name })).toContainText(
    new RegExp(`قيمة العروض${acceptedTotalText}.*قيمة المبيعات${acceptedTotalText}`),
  );
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'تصدير طلبات الفترة' }).click();
  const [requestRows, lineRows] = (
    await readWorkbookRecords(await (await downloadPromise).path())
  ).map((rows) => rows.filter((row) => row['رقم الطلب'] === request.number));
  expect(requestRows).toMatchObject([
    { 'إجمالي العرض (ج.م)': acceptedTotal, 'قيمة البيع (ج.م)': acceptedTotal },
  ]);
  const amounts = [...lineRows.map((row) => row['القيمة'] ?? 0), requestRows[0]['الضريبة (ج.م)']];
  expect(amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0) / 100).toBe(
    acceptedTotal,
  );
});
