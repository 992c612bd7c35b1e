/** Room previews, and marking the photo that they are made from. */

export const roomPreviews = {
  title: 'شاهدها في مكانها',
  scenes: { floor: 'أرضية', kitchen: 'مطبخ', stairs: 'سلم', bathroom: 'حمام' },
  tag: 'صور توضيحية',
  note: 'صورة توضيحية بتشطيب لامع، وقد يختلف اللون والعروق.',
  imageName: (sceneName) => `${sceneName}، صورة توضيحية`,
  share: 'مشاركة الصورة',
  selectorLabel: 'طريقة عرض الخامات',
  photo: 'الخامة',
  unavailable: 'بلا معاينة',
  unsuitable: 'لا يُنصح بها',
};

export const textureAdmin = {
  mark: 'صورة السطح',
  markImage: (imageName) => `صورة السطح: ${imageName}`,
  title: 'معاينات الغرف',
  hint: 'حدّد «صورة السطح»: صورة مستوية يملؤها سطح الخامة. نصنع منها معاينات لأرضية ومطبخ وسلم وحمام.',
  typeRequired: 'اختر نوع الخامة لتظهر المعاينات.',
  rendering: 'جارٍ تجهيز المعاينات…',
  hiddenScenes: (namesText) => `لا تظهر في صفحة الخامة لأنها خارج استخداماتها: ${namesText}.`,
  batchHint: 'اختر لكل خامة صورة مستوية يملؤها سطحها، لنصنع منها المعاينات.',
  selectFirstImages: 'اختيار الصورة الأولى للكل',
  start: (productCount) => `إنشاء المعاينات (${productCount})`,
  progress: (doneCount, totalCount) =>
    `جارٍ إنشاء المعاينات: بقي ${totalCount - doneCount} من ${totalCount}`,
  cancel: 'إيقاف',
  ready: 'جاهزة',
  readyCount: (countText) => `اكتملت المعاينات: ${countText}.`,
  failedCount: (countText) => `تعذّر إنشاء المعاينات: ${countText}.`,
  emptyTitle: 'لا توجد خامات تنتظر المعاينات',
  emptyHint: 'تظهر هنا كل خامة معروضة لها صور ولم تُحدَّد صورة سطحها.',
};

export const textureErrors = {
  'texture-missing': 'هذه الصورة لم تعد موجودة. اختر صورة أخرى أو ارفعها من جديد.',
};
