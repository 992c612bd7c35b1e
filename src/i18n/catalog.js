export const catalog = {
  searchLabel: 'ابحث بالاسم أو اللون أو المنشأ',
  recentSearches: 'آخر ما بحثت عنه',
  clearRecentSearches: 'مسح السجل',
  allCategories: 'الكل',
  filters: 'الفلاتر',
  clearFilters: 'مسح الفلاتر',
  clearAllFilters: 'مسح الكل',
  removeFilter: (label) => `إزالة فلتر ${label}`,
  showResults: (countText) => `عرض النتائج: ${countText}`,
  inStockOnly: 'المتوفر فقط',
  noFilterMatches: 'لا توجد خامات تطابق هذه الفلاتر',
  noSearchMatches: 'لا توجد خامات تطابق بحثك',
  noSearchMatchesHint: 'جرّب كلمات أقل، أو ابحث باللون أو بلد المنشأ.',
  sort: 'الترتيب',
  sortByRelevance: 'الأقرب لبحثك',
  sortByNewest: 'الأحدث',
  sortByName: 'الاسم',
  noResults: 'لا توجد نتائج',
  cancelSearch: 'إلغاء البحث',
  refineResults: 'تصفية وترتيب',
  suggestedProducts: 'خامات مقترحة',
  otherProducts: 'خامات أخرى',
  narrowSearchHint: 'اكتب في البحث للوصول إلى بقية الخامات.',
};

export const product = {
  availability: 'التوفر',
  inStock: 'متوفر',
  outOfStock: 'غير متوفر حاليًا',
  similar: 'خامات مشابهة',
  share: 'مشاركة',
  linkCopied: 'نُسخ رابط الخامة',
  detailsCopied: 'نُسخت مواصفات الخامة',
  notFoundTitle: 'لم نجد هذه الخامة',
  notFoundHint: 'تأكد من الرابط، أو ابحث عنها في الكتالوج.',
  archivedTitle: (name) => `«${name}» لم تعد متاحة`,
  archivedHint: 'قد تجد بديلًا لها في الكتالوج.',
};

export const gallery = {
  title: (name) => `صور ${name}`,
  imageLabel: (number, total) => `الصورة ${number} من ${total}`,
  openFullScreen: 'عرض بملء الشاشة',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
};

export const compare = {
  title: 'المقارنة',
  toggle: 'قارن',
  toggleProduct: (name) => `قارن ${name}`,
  open: 'قارن الآن',
  clear: 'إلغاء المقارنة',
  remove: (name) => `إزالة ${name} من المقارنة`,
  usage: (count, maxCount) => `${count} من ${maxCount}`,
  pickAnother: 'أضف خامة أخرى لترى الفروق بينهما.',
  limitReached: (maxCount) => `يمكنك مقارنة ${maxCount} خامات على الأكثر. أزل واحدة أولًا.`,
  addProduct: 'أضف خامة',
  add: 'أضف',
  addToQuote: (name) => `أضف ${name} إلى طلب السعر`,
  differs: 'مختلف',
  emptyTitle: 'اختر خامتين أو ثلاثًا للمقارنة',
  emptyHint: 'حدّد «قارن» تحت الخامات في الكتالوج لتراها جنبًا إلى جنب.',
};

export const favorites = {
  title: 'المفضلة',
  add: (name) => `أضف ${name} إلى المفضلة`,
  remove: (name) => `إزالة ${name} من المفضلة`,
  emptyTitle: 'لا توجد خامات في المفضلة',
  emptyHint: 'اضغط القلب على أي خامة لتجدها هنا.',
};
