export const offerChoices = {
  alternative: 'بديل',
  optional: 'اختياري',
  selected: 'مختار',
  replaced: 'اختير بديله',
  installation: 'التركيب',
  withInstallation: 'مع التركيب',
  withoutInstallation: 'بدون تركيب',
  without: (name) => `بدون ${name}`,
  additions: 'إضافات اختيارية',
  included: 'السعر الأساسي',
  dearer: (amountText) => `يزيد الإجمالي ${amountText}`,
  cheaper: (amountText) => `يوفّر ${amountText}`,
  samePrice: 'بالسعر نفسه',
  selection: 'الاختيارات',
  selectionTotal: 'الإجمالي حسب الاختيار',
};

export const offerRevision = {
  baseTotal: 'الإجمالي بدون البدائل والإضافات',
  title: 'ما تغيّر عن العرض السابق',
  added: 'بند جديد',
  removed: 'حُذف من العرض',
  required: 'ضمن الإجمالي',
  none: 'لا يوجد',
  change: (previousText, text) => `كان: ${previousText}\nصار: ${text}`,
};

export const offerLines = {
  emptyHint: 'أضف الخامات من المخططات المرفقة، أو الصق جدول الكميات.',
  services: 'الخدمات',
  addStone: 'إضافة خامة',
  addToOffer: 'أضف إلى العرض',
  pasteBill: 'لصق جدول كميات',
  billText: 'الصق جدول الكميات من Excel أو من رسالة',
  addRows: (rowCountText) => `أضف إلى العرض (${rowCountText})`,
  invalidRows: (rowCountText) => `صحّح أو تخطَّ ما لم يُفهم: ${rowCountText}`,
  listedService: 'من القائمة',
  editLine: 'المقاس والوحدة والتشطيب',
  addAlternative: 'إضافة خامة بديلة',
  makeAlternative: 'اجعله بديلًا لبند آخر',
  chooseBaseLine: 'بديل لأي بند؟',
  makeOptional: 'اجعله اختياريًا',
  makeRequired: 'احسبه ضمن الإجمالي',
  choiceHint: 'خارج الإجمالي حتى يختاره العميل',
  removeLine: 'حذف البند',
  lumpSum: 'مقطوعية',
  serviceOf: (lineName) => `مع ${lineName}`,
  zeroPrice: 'مجانًا',
  updateServices: 'تحديث',
  serviceDifferences: {
    more: (quantityText) => `أكثر من المحسوب بـ ${quantityText}`,
    less: (quantityText) => `أقل من المحسوب بـ ${quantityText}`,
    unknown: 'كمية قد تختلف عن المحسوب',
  },
  mismatches: {
    missing: (label) => `«${label}» لازمة للبنود وليست في العرض.`,
    unmeasured: (label) => `«${label}»: أحد بنودها بلا مقاس، فاكتب كميتها وراجعها بنفسك.`,
    quantity: (label, quantityText) => `«${label}»: الكمية حسب البنود ${quantityText}.`,
    alternative: (name, label, differenceText) =>
      `البديل «${name}» يحتاج من «${label}» ${differenceText}. راعِ الفرق في سعره.`,
    unneeded: (label) => `«${label}» لم يعد يحتاجها أي بند.`,
  },
};

export const offerReview = {
  range: (lowText, highText) => `حسب اختيار العميل: من ${lowText} إلى ${highText}`,
  beforeSelection: 'عند الإرسال، قبل اختيار العميل:',
  atListPrices: 'العرض لا يقل عن أسعار القائمة.',
  belowList: (amountText, percentText) => `أقل من أسعار القائمة بـ ${amountText} (${percentText}).`,
  choiceBelowList: (percentText) => `مع بعض اختيارات العميل يقل عن القائمة بنسبة ${percentText}.`,
  overThreshold: (percentText) => `هذا يتجاوز حد الخصم (${percentText})، وسيصل إشعار إلى المدير.`,
  unpricedLines: (countText) => `بلا سعر قائمة للمقارنة: ${countText}.`,
  confirmFree: (names) => `أؤكد أن السعر 0 في: ${names.join('، ')}`,
};

export const offerExtension = {
  action: 'تمديد الصلاحية',
  hint: 'تبقى الأسعار كما هي، ولا يُحسب تعديلًا للعرض.',
  confirm: 'تمديد',
  extended: (dateText) => `صار العرض ساريًا حتى ${dateText}`,
  originalDate: (dateText) => `مُدّدت صلاحيته، وكانت حتى ${dateText}`,
};

export const servicePrices = {
  title: 'أسعار الخدمات',
  hint: 'بالجنيه قبل الضريبة، ويراها فريق العمل فقط. تُملأ بها مسودة كل عرض جديد، وما تتركه فارغًا يسعّره الموظف بنفسه.',
  groups: {
    edge: 'الحروف',
    cutout: 'الفتحات',
    finish: 'تغيير التشطيب',
    installation: 'التركيب',
    supply: 'النقل والعينات',
  },
  perUnit: (unitText) => `لكل ${unitText}`,
  threshold: 'حد الخصم',
  thresholdLabel: 'أقصى فرق عن أسعار القائمة',
  thresholdHint: 'يشمل الخصم وخفض سعر الوحدة. إذا تجاوزه عرض يُنبَّه الموظف ويصل إشعار إلى المديرين.',
  saved: 'حُفظت أسعار الخدمات',
};
