/** The product's fields with their Arabic texts. */
import { PRODUCT_FIELDS } from '@marmar/domain/catalog/productFields';

import { strings } from './index';

/**
 * `label` and `hint` are the form's, and `header` replaces `label` in the spreadsheet. A field with
 * a `specLabel` has a row in the spec table and the comparison, in this order.
 */
const FIELD_TEXTS = {
  nameAr: { label: 'اسم الخامة', header: 'الاسم' },
  categoryId: { label: 'القسم' },
  aliases: { label: 'أسماء أخرى', hint: 'للبحث، بالعربية أو الإنجليزية. اسم في كل سطر.' },
  description: { label: 'الوصف' },
  suitableUses: {
    label: 'الاستخدامات',
    specLabel: 'تناسب',
    hint: 'يرى العميل تنبيهًا إن طلب الخامة لغير ما تحدّده هنا.',
    valueLabels: strings.stoneUses,
  },
  priceTier: {
    label: 'مستوى السعر',
    specLabel: 'مستوى السعر',
    hint: 'يراه العملاء، ولا يرون السعر نفسه.',
    valueLabels: strings.priceTiers,
  },
  type: { label: 'النوع', specLabel: 'النوع', valueLabels: strings.stoneTypes },
  origin: { label: 'المنشأ', specLabel: 'المنشأ', valueLabels: strings.origins },
  colorFamily: { label: 'اللون', specLabel: 'اللون', valueLabels: strings.colorFamilies },
  finish: { label: 'التشطيب', specLabel: 'التشطيب', valueLabels: strings.finishes },
  thicknessesMm: { label: 'السمك', specLabel: 'السُمك المتاح' },
  slabLengthCm: { label: 'طول اللوح', specLabel: 'مقاس اللوح' },
  slabWidthCm: { label: 'عرض اللوح' },
  densityKgM3: { label: 'الكثافة', specLabel: 'الكثافة', hint: 'يُحسب منها وزن الطلب.' },
  imageKeys: { label: strings.imageAdmin.title },
  textureImageKey: { label: strings.textureAdmin.mark },
  inStock: { label: 'متوفرة في المخزن', header: 'متوفر' },
  active: {
    label: 'معروضة في الكتالوج',
    header: 'معروض',
    archivedHint: 'الخامة المؤرشفة لا تظهر للعملاء ولا يمكن طلبها.',
  },
};

/** Each field's definition and texts, by name. */
export const LABELED_FIELDS = Object.fromEntries(
  Object.entries(FIELD_TEXTS).map(([name, texts]) => [
    name,
    { ...PRODUCT_FIELDS.find((field) => field.name === name), ...texts },
  ]),
);
