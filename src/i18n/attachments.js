import {
  MAX_ATTACHMENT_BYTE_COUNT,
  MAX_ATTACHMENT_COUNT,
  MEGABYTE,
} from '@marmar/domain/attachments/attachmentLimits';

const MAX_MEGABYTES = MAX_ATTACHMENT_BYTE_COUNT / MEGABYTE;

export const attachments = {
  title: 'المرفقات',
  attach: 'أرفق مخططات أو صورًا',
  sendPlans: 'أرسل المخططات',
  hint: `صور أو PDF أو Excel أو DWG، حتى ${MAX_ATTACHMENT_COUNT} ملفات و${MAX_MEGABYTES} ميجابايت للملف.`,
  staffAttach: 'أرفق ملفًا وصلك من العميل',
  staffHint: 'ما ترفقه يراه صاحب الطلب في حسابه.',
  addedByStaff: 'أرفقه فريق المبيعات',
  sources: { documents: 'ملف', library: 'صورة', camera: 'كاميرا' },
  sourceActions: { documents: 'أرفق ملفًا', library: 'أرفق صورة', camera: 'صوّر بالكاميرا' },
  photoName: 'صورة.jpg',
  count: { one: 'مرفق واحد', two: 'مرفقان', few: 'مرفقات', many: 'مرفقًا', other: 'مرفق' },
  filesOnly: 'مرفقات بلا بنود',
  uploading: 'جارٍ الرفع',
  pickAgain: 'اختره من جديد',
  pickOther: 'اختر ملفًا آخر',
  cancelUpload: (fileName) => `إلغاء رفع ${fileName}`,
  open: (fileName) => `فتح ${fileName}`,
  removeTitle: 'إزالة المرفق؟',
  removeMessage: 'يُحذف المرفق من هذا الطلب، ولا يمكن استعادته.',
};

export const attachmentErrors = {
  'attachment-count': `الحد الأقصى ${MAX_ATTACHMENT_COUNT} مرفقات للطلب.`,
  'attachment-too-large': `حجم الملف أكبر من ${MAX_MEGABYTES} ميجابايت.`,
  'attachment-type': 'هذا الملف تالف أو من نوع آخر. أرفق صورة أو ملف PDF أو Excel أو DWG.',
  'attachment-unreadable': 'تعذّرت قراءة الملف من جهازك.',
  'attachment-interrupted': 'توقف الرفع قبل أن يكتمل.',
  'attachment-expired': 'انتهت مدة حفظ المرفق قبل إرسال الطلب.',
  'attachments-uploading': 'يمكنك الإرسال حين يكتمل رفع المرفقات.',
  'attachments-failed': 'هناك مرفق لم يُرفع. أعد رفعه أو أزله قبل الإرسال.',
  'guest-upload-limit': 'اكتمل اليوم حد رفع الملفات دون حساب. سجّل الدخول لترفع ملفك الآن.',
  'account-upload-limit': 'بلغت حد رفع الملفات لهذا اليوم. أعد المحاولة غدًا.',
  'camera-denied': 'اسمح لمرمر باستخدام الكاميرا من إعدادات الجهاز، أو اختر صورة محفوظة.',
};
