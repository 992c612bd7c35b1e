/** Arabic names of the request statuses, shared by the app and the server's notifications. */
export const STATUS_LABELS = {
  submitted: 'تم الإرسال',
  under_review: 'قيد المراجعة',
  contacted: 'تم التواصل',
  offer_sent: 'تم إرسال العرض',
  closed: 'مغلق',
  cancelled: 'ملغي',
};
