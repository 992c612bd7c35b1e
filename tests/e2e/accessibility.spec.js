import { changeRequestStatus } from '../../functions/src/requests/changeRequestStatus.js';
import { buildOfferLine } from '../support/offers.js';
import {
  auditAfterPress,
  auditDialog,
  auditRoute,
  expectAccessible,
} from './support/accessibility.js';
import { attachFiles } from './support/attachments.js';
import { buildCartLine, fillGuestDetails, seedCart } from './support/cart.js';
import { expect, signIn, test } from './support/index.js';
import { getButton, getCheckbox } from './support/locators.js';

const BILL_TEXT = 'الخامة,الكمية,الوحدة\nجلالة,10,م2\nإمبرادور,5,م2\nجلالة,7,';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('the catalog screens have no serious axe violation', async ({ page }) => {
  await page.goto('/');
  await expectAccessible(getHeading(page, 'اختر باللون'));
  await page.getByRole('searchbox').fill('جلالة');
  await getButton(page, 'أضف جلالة إلى المفضلة').click();
  await getCheckbox(page, 'قارن جلالة').click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await expectAccessible(getButton(page, 'قارن الآن'));

  await auditRoute('/catalog?colorFamily=green', getButton(page, 'إزالة فلتر أخضر'));
  await auditDialog(page, 'الفلاتر، 1');
  await auditDialog(page, 'الترتيب، الأحدث');
  await auditRoute('/favorites', getHeading(page, 'المفضلة'));
  await auditRoute('/compare', page.getByRole('table'));
  await auditDialog(page, 'أضف خامة');
  await auditRoute('/product/unknown', getHeading(page, 'لم نجد هذه الخامة'));
  await auditRoute('/product/galala', getHeading(page, 'خامات مشابهة'));
  await auditDialog(page, 'عرض بملء الشاشة');
  await auditDialog(page, 'أضف إلى طلب السعر', async () => {
    await page.getByRole('radio', { name: 'درج' }).click();
    await getButton(page, 'التشطيب والحرف').click();
    await expectAccessible(page.getByRole('img', { name: 'رسم الدرج' }));
    const worktopChip = page.getByRole('radio', { name: 'رخامة مطبخ' });
    await worktopChip.click();
    await expectAccessible(page.getByRole('img', { name: 'رسم الرخامة' }));
    await worktopChip.click();
    await auditAfterPress('احسب المساحة', getHeading(page, 'حاسبة المساحة'));
  });
  await page.setViewportSize({ width: 1440, height: 900 });
  await expectAccessible(getHeading(page, 'خامات مشابهة'));
});

test("a guest's cart, checkout and account screens have no serious axe violation", async ({
  page,
}) => {
  await seedCart(page, [buildCartLine(), buildCartLine({ id: 'unknown', nameAr: 'خامة مؤرشفة' })]);
  await page.goto('/cart');
  await expectAccessible(page.getByText('لم تعد متاحة'));
  await getButton(page, 'حذف خامة مؤرشفة').click();
  await auditDialog(page, 'خيارات جلالة');
  await getButton(page, 'إتمام الطلب').click();
  await getButton(page, /^التوريد والتركيب/).click();
  await getButton(page, 'أرفق مخططات أو صورًا').click();
  await attachFiles(page);
  await expect(page.getByText('تم الرفع').last()).toBeVisible();
  await auditAfterPress('إرسال الطلب', page.getByText('أدخل المدينة'));
  await fillGuestDetails(page);
  await auditAfterPress('إرسال الطلب', getHeading(page, 'استلمنا طلبك'));

  await auditRoute('/import', getButton(page, 'لصق الخلايا'));
  await page.getByRole('textbox').fill(BILL_TEXT);
  await auditAfterPress('مراجعة الصفوف', getHeading(page, 'مراجعة الجدول'));
  await auditRoute('/contact', getButton(page, 'نسخ العنوان'));
  await auditRoute('/cart', getHeading(page, 'سلة عرض السعر فارغة'));
  await auditAfterPress('مشروع جديد', getButton(page, 'إنشاء المشروع'));
  await page.getByRole('dialog').getByRole('textbox').fill('فيلا التجمع');
  await getButton(page, 'إنشاء المشروع').click();
  await auditDialog(page, 'المشروع الحالي: فيلا التجمع');
  for (const [path, heading] of [
    ['/requests', 'طلباتي'],
    ['/profile', 'حسابي'],
    ['/account/sign-in', 'تسجيل الدخول'],
    ['/account/register', 'إنشاء حساب'],
    ['/account/reset-password', 'استعادة كلمة المرور'],
    ['/privacy', 'سياسة الخصوصية'],
    ['/terms', 'شروط الاستخدام'],
    ['/unknown', 'هذه الصفحة غير موجودة'],
  ]) {
    await auditRoute(path, getHeading(page, heading));
  }
});

test("a customer's screens have no serious axe violation", async ({
  page,
  backend,
  createUser,
  createRequest,
}) => {
  const [user, staff] = await Promise.all([createUser(), createUser({ role: 'staff' })]);
  const submittedRequest = await createRequest({ user });
  const { id: requestId, number: requestNumber, items } = await createRequest({ user });
  await backend.callHandler(changeRequestStatus, staff, {
    requestId,
    status: 'offer_sent',
    offer: {
      lines: [
        buildOfferLine(items[0], { quantity: 90 }),
        buildOfferLine(items[0], { id: 'thicker', baseLineId: items[0].id, thicknessMm: 30 }),
        { id: 'delivery', kind: 'service', label: 'نقل', unitPrice: 1500, isOptional: true },
      ],
      vatPercent: 14,
      validUntil: '2099-01-21',
    },
  });
  await seedCart(page, [buildCartLine(undefined, items[0])]);
  await signIn(page, user, '/requests');
  await expectAccessible(page.getByRole('link', { name: submittedRequest.number }));

  await auditRoute('/', page.getByText(requestNumber));
  await auditRoute('/notifications', page.getByRole('button', { name: 'غير مقروء' }));
  await auditRoute(`/request/${requestId}`, getButton(page, 'واتساب'));
  await auditDialog(page, 'قبول العرض');
  await auditDialog(page, 'اطلب مرة أخرى');
  await auditRoute(`/request/${submittedRequest.id}`, getButton(page, 'إلغاء الطلب'));
  await auditDialog(page, 'إلغاء الطلب');
  await auditRoute('/checkout', getButton(page, 'تعديل بياناتي'));
  await auditRoute('/profile', getButton(page, 'تسجيل الخروج'));
  await auditRoute('/account/edit', getButton(page, 'حفظ'));
  await auditRoute('/account/delete', getButton(page, 'حذف حسابي نهائيًا'));
});

test('the keyboard never enters an inactive tab', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await getButton(page, 'تسجيل الدخول').press('Shift+Tab');
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});
