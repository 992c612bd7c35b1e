import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from './support/index.js';

const EXPECTED_LINES = [
  /كرارة إيطالي.*60\s×\s60\scm.*20\smm.*m²/s,
  /جلالة.*80\s×\s40\scm.*20\smm.*m²/s,
  /أحمر أسوان.*30\smm.*لوح/s,
];
const EXPECTED_QUANTITIES = ['30', '85.5', '12'];

const getFixturePath = (fileName) =>
  fileURLToPath(new URL(`../fixtures/bills/${fileName}`, import.meta.url));
const getRow = (page, rowNumber) =>
  page.getByRole('group', { name: `الصف ${rowNumber}`, exact: true });
const confirmImport = (page) => page.getByRole('button', { name: 'أضف إلى السلة' }).click();

function createBillText(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `جلالة\t10\tم2\t${40 + index}×30`);
  return ['الخامة\tالكمية\tالوحدة\tالمقاس', ...rows].join('\n');
}

async function pickFixture(page, fileName) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'اختيار ملف' }).click();
  await (await fileChooserPromise).setFiles(getFixturePath(fileName));
}

async function pasteText(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await page.getByRole('button', { name: 'لصق الخلايا' }).click();
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('each sample file gives the same three lines, offline', async ({
  page,
  context,
  consoleMonitor,
}) => {
  consoleMonitor.allowNetworkFailures();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'رخام مصري' })).toBeVisible();
  await page.getByRole('tab', { name: 'السلة' }).click();
  await expect(page.getByRole('button', { name: 'استيراد جدول كميات' })).toBeVisible();
  await context.setOffline(true);
  for (const fileName of [
    'boq-clean.csv',
    'boq-windows-1256.csv',
    'boq-pasted.tsv',
    'boq-descriptions.tsv',
  ]) {
    await page.getByRole('button', { name: 'استيراد جدول كميات' }).click();
    if (fileName.endsWith('.csv')) await pickFixture(page, fileName);
    else await pasteText(page, readFileSync(getFixturePath(fileName), 'utf8'));
    await confirmImport(page);
    await expect(page.getByRole('listitem')).toHaveText(EXPECTED_LINES);
    for (const [index, quantity] of EXPECTED_QUANTITIES.entries())
      await expect(page.getByRole('textbox').nth(index)).toHaveValue(quantity);
    for (const name of ['أحمر أسوان', 'جلالة', 'كرارة إيطالي']) {
      await page.getByRole('button', { name: new RegExp(`^حذف .*${name}$`) }).click();
    }
  }
});

test('invalid rows are fixed or skipped in the review', async ({ page }) => {
  await page.goto('/import');
  await pickFixture(page, 'boq-errors.csv');
  await expect(page.getByRole('group')).toHaveText([
    /جاهز/,
    /أكثر من خامة/,
    /لم نجد هذه الخامة/,
    /السُمك غير متاح/,
    /كمية أكبر من 0/,
  ]);

  await getRow(page, 3).getByRole('button', { name: 'كشمير جولد' }).click();
  await getRow(page, 4).getByRole('button', { name: 'تخطي' }).click();
  await getRow(page, 5).getByRole('button', { name: 'تعديل' }).click();
  await page.getByRole('radio', { name: /30\smm/ }).click();
  await page.getByRole('button', { name: 'حفظ التعديل' }).click();
  await getRow(page, 6).getByRole('button', { name: 'تعديل' }).click();
  await page.getByRole('textbox', { name: 'الكمية' }).fill('7');
  await page.getByRole('button', { name: 'حفظ التعديل' }).click();
  await confirmImport(page);
  await expect(page.getByRole('listitem')).toHaveText([
    /جلالة/,
    /كشمير جولد/,
    /كلاكتا.*30\smm/,
    /سماحة/,
  ]);
  await expect(page.getByRole('textbox', { name: 'كمية سماحة' })).toHaveValue('7');
});

test('unread text is highlighted and accepted, a unit is chosen, and an ignored row is restored', async ({
  page,
}) => {
  await page.goto('/import');
  await pasteText(page, 'جلالة 4 شقق 90 م2\nسيلفيا 120 متر\nإجمالي سماحة 30 م2');
  await expect(getRow(page, 1).getByTestId('unused-text')).toHaveText('4 شقق');
  await getRow(page, 1).getByRole('button', { name: 'القراءة صحيحة' }).click();
  await page
    .getByRole('radiogroup', { name: 'ما وحدة الكمية في الصف 2؟' })
    .getByRole('radio', { name: 'متر طولي' })
    .click();
  await page.getByRole('radio', { name: 'عناوين وإجماليات' }).click();
  await getRow(page, 3).getByRole('button', { name: 'استعادة كبند' }).click();
  await confirmImport(page);
  await expect(page.getByRole('listitem')).toHaveText([/جلالة/, /سيلفيا/, /سماحة/]);
});

test('a clean 30-row bill goes from the empty cart to Checkout in four taps', async ({ page }) => {
  await page.goto('/cart');
  await page.getByRole('button', { name: 'استيراد جدول كميات' }).click();
  await pasteText(page, createBillText(30));
  await confirmImport(page);
  await page.getByRole('button', { name: 'إتمام الطلب' }).click();
  await expect(page).toHaveURL('/checkout');
  await expect(page.getByText(/^30 بندًا.*300\sm²/)).toBeVisible();
});

test('past 30 lines the user chooses the rows, and the rest survive a restart', async ({
  page,
}) => {
  await page.goto('/import');
  await pasteText(page, createBillText(32));
  await getRow(page, 2).getByRole('checkbox').click();
  await page.getByRole('radio', { name: 'للطلب التالي (3)' }).click();
  await getRow(page, 33).getByRole('checkbox').click();
  await getRow(page, 32).getByRole('checkbox').click();
  await expect(page.getByRole('alert')).toContainText('يتسع الطلب');
  await confirmImport(page);
  await expect(page.getByRole('listitem')).toHaveCount(30);

  await page.reload();
  await page.getByRole('button', { name: 'متابعة الاستيراد' }).click();
  await expect(page.getByRole('group')).toHaveText([/الصف 2:/, /الصف 32:/]);
});
