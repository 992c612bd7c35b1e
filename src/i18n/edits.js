export const edits = {
  conflictTitle: 'حفظ زميل نسخة أخرى أثناء عملك',
  conflictVersions: ['نسختي', 'نسخة الزميل'],
  remainingConflicts: (count) => `تعارضات أخرى بعد هذا: ${count}`,
  keepOwn: 'اعتماد نسختي',
  takeOther: 'اعتماد نسخة الزميل',
  keepBoth: 'الاحتفاظ بالنسختين',
  replacedTitle: 'غيّر زميل ما يلي',
  replacedVersions: ['كان', 'صار'],
  dismiss: 'إخفاء التغييرات',
  emptyValue: '(فارغ)',
  absentElement: '(غير موجود)',
  unsaved: (requestNumber) => `لم يُحفظ تعديلك على الطلب ${requestNumber}.`,
  erased: (requestNumber) =>
    `مُحيت بيانات عميل الطلب ${requestNumber}، وحُذف معها تعديلك الذي لم يُحفظ.`,
  sentByColleague: 'لم يُرسل عرضك، لأن زميلًا أرسل عرضًا آخر قبلك.',
  typedPriceKept: (priceText) => `بقي السعر المكتوب. سعر القائمة بعد التعديل ${priceText}.`,
};

export const editErrors = {
  'note-unsaved': 'لم يُنسخ الطلب لأن ملاحظتك الداخلية لم تُحفظ بعد. راجعها ثم أعد النسخ.',
  'draft-changed': 'لم يُرسل العرض لأن المسودة تغيّرت. راجعها ثم أرسله.',
};
