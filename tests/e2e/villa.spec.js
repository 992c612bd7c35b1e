import { attachFiles, PLAN_FILE } from './support/attachments.js';
import { readConfirmedNumber } from './support/cart.js';
import { openRequest } from './support/dashboard.js';
import { expect, generatePhone, signIn, test } from './support/index.js';
import { clickButton, getButton, getCheckbox, getTextbox } from './support/locators.js';

const MAX_TAP_COUNT = 60;
// Choosing the file in the system's dialog, which the page does not see.
const FILE_DIALOG_TAP_COUNT = 1;

/** Runs in the page. Every press counts, as does a key that moves the focus. */
function installTapCounter() {
  globalThis.tapCount = 0;
  addEventListener('pointerdown', () => (globalThis.tapCount += 1), true);
  addEventListener(
    'keydown',
    ({ key }) => (globalThis.tapCount += Number(['Enter', 'Tab'].includes(key))),
    true,
  );
}

/** Steps that never move the focus without a counted tap, as `fill` would. */
function createSteps(page) {
  async function typeInFocused(label, text) {
    await expect(getTextbox(page, label)).toBeFocused();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.insertText(text);
  }
  async function searchStone(name, scope = page.getByRole('dialog')) {
    await scope.getByRole('searchbox').click();
    await page.keyboard.insertText(name);
    await clickButton(scope, name);
  }
  return {
    typeInFocused,
    searchStone,
    async tapAndType(label, text) {
      await getTextbox(page, label).click();
      await typeInFocused(label, text);
    },
    tapChip: (name) => page.getByRole('radio', { name, exact: true }).click(),
    saveAndContinue: () => clickButton(page, 'حفظ وبند آخر'),
  };
}

const ROOM_SIDES = [
  ['8', '6'],
  ['4.5', '4'],
  ['4', '3.5'],
  ['4', '3'],
];

// Each line's title, quantity and details.
const EXPECTED_LINES = [
  ['أرضية · جلالة', '101.2', '60 × 60 cm · 20 mm'],
  ['وزرة · جلالة', '70.4', 'العرض 10 cm · 20 mm'],
  ['نائمة · تريستا بيج', '22', '120 × 33 cm · 30 mm · نصف ملفوف'],
  ['قائمة · تريستا بيج', '22', '120 × 15 cm · 20 mm'],
  ['جلسة شباك · جلالة', '9', '150 × 25 cm · 30 mm'],
  ['عتبة باب · أسود أسوان', '7', '90 × 15 cm · 20 mm'],
  ['واجهة · صني منيا', '180', '80 × 40 cm · 20 mm'],
  ['واجهة · ترافرتينو', '180', 'بديل', '80 × 40 cm · 20 mm'],
  [
    'رخامة مطبخ · جلاكسي',
    '3.35',
    '20 mm · شكل L · 320 + 210 cm · عمق 60 cm · وزرة 10 cm · طرف ظاهر يمينًا',
    'فتحة حوض في الضلع 1 · فتحة بوتاجاز في الضلع 2 · طول الحرف 4.7 m · ملفوف',
    'تلزم وصلة في الضلع 1،',
  ],
];

test(`a guest sends a whole villa in at most ${MAX_TAP_COUNT} taps, and staff see every detail`, async ({
  page,
  openContext,
  createUser,
}, testInfo) => {
  const { typeInFocused, searchStone, tapAndType, tapChip, saveAndContinue } = createSteps(page);
  await page.addInitScript(installTapCounter);
  await page.goto('/');

  await searchStone('جلالة', page);
  await clickButton(page, 'أضف إلى طلب السعر');
  await tapChip('أرضية');
  for (const [index, [lengthText, widthText]] of ROOM_SIDES.entries()) {
    await clickButton(page, index === 0 ? 'احسب المساحة' : 'إضافة غرفة');
    await typeInFocused(`طول الغرفة ${index + 1}`, lengthText);
    await tapAndType(`عرض الغرفة ${index + 1}`, widthText);
  }
  await getCheckbox(page, 'أضف وزرة بمحيط الغرف').click();
  await clickButton(page, 'اعتمد المساحة');
  await saveAndContinue();

  await searchStone('تريستا بيج');
  await tapChip('درج');
  await typeInFocused('عدد الدرجات', '22');
  await clickButton(page, 'التشطيب والحرف');
  await tapChip('نصف ملفوف');
  await saveAndContinue();

  await clickButton(page.getByRole('dialog'), 'جلالة');
  await tapChip('جلسة شباك');
  await typeInFocused('الكمية', '9');
  await tapAndType('الطول', '150');
  await saveAndContinue();

  await searchStone('أسود أسوان');
  await tapChip('عتبة باب');
  await typeInFocused('الكمية', '7');
  await saveAndContinue();

  await searchStone('صني منيا');
  await tapChip('واجهة');
  await typeInFocused('الكمية', '180');
  await clickButton(page, 'سعّر خامة بديلة');
  await searchStone('ترافرتينو');
  await saveAndContinue();

  await searchStone('جلاكسي');
  await tapChip('رخامة مطبخ');
  await typeInFocused('الطول', '320');
  await tapChip('شكل L');
  await typeInFocused('طول الضلع 2', '210');
  await clickButton(page, 'أضف فتحة حوض');
  await clickButton(page, 'أضف فتحة بوتاجاز');
  await tapChip('ملفوف');
  await tapChip('الأيمن');
  await clickButton(page, 'أضف إلى السلة');

  await page.getByRole('tab', { name: 'السلة' }).click();
  await expect(page.getByRole('img', { name: 'رسم الرخامة' })).toContainText('320');
  await clickButton(page, 'إتمام الطلب');
  await tapAndType('الاسم', 'عميل تجريبي');
  await tapAndType('رقم الهاتف', generatePhone());
  await tapAndType('المدينة', 'القاهرة');
  await clickButton(page, 'أرفق مخططات أو صورًا');
  await attachFiles(page);
  await expect(page.getByText('تم الرفع').last()).toBeVisible();
  await clickButton(page, 'إرسال الطلب');
  const number = await readConfirmedNumber(page);

  const tapCount = (await page.evaluate(() => globalThis.tapCount)) + FILE_DIALOG_TAP_COUNT;
  testInfo.annotations.push({ type: 'tapCount', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  const staffPage = await openContext();
  await signIn(staffPage, await createUser({ role: 'staff' }));
  await openRequest(staffPage, { number });
  await expect(staffPage.getByRole('img', { name: 'رسم الرخامة' }).first()).toContainText('210');
  await expect(getButton(staffPage, `فتح ${PLAN_FILE.name}`)).toBeVisible();
  let remainingText = (await staffPage.locator('body').innerText())
    .replace(/[\u2066\u2069]/g, '')
    .replaceAll('\u00A0', ' ');
  for (const [title, quantity, ...details] of EXPECTED_LINES) {
    await expect(getTextbox(staffPage, `الكمية: ${title}`)).toHaveValue(quantity);
    // Each text must follow the previous one, so a detail under the wrong title fails.
    for (const expected of [title, ...details]) {
      expect(remainingText).toContain(expected);
      remainingText = remainingText.slice(remainingText.indexOf(expected) + expected.length);
    }
  }
});
