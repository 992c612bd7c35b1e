import {
  MAX_LIST_PRICE,
  MAX_RAISE_PERCENT,
  MAX_REDUCTION_PERCENT,
  MAX_ROUNDING_STEP,
} from '@marmar/domain/catalog/catalogLimits';

import { formatNumber } from './numbers';

export const listPrices = {
  basis: 'سعر المتر بالجنيه قبل الضريبة',
  unpriced: 'بلا سعر',
  loadFailed: 'تعذّر تحميل السعر',
  categoryFilter: 'القسم',
  typeFilter: 'النوع',
};

export const priceAdjustment = {
  title: 'تعديل الأسعار',
  scopeHint: 'لتعديل بعضها فقط، اختر قسمًا أو نوعًا أو ابحث في قائمة الخامات.',
  direction: 'التعديل',
  directions: { raise: 'زيادة', lower: 'خفض' },
  percent: 'النسبة',
  roundingStep: 'التقريب لأقرب (ج.م)',
  piastre: 'قرش',
  preview: 'معاينة الأسعار',
  changeLabel: (priceText, newPriceText) => `من ${priceText} إلى ${newPriceText}`,
  outOfRangeTag: 'خارج الحدود، لن تتغير',
  review: 'مراجعة التعديل',
  roundedTo: (stepText) => `بالتقريب لأقرب ${stepText}`,
  outcomes: {
    changed: 'تتغير أسعارها',
    unchanged: 'يعيدها التقريب إلى سعرها',
    outOfRange: 'خارج الحدود',
    unpriced: 'بلا سعر',
  },
  outOfRange: (namesText) =>
    `تبقى بأسعارها لأن سعرًا لها يصبح صفرًا أو يتجاوز ${formatNumber(MAX_LIST_PRICE)} ج.م: ${namesText}`,
  reversed: (namesText) =>
    `التقريب يحرّك سعرًا عكس الاتجاه الذي اخترته في: ${namesText}. اختر تقريبًا أصغر لتتجنب ذلك.`,
  stale: (namesText) => `لم يشملها التعديل لأنها تغيّرت بعد المراجعة: ${namesText}`,
  offersUnchanged: 'العروض المرسلة والمسودات المحفوظة تبقى بأسعارها.',
  apply: 'تطبيق الأسعار الجديدة',
  latest: (detailsText) => `آخر تعديل: ${detailsText}`,
  compounds: (detailsText) => `سبق اليوم تعديل آخر: ${detailsText}. النسبة الجديدة تُحسب فوقه.`,
  running: 'جارٍ تعديل الأسعار',
  unfinished: 'تعديل أسعار لم يكتمل بعد',
  resume: 'إكمال التعديل',
  resumeHint: 'الإكمال يعدّل الخامات الباقية فقط.',
  complete: 'تم تعديل الأسعار',
  nothingChanged: 'لم يتغير أي سعر',
};

export const priceAdjustmentErrors = {
  'price-percent-range': `من 0.01 إلى ${MAX_RAISE_PERCENT} للزيادة و${MAX_REDUCTION_PERCENT} للخفض، بخانتين عشريتين`,
  'rounding-step-range': `التقريب من قرش إلى ${formatNumber(MAX_ROUNDING_STEP)} ج.م`,
  'adjustment-id-taken': 'وصل تعديلك السابق بالفعل. راجع الأسعار في قائمة الخامات قبل تعديل آخر.',
};
