import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHONE_DIGITS,
  MIN_NAME_LENGTH,
  MIN_PHONE_DIGITS,
} from '@marmar/domain/constants';

export const common = {
  appName: 'مرمر',
  back: 'رجوع',
  cancel: 'تراجع',
  chooseDate: 'اختر تاريخًا',
  clearField: (label) => `مسح ${label}`,
  clearSearch: 'مسح البحث',
  close: 'إغلاق',
  currency: 'ج.م',
  dashboard: 'لوحة التحكم',
  edit: 'تعديل',
  loading: 'جارٍ التحميل',
  retry: 'إعادة المحاولة',
  save: 'حفظ',
  undo: 'تراجع',
  goHome: 'العودة إلى الرئيسية',
  browseCatalog: 'تصفح الكتالوج',
  signIn: 'تسجيل الدخول',
  register: 'إنشاء حساب',
  offline: 'أنت غير متصل بالإنترنت',
  offlineBanner: 'لا يوجد اتصال. نعرض آخر بيانات محفوظة.',
  firstStartOfflineBanner: 'لا يوجد اتصال.',
  offlineHint: 'ستظهر البيانات تلقائيًا عند عودة الاتصال.',
  loadFailed: 'تعذّر تحميل البيانات',
  crashTitle: 'حدث خطأ غير متوقع',
  crashHint: 'سلتك محفوظة على هذا الجهاز.',
  notFoundTitle: 'هذه الصفحة غير موجودة',
  discardTitle: 'تجاهل التغييرات؟',
  discardMessage: 'لم تحفظ ما كتبته بعد.',
  discardConfirm: 'تجاهل',
  keepEditing: 'متابعة التعديل',
  fields: {
    name: 'الاسم',
    phone: 'رقم الهاتف',
    email: 'البريد الإلكتروني',
    city: 'المدينة',
    company: 'الشركة',
    projectName: 'اسم المشروع',
    contactMethod: 'طريقة التواصل',
    notes: 'ملاحظات',
  },
  optional: (label) => `${label} (اختياري)`,
  withCount: (label, countText) => `${label}، ${countText}`,
};

export const tabs = {
  index: 'الرئيسية',
  catalog: 'الكتالوج',
  cart: 'السلة',
  requests: 'طلباتي',
  profile: 'حسابي',
};

export const time = {
  months: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' '),
  am: 'ص',
  pm: 'م',
  now: 'الآن',
  ago: (durationText) => `منذ ${durationText}`,
};

const UNREACHABLE_TEXT = 'تعذّر الاتصال بالخادم. تحقق من الإنترنت وحاول مرة أخرى.';
const INVALID_ARGUMENT_TEXT = 'بعض البيانات غير صحيحة. راجعها وحاول مرة أخرى.';

export const commonErrors = {
  unknown: 'حدث خطأ غير متوقع. حاول مرة أخرى.',
  'server-error': 'حدث خطأ في الخادم. حاول مرة أخرى بعد قليل.',
  unreachable: UNREACHABLE_TEXT,
  // Firestore's code for a server read without a connection.
  unavailable: UNREACHABLE_TEXT,
  unauthenticated: 'انتهت الجلسة. سجّل الدخول مرة أخرى.',
  'permission-denied': 'ليست لديك صلاحية لهذا الإجراء.',
  'not-found': 'لم نجد ما تبحث عنه.',
  'invalid-argument': INVALID_ARGUMENT_TEXT,
  'id-invalid': INVALID_ARGUMENT_TEXT,
  'sender-invalid': INVALID_ARGUMENT_TEXT,
  'stale-revision': 'عدّل شخص آخر هذه البيانات قبلك. ما كتبته باقٍ؛ راجع التغيير ثم أعد المحاولة.',
  'storage-write-failed': 'تعذّر الحفظ على الجهاز. أفرغ بعض المساحة وحاول مرة أخرى.',
  'storage-entry-too-large':
    'هذه البيانات أكبر من أن تُحفظ على الجهاز. أكمل عملك قبل إغلاق التطبيق.',
  'storage-read-failed': 'تعذّرت قراءة البيانات المحفوظة على هذا الجهاز.',
  required: 'هذا الحقل مطلوب',
  'name-required': 'أدخل الاسم',
  'name-length': `أدخل اسمًا من ${MIN_NAME_LENGTH} إلى ${MAX_NAME_LENGTH} حرفًا`,
  'phone-required': 'أدخل رقم الهاتف لنتواصل معك',
  'phone-invalid': `أدخل رقم هاتف من ${MIN_PHONE_DIGITS} إلى ${MAX_PHONE_DIGITS} رقمًا، بلا حروف`,
  'email-required': 'أدخل البريد الإلكتروني',
  'email-invalid': 'البريد الإلكتروني غير صحيح',
  'city-required': 'أدخل المدينة',
  'label-too-long': `الحد الأقصى ${MAX_LABEL_LENGTH} حرف`,
  'note-too-long': `الحد الأقصى ${MAX_NOTE_LENGTH} حرف`,
  'number-invalid': 'أدخل رقمًا، مثل 12 أو 12.5',
  'number-ambiguous': 'هل النقطة للآلاف أم للكسر؟ اكتب الآلاف بلا نقطة، والكسر برقمين على الأكثر.',
};
