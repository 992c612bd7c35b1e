import { MAX_CART_LINES } from '@marmar/domain/constants';

export const billImport = {
  title: 'استيراد جدول كميات',
  introduction:
    'انسخ الخلايا من جدولك مع صف العناوين، أو اختر الملف. ستراجع كل صف قبل إضافته إلى السلة.',
  exampleTitle: 'مثال لجدول',
  exampleRows: [
    ['الخامة', 'المقاس', 'الكمية', 'الوحدة'],
    ['جلالة', '60×60', '85', 'متر مربع'],
    ['أحمر أسوان', '120×33', '24', 'قطعة'],
  ],
  paste: 'لصق الخلايا',
  textLabel: 'أو الصق الجدول أو اكتبه هنا',
  textPlaceholder: 'جلالة 60×60 سمك 2 سم، 85 متر مربع',
  limits: (rowCountText, megabyteCount) =>
    `ملف Excel أو ODS أو CSV حتى ${rowCountText} و${megabyteCount} ميجابايت.`,
  review: 'مراجعة الصفوف',
  reviewTitle: 'مراجعة الجدول',
  discard: 'حذف الجدول',
  discardTitle: 'حذف هذا الجدول؟',
  discardMessage: 'ستُحذف صفوفه من المراجعة، ولن تتغير السلة.',
  filters: {
    all: 'الكل',
    invalid: 'تحتاج إلى مراجعة',
    included: 'جاهزة',
    postponed: 'للطلب التالي',
    skipped: 'تم تخطيها',
    ignored: 'عناوين وإجماليات',
  },
  filterLabel: (label, count) => `${label} (${count})`,
  statuses: {
    included: 'جاهز',
    inCart: 'في السلة مثله',
    invalid: 'للمراجعة',
    postponed: 'للطلب التالي',
    skipped: 'تم تخطيه',
    ignored: 'ليس بندًا',
  },
  chooseStone: 'اختيار الخامة',
  changeStone: 'تغيير الخامة',
  skip: 'تخطي',
  restoreIgnored: 'استعادة كبند',
  acceptRow: 'القراءة صحيحة',
  hiddenContent: (countTexts) => `لم نستورد ما هو مخفي في الملف: ${countTexts.join('، ')}.`,
  alreadyInCart: (rowCountText) =>
    `في السلة من قبل: ${rowCountText}. ستُجمع الكميتان، فتخطَّ ما سبق أن أضفته.`,
  includeRow: 'في هذا الطلب',
  overflow: `يتسع الطلب لـ ${MAX_CART_LINES} بندًا. اختر ما يدخل الآن، ونحفظ الباقي للطلب التالي.`,
  missingUnit: (rowNumber) => `ما وحدة الكمية في الصف ${rowNumber}؟`,
  missingUnits: (rowNumber, otherRowsText) =>
    `ما وحدة الكمية في الصف ${rowNumber} وما يشبهه (${otherRowsText})؟`,
  remainder: (rowCountText) => `لن يُضاف الآن، ويبقى محفوظًا: ${rowCountText}`,
  confirm: (rowCountText) => (rowCountText ? `أضف إلى السلة (${rowCountText})` : 'أضف إلى السلة'),
  added: (rowCountText) => `أُضيف إلى السلة: ${rowCountText}`,
  savedRows: (rowCountText) => `بقي من جدول الكميات: ${rowCountText}`,
  resume: 'متابعة الاستيراد',
};

export const billImportErrors = {
  'bill-empty': 'لم نجد بنودًا. يحتاج كل صف إلى اسم الخامة وكميتها.',
  'clipboard-empty': 'لم نجد نصًا منسوخًا. انسخ الخلايا، أو الصقها في الحقل أدناه.',
  'stone-unknown': 'لم نجد هذه الخامة في الكتالوج',
  'stone-ambiguous': 'أكثر من خامة تطابق هذا الاسم',
  'stone-unconfirmed': 'الاسم لا يطابق خامة بعينها. أكّد الخامة المقصودة.',
  'size-ambiguous': 'المقاس أو السُمك المظلَّل يحتمل أكثر من قراءة. راجعه.',
  'text-unused': 'لم نحسب النص المظلَّل، وقد يغيّر الكمية أو المقاس. راجعه.',
  'piece-exceeds-slab': 'المقاس أكبر من لوح هذه الخامة. إن كان مقاس المكان فامسحه من «تعديل».',
};
