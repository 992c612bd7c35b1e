import {
  MAX_ALIAS_COUNT,
  MAX_DENSITY_KG_M3,
  MAX_IMAGE_BYTE_COUNT,
  MAX_IMAGE_PIXEL_COUNT,
  MAX_LIST_PRICE,
  MAX_OFFER_VALIDITY_DAYS,
  MAX_PRODUCT_COUNT,
  MAX_PRODUCT_IMAGE_COUNT,
  MAX_THICKNESS_COUNT,
  MAX_THICKNESS_MM,
  MIN_DENSITY_KG_M3,
} from '@marmar/domain/catalog/catalogLimits';

import { formatNumber } from './numbers';

const MAX_IMAGE_MEGABYTES = MAX_IMAGE_BYTE_COUNT / 1e6;
const MAX_IMAGE_MEGAPIXELS = MAX_IMAGE_PIXEL_COUNT / 1e6;

export const editForm = {
  choose: 'اختر…',
  inArchive: 'في الأرشيف',
  archiveHint: 'ألغِ التحديد للأرشفة.',
  hasErrors: 'راجع الحقول المحددة بالأحمر.',
  outdated: 'عدّل شخص آخر هذه البيانات وأنت تكتب.',
  merge: 'دمج التعديلات',
  merged: 'أضفنا التعديلات الأحدث إلى ما كتبته. راجعها ثم احفظ.',
  conflicts: (labels) => `عدّلتما معًا: ${labels.join('، ')}. الحفظ الآن يعتمد نسختك.`,
};

export const productAdmin = {
  create: 'خامة جديدة',
  editTitle: 'تعديل الخامة',
  search: 'ابحث في الخامات',
  tools: 'أدوات',
  toolsTitle: 'أدوات الكتالوج',
  toolHints: {
    import: 'قائمة أسعار المورّد، أو الكتالوج في ملف Excel',
    photos: 'صور خامات كثيرة دفعة واحدة',
    previews: 'الخامة في أرضية ومطبخ وسلم وحمام',
    tiers: 'ما يراه العملاء بدل السعر',
  },
  filterLabel: 'عرض الخامات',
  filters: {
    active: 'المعروضة',
    withoutImages: 'بلا صور',
    outOfStock: 'غير المتوفرة',
    archived: 'المؤرشفة',
  },
  noMatches: 'لا توجد خامات هنا',
  noMatchesHint: 'جرّب كلمة أخرى أو قائمة أخرى.',
  showAll: 'عرض كل الخامات',
  duplicateName: (productText) => `توجد خامة بهذا الاسم: ${productText}. تأكد أنك لا تكررها.`,
  archivedTag: 'مؤرشفة',
  archive: 'أرشفة',
  archiveNamed: (name) => `أرشفة ${name}`,
  archiveTitle: (name) => `أرشفة «${name}»؟`,
  archiveMessage: 'تختفي من الكتالوج ولا يمكن طلبها. الطلبات السابقة لا تتغير، ويمكنك استعادتها.',
  restoreNamed: (name) => `استعادة ${name}`,
  archived: 'تمت أرشفة الخامة',
  restored: 'عادت الخامة إلى الكتالوج',
  saved: 'تم حفظ الخامة',
  backToList: 'العودة إلى الخامات',
  basics: 'البيانات الأساسية',
  details: 'تفاصيل أخرى',
  prices: 'السُمك والأسعار',
  pricesHint: 'سعر المتر المربع قبل الضريبة. يُقترح في العروض ولا يراه العملاء.',
  price: 'سعر المتر',
  numbered: (label, rowNumber) => `${label} ${rowNumber}`,
  addThickness: 'إضافة سُمك',
  removeThickness: 'حذف السُمك',
  state: 'الحالة',
};

export const setupGuide = {
  title: 'جهّز الكتالوج في أربع خطوات',
  hint: 'يظهر للعملاء كل ما تضيفه فور حفظه.',
  done: 'تم',
  adminOnly: 'يقوم بها المدير',
  categories: 'أضف الأقسام',
  categoriesHint: 'مثل رخام مصري وجرانيت مستورد.',
  products: 'استورد الخامات',
  productsHint: 'من جدول Excel، مع السُمك والأسعار.',
  photos: 'ارفع الصور',
  photosHint: 'بعد إضافة الخامات، دفعة واحدة بأسماء الملفات.',
  company: 'أدخل بيانات الشركة',
  companyHint: 'تظهر في العروض وصفحة التواصل.',
};

