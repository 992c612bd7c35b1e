export const requests = {
  guestHint: 'سجّل الدخول لتتابع طلباتك خطوة بخطوة وتستلم عروض الأسعار.',
  emptyTitle: 'لا توجد طلبات بعد',
  emptyHint: 'اختر خاماتك وأرسل طلب سعر، وتابعه من هنا.',
  loadMore: 'عرض المزيد',
  timeline: 'مراحل الطلب',
  items: 'البنود',
  newStatus: 'جديد',
  revisionStep: 'سُحب العرض لتعديله',
};

export const offer = {
  title: 'عرض السعر',
  revisedTitle: 'عرض السعر المعدّل',
  history: 'العروض السابقة',
  breakdown: 'تفاصيل العرض',
  validUntil: (dateText) => `سارٍ حتى ${dateText}`,
  expiredOn: (dateText) => `كان ساريًا حتى ${dateText}`,
  sentOn: (dateText) => `أُرسل في ${dateText}`,
  states: {
    expired: 'منتهي الصلاحية',
    withdrawn: 'مسحوب',
    superseded: 'حلّ محله عرض أحدث',
    cancelled: 'أُلغي الطلب',
  },
  changes: {
    unavailable: 'غير متاح',
    substitute: 'خامة بديلة',
    size: 'مقاس معدّل',
    quantity: 'كمية معدّلة',
  },
  requested: (itemText) => `المطلوب: ${itemText}`,
  pricePerUnit: (priceText, unitText) => `${priceText} / ${unitText}`,
  serviceQuantity: (quantityText, priceText) => `${quantityText} × ${priceText}`,
  subtotal: 'المجموع',
  discount: 'الخصم',
  vat: (percentText) => `ضريبة القيمة المضافة ${percentText}`,
  total: 'الإجمالي',
  decisions: {
    accepted: 'تم قبول العرض',
    change_requested: 'طُلب تعديل العرض',
    declined: 'تم رفض العرض',
  },
  earlierOfferResponse: 'رد على العرض السابق',
  documentButton: 'ملف PDF',
};

export const offerDocument = {
  title: 'عرض سعر',
  revisedTitle: 'عرض سعر معدّل',
  taxNumber: 'رقم التسجيل الضريبي',
  recipient: 'مقدَّم إلى',
  project: 'المشروع',
  date: 'تاريخ العرض',
  validUntil: 'سارٍ حتى',
  notValid: 'هذا العرض غير سارٍ',
  phone: 'هاتف',
  lineNumber: 'م',
  description: 'البند',
  size: 'المقاس والسُمك',
  unitPrice: 'سعر الوحدة',
  amount: 'القيمة',
  validityNote: (dateText) => `الأسعار بالجنيه المصري، وتسري حتى نهاية يوم ${dateText}.`,
  terms: 'الشروط والأحكام',
  companySignature: 'توقيع الشركة وختمها',
  customerSignature: 'اعتماد العميل',
  page: 'صفحة',
  pageOf: 'من',
};

export const requestErrors = {
  'document-failed': 'تعذّر تجهيز ملف العرض. حاول مرة أخرى.',
};
