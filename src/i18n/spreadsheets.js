import { MAX_EXCHANGE_RATE } from '@marmar/domain/catalog/catalogLimits';

import { formatNumber, isolateLtr, isolateText } from './numbers';

const MAX_QUOTE_LENGTH = 80;

const quoteText = (text) => `«${isolateText(String(text).slice(0, MAX_QUOTE_LENGTH))}»`;

export const catalogSheet = {
  productsSheet: 'الخامات',
  valuesSheet: 'القيم المقبولة',
  idHeader: 'المعرّف',
  baselineHeader: 'بصمة التصدير',
  priceHeader: (thicknessMm) => `سعر المتر (${thicknessMm} مم)`,
  yes: 'نعم',
  no: 'لا',
};

export const catalogImport = {
  title: 'استيراد وتصدير',
  importTitle: 'استيراد من جدول',
  importHint: (rowCountText) =>
    `قائمة أسعار المورّد كما هي، أو ملف صدّرته من هنا. Excel أو ODS أو CSV، بالعربية أو الإنجليزية، حتى ${rowCountText}. ستراجع كل تغيير قبل حفظه.`,
  pickAnotherFile: 'اختيار ملف آخر',
  exportTitle: 'تصدير إلى Excel',
  exportHint: 'كل الخامات بأسعارها في ملف واحد. عدّله ثم استورده هنا، فلا يتغير إلا ما عدّلته.',
  exportCatalog: 'تصدير الكتالوج',
  templateTitle: 'ابدأ من نموذج جاهز',
  templateHint: 'ملف فارغ بالأعمدة المطلوبة، ومعه أقسامك والقيم المقبولة.',
  exportTemplate: 'تنزيل النموذج',
  rulesTitle: 'كيف نقرأ الجدول',
  rules: [
    'نطابق الخامة بالمعرّف، وإلا فبالاسم والتشطيب. التشطيب الآخر خامة أخرى.',
    'صف لكل سُمك أو عمود لكل سُمك. يتغير سعر السُمك المذكور وحده.',
    'السعر بالجنيه للمتر المربع قبل الضريبة. نسألك عن غير ذلك ولا نخمّن.',
    'في المعاينة تصحّح الأعمدة، وتكمل ما ينقص الخامات الجديدة.',
    'لا يُحذف سعر أو سُمك، ولا تُؤرشف خامة، إلا بتأكيد منفصل. الصور لا تتغير.',
  ],
  statuses: { invalid: 'للمراجعة', new: 'جديدة', changed: 'معدّلة', unchanged: 'بلا تغيير' },
  emptyFilter: 'لا توجد صفوف بهذه الحالة.',
  rowNumbers: (numbersText) => `الصفوف ${numbersText}`,
  unnamed: 'بلا اسم',
  emptyValue: 'فارغ',
  change: (previousText, nextText) => `من «${previousText}» إلى «${nextText}»`,
  cell: (header, text) => (text ? `${header} «${text}»` : header),
  ignoredColumns: (namesText) => `أعمدة لن تُستورد: ${namesText}`,
  ignoredSheets: (namesText) => `أوراق لم نجد فيها جدول خامات: ${namesText}`,
  lines: (textsText) => `قرأناها عناوين أو ملاحظات لا خامات: ${textsText}`,
  hiddenContent: (partsText) => `لم نقرأ المخفي في الملف: ${partsText}. أظهره إن أردت استيراده.`,
  largeChanges: (namesText) => `أسعار تضاعفت أو هبطت إلى النصف، فراجعها: ${namesText}`,
  hiddenSheet: (sheetName) => `الورقة ${quoteText(sheetName)}`,
  baselineMissing:
    'لا يبيّن هذا الملف ما عدّلته فيه، فنطبّق كل خلاياه. راجع «معدّلة» كي لا تلغي تعديلًا أحدث لزميل.',
  inferredColumns: 'لم نتعرف على صف العناوين، فاستنتجنا الأعمدة من محتواها. راجعها من «الأعمدة».',
  skippedFields: (headersText) => `اختلفت بين الصفوف فلم نستوردها: ${headersText}`,
  listSeparator: '، ',
  nothingToImport: 'الكتالوج مطابق لهذا الملف، ولا يوجد ما يُحفظ.',
  invalidRowsSkipped: 'لن تُستورد هذه الصفوف حتى تكملها هنا، أو تصحّحها في الملف.',
  confirm: (countText) => `تأكيد الاستيراد (${countText})`,
  progressLabel: 'تقدم الاستيراد',
  doneTitle: 'اكتمل الاستيراد',
  doneSummary: (newText, changedText) => `خامات جديدة: ${newText} · خامات معدّلة: ${changedText}`,
  remainingRows: 'لم تُستورد الصفوف التالية.',
  viewProducts: 'عرض الخامات',
};

