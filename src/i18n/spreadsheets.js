import { isolateLtr } from './numbers';

export const catalogSheet = {
  productsSheet: 'الخامات',
  valuesSheet: 'القيم المقبولة',
  idHeader: 'المعرّف',
  priceHeader: (thicknessMm) => `سعر المتر (${thicknessMm} مم)`,
  yes: 'نعم',
  no: 'لا',
};

export const catalogImport = {
  title: 'استيراد وتصدير',
  importTitle: 'استيراد من جدول',
  importHint: (rowCountText) =>
    `ملف XLSX أو CSV بعناوين عربية أو إنجليزية، حتى ${rowCountText}. تراجع كل تغيير قبل حفظه.`,
  pickFile: 'اختيار ملف',
  pickAnotherFile: 'اختيار ملف آخر',
  exportTitle: 'تصدير إلى Excel',
  exportHint: 'كل الخامات بأسعارها في ملف واحد. عدّله ثم استورده هنا.',
  exportCatalog: 'تصدير الكتالوج',
  templateTitle: 'ابدأ من نموذج جاهز',
  templateHint: 'ملف فارغ بالأعمدة المطلوبة، ومعه أقسامك والقيم المقبولة.',
  exportTemplate: 'تنزيل النموذج',
  rulesTitle: 'كيف نقرأ الجدول',
  rules: [
    'صف واحد لكل خامة. نطابقها بالمعرّف، فإن لم يوجد فبالاسم.',
    'الخامة الجديدة تحتاج الاسم والقسم والنوع واللون والتشطيب والمنشأ والسُمك.',
    'عمود سعر لكل سُمك، مثل «سعر 20 مم»، بالجنيه للمتر المربع قبل الضريبة.',
    'العمود غير الموجود لا يغيّر شيئًا. الخلية الفارغة تمسح السعر أو القيمة الاختيارية.',
    'الصور لا تتغير، ولا تُحذف أي خامة. للأرشفة اكتب «لا» في عمود «معروض».',
  ],
  filterLabel: 'حالة الصفوف',
  statuses: { invalid: 'بها أخطاء', new: 'جديدة', changed: 'معدّلة', unchanged: 'بلا تغيير' },
  emptyFilter: 'لا توجد صفوف بهذه الحالة.',
  rowNumber: (rowNumber) => `الصف ${rowNumber}`,
  unnamed: 'بلا اسم',
  emptyValue: 'فارغ',
  change: (previousText, nextText) => `من «${previousText}» إلى «${nextText}»`,
  cell: (header, text) => (text ? `${header} «${text}»` : header),
  ignoredColumns: (namesText) => `أعمدة لن تُستورد: ${namesText}`,
  ignoredSheets: (namesText) => `أوراق لم نجد فيها جدول خامات: ${namesText}`,
  listSeparator: '، ',
  nothingToImport: 'الكتالوج مطابق لهذا الملف، ولا يوجد ما يُحفظ.',
  invalidRowsSkipped: 'لن تُستورد الصفوف التي بها أخطاء. صحّحها في الملف ثم اختره مرة أخرى.',
  confirm: (countText) => `تأكيد الاستيراد (${countText})`,
  progressLabel: 'تقدم الاستيراد',
  progress: (doneText, totalText) => `تم ${doneText} من ${totalText}`,
  doneTitle: 'اكتمل الاستيراد',
  doneSummary: (newText, changedText) => `خامات جديدة: ${newText} · خامات معدّلة: ${changedText}`,
  remainingRows: 'لم تُستورد الصفوف التالية.',
  viewProducts: 'عرض الخامات',
};

export const inboxExport = {
  button: 'تصدير الطلبات إلى Excel',
  empty: 'لا توجد طلبات لتصديرها',
  requestsSheet: 'الطلبات',
  number: 'رقم الطلب',
  date: 'التاريخ',
  status: 'الحالة',
  lineCount: 'عدد البنود',
  offerTotal: 'إجمالي العرض (ج.م)',
  offerResponse: 'رد العميل',
  product: 'الخامة',
  quantity: 'الكمية',
  unit: 'الوحدة',
  length: 'الطول (cm)',
  width: 'العرض (cm)',
  thickness: 'السمك (mm)',
  offeredProduct: 'الخامة في العرض',
  offeredQuantity: 'الكمية في العرض',
};

export const catalogImportErrors = {
  'sheet-header-missing':
    'لم نجد صف العناوين. يلزم عمود «الاسم» أو «Name»؛ صدّر الكتالوج لترى الأعمدة.',
  'sheet-empty': 'لا توجد خامات في الملف.',
  'sheet-duplicate-column': ({ header }) => `العمود «${header}» مكرر في الجدول. أبقِ واحدًا فقط.`,
  'sheet-value-required': 'مطلوب للخامة الجديدة',
  'sheet-value-unknown': ({ labels }) => `اكتب واحدًا من: ${labels.join('، ')}`,
  'sheet-formula-error': 'في الخلية معادلة بها خطأ',
  'sheet-origin-unknown': `اكتب اسم البلد أو رمزه، مثل مصر أو ${isolateLtr('EG')}`,
  'sheet-category-unknown': 'لا يوجد قسم بهذا الاسم. يضيفه المدير من شاشة الأقسام أولًا.',
  'sheet-category-ambiguous': 'أكثر من قسم يحمل هذا الاسم. غيّر اسم أحدها.',
  'sheet-category-archived': 'هذا القسم مؤرشف. اختر قسمًا آخر.',
  'sheet-thickness-ambiguous': 'اكتب الوحدة بعد كل سُمك والكسر بنقطة، مثل 1.8 سم أو 20 مم',
  'sheet-price-thickness-missing':
    'للخامة أكثر من سُمك. اكتب السُمك في عنوان العمود، مثل «سعر 20 مم».',
  'sheet-price-thickness-unavailable':
    'هذا السُمك ليس من سماكات الخامة. أضفه إلى عمود السمك أو امسح السعر.',
  'sheet-id-unknown': 'لا توجد خامة بهذا المعرّف',
  'sheet-name-ambiguous': 'أكثر من خامة تحمل هذا الاسم. أضف عمود «المعرّف» من ملف التصدير.',
  'sheet-duplicate-row': ({ rowNumber }) =>
    `الخامة نفسها في الصف ${rowNumber}. أبقِ صفًا واحدًا، أو غيّر الاسم وامسح المعرّف لإضافة خامة جديدة.`,
  'sheet-extra-cells': 'خلايا الصف أكثر من أعمدة الجدول. ربما في إحدى القيم فاصلة زائدة.',
  'sheet-product-edited':
    'عدّل شخص آخر هذه الخامة بعد المعاينة، فلم نغيّرها. اختر الملف مرة أخرى لتراجعها.',
};
