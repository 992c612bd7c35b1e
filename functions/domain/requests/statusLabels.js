/** Arabic text of each status and of `getStepName`, for the app and the server's notifications. */
export const STATUS_LABELS = {
  submitted: 'استلمنا طلبك',
  under_review: 'قيد المراجعة',
  contacted: 'تم التواصل',
  offer_sent: 'تم إرسال العرض',
  closed: 'مغلق',
  cancelled: 'ملغي',
  offer_withdrawn: 'سُحب العرض لتعديله',
  offer_revised: 'تم إرسال العرض المعدّل',
  offer_extended: 'مُدّدت صلاحية العرض',
  replaced: 'حلّ محله طلب جديد',
};
