export const home = {
  heroEyebrow: 'رخام وجرانيت طبيعي',
  heroTitle: 'اختر خاماتك،\nواترك التسعير لنا',
  categories: 'الأقسام',
  showAll: 'عرض الكل',
  emptyTitle: 'الكتالوج قيد التجهيز',
  emptyHint: 'ستظهر الخامات هنا فور إضافتها.',
  firstStartOfflineHint: 'يحتاج الكتالوج إلى اتصال في المرة الأولى فقط، وسيظهر تلقائيًا عند عودته.',
};
