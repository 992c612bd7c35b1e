import { MAX_CLAIM_COUNT, MAX_LIST_COUNT } from '@marmar/domain/constants';

export const projects = {
  title: 'مشاريعي',
  usage: (listCount) => `${listCount} من ${MAX_LIST_COUNT} · محفوظة على هذا الجهاز`,
  current: (name) => `المشروع الحالي: ${name}`,
  unnamed: 'مشروع بلا اسم',
  create: 'مشروع جديد',
  createHint: 'لكل مشروع سلته، وبنودك الحالية تبقى محفوظة.',
  confirmCreation: 'إنشاء المشروع',
  namePlaceholder: 'مثل: فيلا التجمع',
  rename: 'تغيير الاسم',
  renameProject: (name) => `تغيير اسم ${name}`,
  deleteTitle: (name) => `حذف «${name}»؟`,
  deleteMessage: 'يُحذف المشروع وكل ما لم يُرسل منه. طلباتك المرسلة لا تتأثر.',
  confirmDeletion: 'حذف المشروع',
  empty: 'لا بنود بعد',
  sent: (number) => `أُرسل برقم ${number}`,
  refused: 'لم يُرسل',
  refusedNotice: (name) => `لم يُرسل طلب «${name}». بنوده محفوظة.`,
};

export const guestRequests = {
  title: 'أُرسلت من هذا الجهاز',
  accountTitle: 'طلبات حسابك',
  limitHint: `يحتفظ الجهاز بآخر ${MAX_CLAIM_COUNT} طلبًا.`,
  signInHint: 'ادخل بحساب له رقم الهاتف نفسه، لتتابع هذه الطلبات وتستلم عروضها.',
  claimTitle: 'طلبات أرسلتها قبل تسجيل الدخول',
  claimHint: 'انقلها إلى حسابك لتتابع حالتها وتستلم عروض أسعارها.',
  claim: 'نقل إلى حسابي',
  claimed: (requestCountText) => `نُقل إلى حسابك ${requestCountText}`,
  unclaimable: 'أُرسل من إصدار سابق، فلا يُنقل إلى حساب. اسألنا عنه برقمه.',
};

export const projectErrors = {
  'list-count-limit': `يتسع الجهاز لـ ${MAX_LIST_COUNT} مشروعًا. احذف مشروعًا لتضيف غيره.`,
  'list-being-sent': 'لهذا المشروع طلب قيد الإرسال. احذفه بعد أن يتأكد وصوله.',
  'claim-invalid': 'تعذّر نقل الطلب، فقد يكون في حساب آخر. اسألنا عنه برقمه.',
  'claim-phone-mismatch':
    'رقم الهاتف في الطلب غير رقم حسابك. يُنقل الطلب فقط إلى حساب له الرقم الذي أُرسل به.',
};
