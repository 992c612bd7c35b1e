import { VILLA_LINES } from '../../dev/seed/villaLines.js';
import {
  auditAfterPress,
  auditDialog,
  auditRoute,
  expectAccessible,
  navigateInPage,
} from './support/accessibility.js';
import { buildPngFile, pickFiles } from './support/admin.js';
import { DESKTOP_VIEWPORT, fillPlainTotal, getInboxRow, sendOffer } from './support/dashboard.js';
import { buildRequestLine, expect, signIn, test } from './support/index.js';
import { getButton, getTextbox } from './support/locators.js';

const MAX_TAB_COUNT = 15;
const PRODUCT = { id: 'galala', nameAr: 'جلالة' };

/** A text field's indicator is drawn on its frame, which is the parent of the input. */
function hasFocusIndicator(element) {
  return [element, element.parentElement]
    .map((node) => getComputedStyle(node))
    .some(({ outlineStyle, outlineWidth }) => outlineStyle !== 'none' && outlineWidth !== '0px');
}

/** Presses Tab until `locator` has the focus, and expects a visible focus at every stop. */
async function tabToControl(locator) {
  const page = locator.page();
  const focusedControl = page.locator(':focus');
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press('Tab');
    await expect(focusedControl).toBeInViewport();
    await expect.poll(() => focusedControl.evaluate(hasFocusIndicator)).toBe(true);
    if (await locator.and(focusedControl).isVisible()) break;
  }
  await expect(locator).toBeFocused();
}

/** Expects `field` to have the focus with its text selected, then replaces it and presses Enter. */
async function typeAndSubmit(field, text) {
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', (await field.inputValue()).length);
  await field.page().keyboard.insertText(text);
  await field.page().keyboard.press('Enter');
}

test('staff price and send an offer from the inbox by keyboard alone', async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const staff = await createUser({ role: 'staff' });
  const request = await createRequest({
    items: [10, 4].map((quantity, index) =>
      buildRequestLine(PRODUCT, { quantity, unit: index === 0 ? 'm2' : 'piece' }),
    ),
  });
  const { keyboard } = page;
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signIn(page, staff);

  await tabToControl(page.getByRole('searchbox'));
  await keyboard.insertText(request.number);
  await expect(page.getByText('البحث يشمل كل الطلبات')).toBeVisible();
  await tabToControl(getInboxRow(page, request));
  await keyboard.press('Enter');
  await expect(getButton(page, 'تغيير الحالة')).toBeVisible();
  await keyboard.press('Tab');
  await expect(getButton(page, 'تغيير الحالة')).toBeFocused();

  const priceFields = getTextbox(page, 'سعر الوحدة: جلالة');
  await tabToControl(priceFields.first());
  await typeAndSubmit(priceFields.first(), '700');
  await typeAndSubmit(priceFields.last(), '250');
  await typeAndSubmit(getTextbox(page, 'الخصم'), '500');
  await tabToControl(getButton(page, 'إرسال العرض'));
  await keyboard.press('Enter');
  await expect(getButton(page, 'تأكيد الإرسال')).toBeInViewport();
  await tabToControl(getButton(page, 'تأكيد الإرسال'));
  await keyboard.press('Enter');

  await expect(getButton(page, 'إرسال عبر واتساب')).toBeInViewport();
  await tabToControl(getButton(page, 'إرسال عبر واتساب'));
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await backend.readDocument(`requests/${request.id}`)).toMatchObject({
    status: 'offer_sent',
    offer: { lines: [{ amount: 7000 }, { amount: 1000 }], total: 8550 },
  });
});