export const imageAdmin = {
  title: 'الصور',
  limits: `حتى ${MAX_PRODUCT_IMAGE_COUNT} صور للخامة، والصورة حتى ${MAX_IMAGE_MEGABYTES} ميجابايت و${MAX_IMAGE_MEGAPIXELS} ميجابكسل.`,
  add: 'إضافة صور',
  addOne: 'اختيار صورة',
  main: 'الرئيسية',
  numbered: (imageNumber) => `الصورة ${imageNumber}`,
  moveEarlier: (name) => `تقديم ${name}`,
  moveLater: (name) => `تأخير ${name}`,
  unnamed: 'صورة بلا اسم',
  uploading: 'جارٍ رفع الصور',
  progress: (doneCount, totalCount) =>
    doneCount < totalCount
      ? `جارٍ رفع الصور: بقي ${totalCount - doneCount} من ${totalCount}`
      : 'جارٍ الحفظ…',
  cancel: 'إيقاف الرفع',
  unresolved: 'أعد رفع الصورة المتعثرة أو أزِلها قبل الحفظ.',
};

export const photoUpload = {
  title: 'رفع صور',
  introTitle: 'ارفع صور الكتالوج دفعة واحدة',
  introHint:
    'سمِّ كل ملف باسم الخامة أو أحد أسمائها الأخرى أو معرّفها، وللصور التالية أضف رقمًا: «جلالة»، «جلالة\u00A02». ستراجع المطابقة قبل الرفع.',
  pick: 'اختيار الصور',
  unassignedHint: (countText) => `بلا خامة: ${countText}. لن تُرفع صورة قبل أن تختار خامتها.`,
  skippedFiles: (namesText) => `تخطّينا ملفات ليست صورًا: ${namesText}`,
  ambiguous: 'الاسم يطابق أكثر من خامة',
  unmatched: 'لا توجد خامة بهذا الاسم',
  chooseProduct: 'اختر الخامة',
  uploadedCount: (countText) => `أُضيف إلى الكتالوج: ${countText}`,
  failedCount: (countText) => `لم يُرفع: ${countText}. السبب تحت اسم كل ملف.`,
  start: (count) => `رفع الصور (${count})`,
};

export const categoryAdmin = {
  create: 'قسم جديد',
  editTitle: 'تعديل القسم',
  createFirst: 'إضافة أول قسم',
  name: 'اسم القسم',
  duplicateName: (categoryText) => `يوجد قسم بهذا الاسم: ${categoryText}. اختر اسمًا آخر.`,
  image: 'صورة القسم',
  hint: 'تظهر الأقسام للعملاء بهذا الترتيب.',
  emptyTitle: 'لا توجد أقسام بعد',
  emptyHint: 'كل خامة تتبع قسمًا، والأقسام يضيفها المدير.',
  noProducts: 'بلا خامات',
  archivedTitle: 'الأقسام المؤرشفة',
  active: 'معروض في الكتالوج',
  archivedHint: 'القسم المؤرشف لا يظهر للعملاء، ويمكنك استعادته.',
  saved: 'تم حفظ القسم',
};

export const team = {
  add: 'إضافة عضو',
  addHint: 'من ليس له حساب تصله رسالة لتعيين كلمة المرور.',
  submit: 'إضافة إلى الفريق',
  role: 'الصلاحية',
  roles: { staff: 'موظف', admin: 'مدير' },
  roleHints: {
    staff: 'يتابع الطلبات، ويرسل العروض، ويعدّل الخامات والأسعار.',
    admin: 'كل ما يفعله الموظف، مع الأقسام وفريق العمل وبيانات الشركة.',
  },
  you: 'أنت',
  added: 'تمت إضافة العضو',
  invited: 'تمت إضافة العضو وإرسال رابط تعيين كلمة المرور',
  invitationFailed: 'أُضيف العضو ولم تُرسل الرسالة. افتح اسمه وأرسل رابط كلمة المرور.',
  invitationPending: 'دعوة معلّقة',
  invitationPendingHint: 'لم يسجّل الدخول بعد. إن كان البريد خطأً فأزِله وأضفه بالبريد الصحيح.',
  sendPasswordLink: 'إرسال رابط كلمة المرور',
  passwordLinkSent: 'أرسلنا الرابط إلى بريده.',
  roleSaved: 'تم تغيير الصلاحية',
  selfDemotionTitle: 'التخلي عن صلاحية المدير؟',
  selfDemotionMessage: 'لن يعيدها إليك إلا مدير آخر.',
  remove: 'إزالة من الفريق',
  removeTitle: (name) => `إزالة ${name} من الفريق؟`,
  removeMessage:
    'تُغلق لوحة التحكم أمامه فورًا، وتصبح طلباته المفتوحة بلا مسؤول، ويبقى حسابه حساب عميل.',
  removed: 'تمت إزالة العضو',
};

