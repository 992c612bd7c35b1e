import {
  MAX_OFFER_EXTENSIONS,
  MAX_OFFER_LINES,
  MAX_OFFER_RESPONSES,
  MAX_OFFER_TOTAL,
  MAX_SERVICE_QUANTITY,
  MAX_UNIT_PRICE,
} from '@marmar/domain/offers/offerLimits';

import { formatNumber, isolateLtr } from './numbers';

export const phoneRequest = {
  title: 'طلب هاتفي',
  customer: 'بيانات العميل',
  copyCart: (lineCountText) => `نسخ بنود سلتي (${lineCountText})`,
  emptyHint: 'أضف الخامات والكميات التي يطلبها العميل.',
  create: 'تسجيل الطلب',
  created: (number) => `سُجّل الطلب ${number}`,
  listTexts: {
    addToCart: 'أضف إلى الطلب',
    added: (name) => `أُضيفت خامة «${name}» إلى الطلب`,
    removed: (name) => `حُذفت خامة «${name}» من الطلب`,
    removedLines: (lineCountText) => `حُذف من الطلب ${lineCountText}`,
    merged: 'دُمج البند مع بند مطابق في الطلب',
  },
};

export const lossReasons = {
  price: 'السعر مرتفع',
  competitor: 'اختار موردًا آخر',
  unavailable: 'الخامة غير متوفرة',
  delivery_time: 'مدة التوريد',
  postponed: 'تأجّل المشروع',
  no_response: 'العميل لا يرد',
  other: 'سبب آخر',
};

export const workflowErrors = {
  'status-not-allowed': 'تغيّرت حالة الطلب، ولم يعد هذا الإجراء متاحًا.',
  'request-final': 'هذا الطلب مغلق أو ملغي، ولا يمكن تغييره.',
  'request-already-created': ({ number }) =>
    `سُجّل الطلب برقم ${isolateLtr(number)} قبل تعديلك الأخير. لاعتماد التعديل اضغط «${phoneRequest.create}» مرة أخرى، ثم ألغِ الطلب السابق.`,
  'request-replaced': 'حلّ محل هذا الطلب طلب جديد. افتحه من أعلى الصفحة.',
  'request-id-taken': 'تعذّر إنشاء الطلب. أعد فتح الصفحة وحاول مرة أخرى.',
  'request-contact-missing': 'مُحيت بيانات العميل، فلا يمكن نسخ طلبه.',
  'assignee-not-staff': 'هذا الشخص لم يعد ضمن فريق العمل.',
  'loss-reason-required': 'اختر سبب عدم إتمام البيع',
  'sale-amount-required': 'أدخل قيمة البيع',
  'sale-amount-range': `قيمة البيع أكبر من 0 وحتى ${formatNumber(MAX_OFFER_TOTAL)}`,
  'offer-total-required': 'أدخل إجمالي العرض',
  'offer-total-range': `إجمالي العرض أكبر من 0 وحتى ${formatNumber(MAX_OFFER_TOTAL)}`,
  'unit-price-required': 'أدخل السعر',
  'unit-price-range': `السعر من 0 إلى ${formatNumber(MAX_UNIT_PRICE)}`,
  'amount-precision': 'رقمان على الأكثر بعد العلامة العشرية',
  'discount-range': 'الخصم من 0 إلى أقل من مجموع البنود في أرخص اختيار',
  'discount-percent-range': 'نسبة الخصم من 0 إلى أقل من 100',
  'discount-conflict': 'اكتب الخصم مبلغًا أو نسبة، لا الاثنين',
  'discount-threshold-range': 'النسبة من 0 إلى 100',
  'vat-percent-range': 'نسبة الضريبة من 0 إلى 100',
  'service-quantity-range': `الكمية أكبر من 0 وحتى ${formatNumber(MAX_SERVICE_QUANTITY)}`,
  'offer-line-limit': `الحد الأقصى ${MAX_OFFER_LINES} بندًا في العرض، بالبدائل والخدمات.`,
  'offer-too-large': 'العرض أكبر من أن يُحفظ. اختصر ملاحظات البنود أو احذف بعضها.',
  'line-link-invalid': 'في العرض بديل أو خدمة لبند تغيّر أو حُذف. راجع البدائل والخدمات.',
  'selection-invalid': 'هذا الاختيار لا يطابق العرض. راجع اختياراتك وحاول مرة أخرى.',
  'valid-until-not-later': 'اختر تاريخًا بعد تاريخ الانتهاء الحالي',
  'extension-not-allowed': 'قُبل هذا العرض أو سُحب، فلا يمكن تمديده.',
  'extension-limit': `مُدّد هذا العرض ${MAX_OFFER_EXTENSIONS} مرات، وهو الحد الأقصى. أرسل عرضًا جديدًا.`,
  'valid-until-invalid': 'اختر تاريخ انتهاء العرض',
  'valid-until-past': 'اختر تاريخ اليوم أو تاريخًا بعده',
  'offer-lines-mismatch': 'سعّر كل بند في الطلب، أو اختر له «البند غير متاح».',
  'substitute-unavailable': ({ lineIndex }) =>
    `الخامة أو السُمك المختار للبند ${lineIndex + 1} لم يعد متاحًا. اختر بديلًا آخر.`,
  'offer-already-sent': 'أُرسل عرض لهذا الطلب بالفعل.',
  'offer-withdrawn': 'سُحب هذا العرض لتعديله، وسيصلك عرض جديد.',
  'offer-superseded': 'وصلك عرض أحدث. راجعه ثم أرسل ردك.',
  'offer-accepted': 'سبق أن قبلت هذا العرض. لأي تغيير تواصل معنا.',
  'response-limit': `أرسلت ${MAX_OFFER_RESPONSES} ردود على هذا العرض، وهو الحد الأقصى. تواصل معنا لنكمل الاتفاق.`,
  'offer-expired': 'انتهت صلاحية هذا العرض. تواصل معنا لتجديده.',
};