export const importRemovals = {
  title: (countText) => `قيم يحذفها الملف (${countText})`,
  showMore: (countText) => `عرض المزيد (${countText})`,
  confirm: 'أوافق على حذف ما سبق',
  hint: 'بدون موافقتك تبقى هذه القيم، ويُستورد الباقي.',
};

export const importColumns = {
  title: 'الأعمدة',
  hint: 'اختر ما يحمله كل عمود. تتحدث المعاينة فورًا.',
  table: 'الجدول',
  unnamed: (columnNumber) => `العمود ${columnNumber}`,
  sample: (cell) => `مثل ${quoteText(cell)}`,
  ignoreTable: 'تجاهل هذا الجدول',
  done: 'تم',
  roles: {
    ignored: 'لا يُستورد',
    price: 'سعر المتر لسُمك الصف',
    unit: 'وحدة السعر',
    details: 'المقاس أو المواصفات',
    slabSize: 'مقاس اللوح',
    section: 'مجموعة المورّد',
    notes: 'ملاحظات على السعر',
  },
};

export const importFill = {
  title: 'إكمال البيانات',
  hint: (countText) => `${countText}. لا يتغير ما هو مكتوب في الملف.`,
  fillAll: (countText) => `إكمال البيانات الناقصة (${countText})`,
  fillSelected: (countText) => `إكمال بيانات المحدد (${countText})`,
  fillRow: 'إكمال',
  selectRow: (name) => `تحديد ${name}`,
  link: 'ربط بخامة موجودة',
  linkTitle: (name) => `أي خامة هي ${quoteText(name)}؟`,
  confirmNew: 'إضافتها خامة جديدة',
  undo: 'تراجع عن الإكمال',
  apply: 'تطبيق',
  missingCategory: (name) => `لا يوجد قسم باسم ${quoteText(name)}.`,
  askAdmin: (namesText) =>
    `أقسام غير موجودة: ${namesText}. يضيفها المدير، أو اختر غيرها عند إكمال البيانات.`,
  createCategory: 'إضافة القسم',
};

