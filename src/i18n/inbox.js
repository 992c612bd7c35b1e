import { MAX_FOLLOW_UP_DAYS, MAX_SELECTED_REQUEST_COUNT } from '@marmar/domain/inbox/inboxLimits';

export const inbox = {
  search: 'اسم أو مشروع أو رقم',
  viewFilter: 'الطلبات المعروضة',
  otherViews: 'باقي الحالات',
  views: { all: 'الكل', followUp: 'للمتابعة', flagged: 'مشتبه فيها', spam: 'وهمية' },
  hints: {
    all: 'القيم التقديرية بأسعار القائمة، قبل الضريبة',
    search: 'البحث يشمل كل الطلبات',
    followUp: 'ما يحتاج إلى أحد اليوم',
    flagged: 'وصلت دفعةً واحدة، وقد يكون بينها عميل حقيقي',
    spam: 'ملغاة، وخارج التقارير',
    migration: 'البحث بالاسم لا يشمل كل الطلبات القديمة بعد',
  },
  mine: 'المسندة إليّ',
  emptyTitle: 'لا توجد طلبات بعد',
  emptyHint: 'تظهر الطلبات الجديدة هنا فور وصولها.',
  noFollowUps: 'لا شيء ينتظر المتابعة اليوم',
  followUpHint:
    'تظهر هنا الطلبات التي تأخر الرد عليها، وردود العملاء، والعروض التي توشك على الانتهاء، ومواعيد المتابعة.',
  noMatches: 'لا توجد طلبات مطابقة',
  searchHint: 'اكتب أول اسم العميل أو شركته أو مشروعه، أو رقم الطلب، أو آخر 4 أرقام من الهاتف.',
  showAll: 'عرض كل الطلبات',
  selectTitle: 'اختر طلبًا من القائمة',
  selectHint: 'راجع بنوده، وتواصل مع العميل، وأرسل عرض السعر من هنا.',
  burst: (countText) => `دفعة مشتبه فيها من زوار: ${countText}`,
  review: 'مراجعة',
};

export const inboxRow = {
  samples: 'عينات فقط',
  withOthers: (stoneName) => `${stoneName} وغيرها`,
  moreThan: (text) => `أكثر من ${text}`,
  neededBy: (dayText) => `التوريد: ${dayText}`,
  waiting: 'ينتظر أول رد',
  customerReply: (decisionText) => `ردّ العميل: ${decisionText}`,
  offerEnds: (dayText) => `آخر يوم للعرض: ${dayText}`,
  offerExpired: 'انتهت صلاحية العرض',
  flagged: 'مشتبه فيه',
  spam: 'وهمي',
};

export const inboxSelection = {
  start: 'تحديد',
  stop: 'إنهاء التحديد',
  title: (count) => (count > 0 ? `المحدد: ${count}` : 'حدّد الطلبات'),
  selectAll: 'تحديد الكل',
  limit: `يحدد «تحديد الكل» أحدث ${MAX_SELECTED_REQUEST_COUNT} طلب فقط.`,
  assign: 'إسناد',
  assignTitle: 'المسؤول عن الطلبات',
  assigned: (countText) => `تغيّر المسؤول: ${countText}`,
  skipped: (countText) => `بقي كما هو لأنه منتهٍ أو تغيّر بعد تحديده: ${countText}`,
};

export const spam = {
  mark: 'إلغاء كطلب وهمي',
  markHint: 'يخرج من القائمة والتقارير بلا إشعار',
  confirmTitle: (text) => `${text}: إلغاء كطلب وهمي؟`,
  confirmMessage: 'يخرج الطلب الوهمي من القائمة والتقارير، ولا يُبلَّغ أحد. لا يمكن التراجع عن ذلك.',
  handledWarning: (countText) => `تنبيه: بينها ما بدأ الفريق العمل عليه (${countText}).`,
  burstWarning: 'تنبيه: قد يكون بينها عميل حقيقي أرسل في الوقت نفسه. راجع الأسماء قبل الإلغاء.',
  outliersKept: (countText) =>
    `لن يُلغى ما يختلف عن باقي الدفعة (${countText})، فقد يكون من عميل حقيقي. يبقى في القائمة لتراجعه.`,
  confirm: 'نعم، وهمي',
  marked: (countText) => `أُلغي كطلب وهمي: ${countText}`,
  notice: 'أُلغي هذا الطلب لأنه وهمي، فلا يُحسب في التقارير. إن كان حقيقيًا فانسخه إلى طلب جديد.',
  flaggedNotice: 'وصل ضمن طلبات زوار كثيرة دفعةً واحدة. إن كان حقيقيًا فأسنده أو غيّر حالته.',
};

export const followUp = {
  add: 'متابعة',
  title: 'موعد المتابعة',
  hint: 'يظهر الطلب يومها في «للمتابعة». لا يراه العميل.',
  date: (dayText) => `المتابعة: ${dayText}`,
  days: { '-1': 'أمس', 0: 'اليوم', 1: 'غدًا' },
  laterDays: { 3: 'بعد 3 أيام', 7: 'بعد أسبوع' },
  otherDate: 'يوم آخر',
  remove: 'إزالة الموعد',
};

export const customerHistory = {
  title: 'طلبات العميل الأخرى',
  open: 'السجل',
  returning: 'عميل سابق',
  latest: (countText) => `آخر ${countText}`,
  won: (amountText) => `مبيعات ${amountText}`,
  noSales: 'بلا مبيعات',
  loadFailed: 'تعذّر تحميل طلبات العميل الأخرى.',
  recognized: (name) => `عميل سابق: ${name}`,
};

export const guestErasure = {
  menu: 'خيارات الطلب',
  erase: 'محو بيانات الزائر',
  eraseHint: 'إن طلب ذلك. يشمل كل طلباته.',
  confirmTitle: (name) => `محو بيانات ${name}؟`,
  confirmMessage: (phone) =>
    `من كل طلب زائر بالرقم ${phone} تُمحى بيانات التواصل والمرفقات وما كتبه والملاحظات الداخلية. تبقى البنود والمبالغ، ولا يمكن إرسال عرض إليه بعدها. لا يمكن التراجع عن ذلك.`,
  confirm: 'محو نهائي',
  erased: (countText) => `مُحيت بيانات الزائر: ${countText}`,
};

export const sendLimit = {
  signIn: 'سجّل الدخول وأرسل',
  whatsapp: 'أرسل عبر واتساب',
  message: 'أريد عرض سعر لما يلي:',
};

export const inboxErrors = {
  'follow-up-range': `اختر يومًا من اليوم وحتى ${MAX_FOLLOW_UP_DAYS} يومًا بعده`,
  'sender-has-account': 'صار هذا الطلب في حساب عميل، وتُمحى بياناته بحذف الحساب.',
  'guest-request-limit':
    'اكتمل اليوم عدد الطلبات التي نستقبلها دون حساب. سلتك محفوظة، ويمكنك إرسالها من حسابك.',
};