test('the sales screens have no serious axe violation', async ({
  page,
  createUser,
  createRequest,
}) => {
  const worktopLine = VILLA_LINES.find(({ purpose }) => purpose === 'worktop');
  const request = await createRequest({ items: [buildRequestLine(PRODUCT), worktopLine] });
  await createRequest({ guest: request.guest });
  await signIn(page, await createUser({ role: 'staff' }));
  await page.getByRole('searchbox').fill(request.number);
  await expectAccessible(getInboxRow(page, request));
  await auditAfterPress('تحديد', getButton(page, 'إسناد'));
  await getButton(page, 'إنهاء التحديد').click();
  await auditRoute('/admin/more', getButton(page, 'واجهة العملاء'));
  await auditRoute('/admin/team', page.getByText('هذه الصفحة للمدير فقط.'));
  await auditRoute('/admin/reports', page.getByRole('group', { name: 'نسبة البيع' }));

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await auditRoute('/admin/requests/new', page.getByRole('link', { name: 'Q-' }));
  await page.getByRole('searchbox').fill(request.number);
  await auditDialog(page, 'إضافة خامة');
  await getInboxRow(page, request).click();
  await getButton(page, 'إضافة خدمة: أخرى').click();
  await auditAfterPress('إرسال العرض', page.getByText('أدخل السعر'));
  await getButton(page, 'خيارات البند: أخرى').click();
  await getButton(page, 'حذف البند').click();
  await auditDialog(page, 'خيارات البند: جلالة');
  await auditDialog(page, 'المسؤول: لا أحد');
  await auditDialog(page, 'متابعة');
  await auditDialog(page, 'السجل');
  await auditDialog(page, 'لصق جدول كميات');
  await auditDialog(page, /^سارٍ حتى/);
  await auditDialog(page, 'تغيير الحالة', () =>
    auditAfterPress('إغلاق الطلب', page.getByRole('radio', { name: 'لم يتم البيع' })),
  );
  await fillPlainTotal(page, '1000');
  await auditDialog(page, 'إرسال العرض');
  await sendOffer(page, '1,000');
  await expectAccessible(getButton(page, 'إرسال عبر واتساب'));
  await getButton(page, 'إغلاق').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(getButton(page, 'تعديل العرض'));
  await auditDialog(page, 'تمديد الصلاحية');
});

test('the administration screens have no serious axe violation', async ({
  page,
  createUser,
  createProduct,
}) => {
  const admin = await createUser({ role: 'admin' });
  // The previews screen lists only products without previews, and every sample stone has them.
  await createProduct();
  await signIn(page, admin, '/admin/company');
  await expectAccessible(getButton(page, 'حفظ'));
  await auditRoute('/admin/services', getTextbox(page, 'حرف ملفوف'));
  await auditRoute('/admin/setup', getButton(page, 'أرسل إشعارًا تجريبيًا'));
  await auditRoute('/admin/team', getButton(page, `${admin.name}، مدير`));
  await auditDialog(page, 'إضافة عضو');
  await auditDialog(page, `${admin.name}، مدير`);
  await auditRoute('/admin/categories', getButton(page, 'تعديل رخام مصري'));
  await auditDialog(page, 'تعديل رخام مصري');

  await navigateInPage(page, '/admin/products');
  await page.getByRole('searchbox', { name: 'ابحث في الخامات' }).fill(PRODUCT.nameAr);
  await expectAccessible(getButton(page, 'أرشفة جلالة'));
  await auditDialog(page, 'أرشفة جلالة');
  await auditDialog(page, 'أدوات');
  await auditAfterPress('تعديل جلالة', getButton(page, 'إضافة سُمك'));

  await auditRoute('/admin/products/import', getButton(page, 'اختيار ملف'));
  await pickFiles(page, 'اختيار ملف', {
    name: 'catalog.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('الاسم,سعر 20 مم\nجلالة,700\nخامة مجهولة,500'),
  });
  await expectAccessible(page.getByText('خامة مجهولة'));
  await auditRoute('/admin/products/prices', getButton(page, 'مراجعة التعديل'));
  await auditRoute('/admin/products/tiers', page.getByText('حدود المستويات بالجنيه'));
  await auditRoute('/admin/products/previews', getButton(page, 'اختيار الصورة الأولى للكل'));
  await auditRoute('/admin/products/photos', getButton(page, 'اختيار الصور'));
  await pickFiles(
    page,
    'اختيار الصور',
    await Promise.all(['جلالة.png', 'unknown.png'].map(buildPngFile)),
  );
  await expectAccessible(page.getByText('لا توجد خامة بهذا الاسم'));
});

test('an invalid field under the Save bar is scrolled clear of it, with its error', async ({
  page,
  createUser,
}) => {
  await signIn(page, await createUser({ role: 'admin' }), '/admin/services');
  const field = page.getByRole('textbox').nth(12);
  await field.fill('-5');
  await field.evaluate((input) => {
    input.scrollIntoView({ block: 'end' });
    input.blur();
  });
  await getButton(page, 'حفظ').click();

  await expect(field).toBeFocused();
  const isErrorUncovered = (input) => {
    const error = document.getElementById(input.getAttribute('aria-describedby'));
    const { x, width, bottom } = error.getBoundingClientRect();
    return error.contains(document.elementFromPoint(x + width / 2, bottom - 1));
  };
  await expect.poll(() => field.evaluate(isErrorUncovered)).toBe(true);
});