export const importConversion = {
  title: 'تحويل الأسعار',
  hint: 'أسعار الكتالوج بالجنيه قبل الضريبة.',
  needed: 'في الملف أسعار شاملة الضريبة أو بغير الجنيه.',
  applied: (valuesText) => `حوّلنا الأسعار. ${valuesText}`,
  labels: {
    vatPercent: 'نسبة الضريبة في الملف',
    USD: 'سعر الدولار بالجنيه',
    EUR: 'سعر اليورو بالجنيه',
  },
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
  'sheet-duplicate-column': 'لهذا السُمك سعران مختلفان. أبقِ أحدهما من «الأعمدة».',
  'sheet-value-required': 'مطلوب للخامة الجديدة',
  'sheet-value-unknown': ({ labels }) => `اكتب واحدًا من: ${labels.join('، ')}`,
  'sheet-formula-error': 'في الخلية معادلة بها خطأ',
  'sheet-origin-unknown': `اكتب اسم البلد أو رمزه، مثل مصر أو ${isolateLtr('EG')}`,
  'sheet-category-unknown': 'لا يوجد قسم بهذا الاسم',
  'sheet-category-ambiguous': 'أكثر من قسم يحمل هذا الاسم. غيّر اسم أحدها.',
  'sheet-category-archived': 'هذا القسم مؤرشف. اختر قسمًا آخر.',
  'sheet-thickness-ambiguous': 'اكتب السُمك بالسنتيمتر أو المليمتر مع وحدته، مثل 1.8 سم أو 20 مم',
  'sheet-price-thickness-missing': 'لا نعرف لأي سُمك هذا السعر',
  'sheet-price-thickness-unavailable': 'ليس للخامة هذا السُمك. أضفه إلى عمود السمك أو امسح السعر.',
  'sheet-id-unknown': 'لا توجد خامة بهذا المعرّف',
  'sheet-name-ambiguous': 'أكثر من خامة تحمل هذا الاسم. حدّد التشطيب أو اختر الخامة.',
  'sheet-duplicate-row': ({ rowNumber }) =>
    `الخامة نفسها في الصف ${rowNumber}. أبقِ صفًا واحدًا، أو غيّر الاسم وامسح المعرّف لإضافة خامة جديدة.`,
  'sheet-row-conflict': ({ rowNumber, sheetName }) =>
    `للخامة نفسها سعر آخر أو بيانات أخرى في الصف ${rowNumber}${sheetName && ` من الورقة ${quoteText(sheetName)}`}. أبقِ الصحيح منهما.`,
  'sheet-variant-conflict': 'في الصف سُمكان أو تشطيبان مختلفان. حدّد الصحيح.',
  'sheet-stone-mismatch': ({ name }) =>
    `في الكتالوج ${quoteText(name)} بنوع أو منشأ أو لون آخر. اخترها إن كانت هي، أو غيّر الاسم في الملف.`,
  'sheet-name-similar': ({ name }) =>
    `الاسم يشبه ${quoteText(name)} في الكتالوج. اربطه بها إن كانت هي، كي لا تتكرر الخامة.`,
  'sheet-not-stone': 'يبدو هذا الصف خدمة أو مشغولات أو مادة أخرى، لا خامة تباع بالمتر المربع.',
  'sheet-name-missing': 'لا يوجد اسم خامة في هذا الصف',
  'sheet-formula-uncomputed': 'معادلة حُفظت بلا نتيجة. افتح الملف في Excel واحفظه من جديد.',
  'sheet-size-invalid': `اكتب الطول والعرض، مثل ${isolateLtr('280 × 180 cm')}`,
  'sheet-price-column-unknown': 'لم نعرف أي عمود هو سعر البيع. حدّده من «الأعمدة».',
  'sheet-price-unit': ({ text }) => `هذا ليس سعر المتر المربع، بحسب ${quoteText(text)}.`,
  'sheet-price-grade': ({ text }) => `هذا ليس سعر الفرز الأول، بحسب ${quoteText(text)}.`,
  'sheet-price-surcharge': 'يبدو هذا فرق التشطيب لا سعره. اكتب سعر المتر كاملًا.',
  'sheet-price-vat': ({ text }) => `السعر شامل الضريبة، بحسب ${quoteText(text)}.`,
  'sheet-price-currency': ({ text }) => `السعر بغير الجنيه، بحسب ${quoteText(text)}.`,
  'sheet-price-currency-unknown': ({ text }) =>
    `السعر بعملة لا نحوّلها، بحسب ${quoteText(text)}. اكتبه بالجنيه.`,
  'sheet-price-too-low': ({ minPrice }) =>
    `السعر أقل من ${minPrice} جنيهًا، فلعله بعملة أخرى أو بالآلاف. اكتب عملته أو صحّحه.`,
  'exchange-rate-range': `سعر الصرف من 1 إلى ${formatNumber(MAX_EXCHANGE_RATE)}`,
  'sheet-cell-edited': ({ storedCell }) =>
    `غيّرها شخص آخر إلى ${quoteText(storedCell)} بعد التصدير. صدّر الكتالوج من جديد، أو عدّل الخامة من صفحتها.`,
  'sheet-baseline-mismatch':
    'المعرّف لا يخص هذا الصف؛ ربما رُتّبت بعض الأعمدة دون غيرها. صدّر الكتالوج من جديد.',
  'sheet-extra-cells': 'خلايا الصف أكثر من أعمدة الجدول. ربما في إحدى القيم فاصلة زائدة.',
  'sheet-product-edited':
    'عدّل شخص آخر هذه الخامة بعد المعاينة، فلم نغيّرها. اختر الملف مرة أخرى لتراجعها.',
};