export const companyAdmin = {
  identity: 'الشركة',
  identityHint: 'تظهر للعملاء في صفحة التواصل وفي مستند العرض.',
  name: 'اسم الشركة',
  logo: 'الشعار',
  logoHint: 'يُطبع أعلى مستند العرض. الأفضل صورة PNG بخلفية شفافة أو بيضاء.',
  phone: 'الهاتف',
  offers: 'عروض الأسعار',
  offersHint: 'يبدأ كل عرض جديد بهذه الضريبة والمدة، ويمكن تغييرهما في العرض.',
  vatPercent: 'نسبة الضريبة',
  offerValidityDays: 'مدة صلاحية العرض',
  offerTerms: 'شروط العرض',
  offerTermsHint: 'تُطبع في آخر مستند العرض.',
  saved: 'تم حفظ بيانات الشركة',
};

export const adminErrors = {
  'choice-required': 'اختر من القائمة',
  'alias-count': `الحد الأقصى ${MAX_ALIAS_COUNT} اسمًا`,
  'thickness-missing': 'أدخل السُمك',
  'thickness-range': `السُمك بالمليمتر، عدد صحيح من 1 إلى ${MAX_THICKNESS_MM}`,
  'thickness-count': `الحد الأقصى ${MAX_THICKNESS_COUNT} سُمكًا`,
  'thickness-repeated': 'هذا السُمك مكرر',
  'list-price-range': `السعر أكبر من صفر وحتى ${formatNumber(MAX_LIST_PRICE)}، بكسر من رقمين على الأكثر`,
  'density-range': `الكثافة من ${formatNumber(MIN_DENSITY_KG_M3)} إلى ${formatNumber(MAX_DENSITY_KG_M3)} كيلوجرام للمتر المكعب`,
  'catalog-full': `الحد الأقصى للكتالوج ${formatNumber(MAX_PRODUCT_COUNT)} خامة، ومنها المؤرشفة. لإضافة خامة أخرى، عدّل خامة مؤرشفة ثم استعدها.`,
  'category-unavailable': 'قسم هذه الخامة مؤرشف. اختر قسمًا آخر أو استعد القسم أولًا.',
  'category-name-taken': 'يوجد قسم بهذا الاسم، معروض أو مؤرشف.',
  'category-not-empty': ({ productCount }) =>
    `لا يمكن أرشفة قسم فيه خامات معروضة، وعددها ${formatNumber(productCount)}. انقلها أو أرشفها أولًا.`,
  'image-count': `الحد الأقصى ${MAX_PRODUCT_IMAGE_COUNT} صور للخامة.`,
  'image-invalid': 'الملف ليس صورة، أو أنه تالف.',
  'image-byte-limit': `حجم الصورة أكبر من ${MAX_IMAGE_MEGABYTES} ميجابايت.`,
  'image-pixel-limit': `دقة الصورة أكبر من ${MAX_IMAGE_MEGAPIXELS} ميجابكسل.`,
  'image-heic-unsupported':
    'لا تُقرأ صور HEIC هنا. ارفعها من تطبيق الهاتف أو سفاري، أو احفظها بصيغة JPEG.',
  'photo-selection-failed': 'تعذّر فتح ما اخترته. تأكد أن كل الملفات صور.',
  'company-phone-invalid': 'أدخل رقم هاتف كاملًا، أو خطًا ساخنًا من 5 أرقام',
  'validity-days-range': `عدد صحيح من 1 إلى ${MAX_OFFER_VALIDITY_DAYS}`,
  'email-unverified':
    'لهذا البريد حساب لم يؤكَّد بعد. اطلب من صاحبه تأكيد بريده من صفحة «حسابي»، ثم أضفه.',
  'last-admin': 'هذا آخر مدير. عيّن مديرًا آخر وانتظر حتى يسجّل الدخول، فالدعوة المعلّقة لا تُحسب.',
  'member-exists': 'صاحب هذا البريد في الفريق بالفعل',
};
