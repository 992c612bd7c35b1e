/** Arabic names of the data model's codes, and the plural forms that `formatCount` takes. */
export const stoneTypes = { marble: 'رخام', granite: 'جرانيت' };

export const finishes = { polished: 'لامع', honed: 'مطفي', flamed: 'محروق', brushed: 'معتّق' };

export const stoneUses = {
  floor: 'أرضيات',
  stairs: 'سلالم',
  kitchen: 'مطابخ',
  bathroom: 'حمامات',
  facade: 'واجهات',
  outdoor: 'أماكن خارجية',
};

export const priceTiers = { 1: 'اقتصادي', 2: 'متوسط', 3: 'مميز', 4: 'فاخر' };

export const colorFamilies = {
  white: 'أبيض',
  beige: 'بيج',
  yellow: 'أصفر',
  brown: 'بني',
  red: 'أحمر',
  pink: 'وردي',
  green: 'أخضر',
  blue: 'أزرق',
  grey: 'رمادي',
  black: 'أسود',
  multicolor: 'ملوّن',
};

export const origins = {
  EG: 'مصر',
  IT: 'إيطاليا',
  ES: 'إسبانيا',
  TR: 'تركيا',
  GR: 'اليونان',
  IN: 'الهند',
  IR: 'إيران',
  CN: 'الصين',
  BR: 'البرازيل',
  PT: 'البرتغال',
  FI: 'فنلندا',
  NO: 'النرويج',
  SE: 'السويد',
  FR: 'فرنسا',
  BE: 'بلجيكا',
  DE: 'ألمانيا',
  HR: 'كرواتيا',
  MK: 'مقدونيا الشمالية',
  UA: 'أوكرانيا',
  SA: 'السعودية',
  OM: 'عُمان',
  AE: 'الإمارات',
  JO: 'الأردن',
  PS: 'فلسطين',
  LB: 'لبنان',
  SY: 'سوريا',
  YE: 'اليمن',
  SD: 'السودان',
  TN: 'تونس',
  MA: 'المغرب',
  PK: 'باكستان',
  AF: 'أفغانستان',
  VN: 'فيتنام',
  ID: 'إندونيسيا',
  ZA: 'جنوب أفريقيا',
  ZW: 'زيمبابوي',
  AO: 'أنغولا',
  NA: 'ناميبيا',
  MG: 'مدغشقر',
  US: 'الولايات المتحدة',
  CA: 'كندا',
  MX: 'المكسيك',
  GT: 'غواتيمالا',
};

export const units = {
  m2: 'm²',
  slab: 'لوح',
  linear_m: 'متر طولي',
  piece: 'قطعة',
  cutout: 'فتحة',
  trip: 'نقلة',
};

export const contactMethods = { whatsapp: 'واتساب', call: 'اتصال هاتفي', email: 'بريد إلكتروني' };

export { STATUS_LABELS as status } from '@marmar/domain/requests/statusLabels';

export const counts = {
  line: { one: 'بند واحد', two: 'بندان', few: 'بنود', many: 'بندًا', other: 'بند' },
  product: { one: 'خامة واحدة', two: 'خامتان', few: 'خامات', many: 'خامة', other: 'خامة' },
  request: { one: 'طلب واحد', two: 'طلبان', few: 'طلبات', many: 'طلبًا', other: 'طلب' },
  row: { one: 'صف واحد', two: 'صفان', few: 'صفوف', many: 'صفًا', other: 'صف' },
  column: { one: 'عمود واحد', two: 'عمودان', few: 'أعمدة', many: 'عمودًا', other: 'عمود' },
  sheet: { one: 'ورقة واحدة', two: 'ورقتان', few: 'أوراق', many: 'ورقة', other: 'ورقة' },
  image: { one: 'صورة واحدة', two: 'صورتان', few: 'صور', many: 'صورة', other: 'صورة' },
  slab: { one: 'لوح واحد', two: 'لوحان', few: 'ألواح', many: 'لوحًا', other: 'لوح' },
  piece: { one: 'قطعة واحدة', two: 'قطعتان', few: 'قطع', many: 'قطعة', other: 'قطعة' },
  cutout: { one: 'فتحة واحدة', two: 'فتحتان', few: 'فتحات', many: 'فتحة', other: 'فتحة' },
  trip: { one: 'نقلة واحدة', two: 'نقلتان', few: 'نقلات', many: 'نقلة', other: 'نقلة' },
  minute: { one: 'دقيقة', two: 'دقيقتين', few: 'دقائق', many: 'دقيقة', other: 'دقيقة' },
  hour: { one: 'ساعة', two: 'ساعتين', few: 'ساعات', many: 'ساعة', other: 'ساعة' },
  day: { one: 'يوم', two: 'يومين', few: 'أيام', many: 'يومًا', other: 'يوم' },
};
