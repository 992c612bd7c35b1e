/** Spellings that the import accepts beside the app's own Arabic labels and the stored codes. */
import { ORIGIN_ALIASES } from '../search/originAliases';

export const HEADER_ALIASES = {
  nameAr:
    'اسم الخامة|الخامة|اسم الصنف|الصنف|اسم المنتج|المنتج|الاسم العربي|الاسم بالعربي|الاسم بالعربية|arabic name|name|product name|product|stone name|stone|material name|item name|item',
  categoryId: 'التصنيف|الفئة|المجموعة|اسم القسم|category|category name|collection|group',
  type: 'نوع الخامة|نوع الحجر|stone type|material type|material',
  colorFamily: 'عائلة اللون|color|colour|colour family',
  finish: 'نوع التشطيب|السطح|finishing|surface|surface finish',
  origin: 'بلد المنشأ|البلد|الدولة|country|country of origin|origin country',
  thicknessesMm:
    'السمك|السماكة|السماكات|السماكات المتاحة|السمك المتاح|التخانة|التخانات|thickness|thicknesses',
  inStock: 'التوفر|متوفرة|متوفر في المخزن|متاح|المخزون|stock|available|availability',
  active: 'نشط|مفعل|ظاهر|منشور|visible|published',
  slabLengthCm: 'طول اللوح|الطول|slab length|length',
  slabWidthCm: 'عرض اللوح|العرض|slab width|width',
  densityKgM3: 'الكثافة|density',
  aliases:
    'أسماء بديلة|اسم آخر|مرادفات|الاسم الإنجليزي|الاسم بالإنجليزية|alias|other names|english name',
  description: 'وصف الخامة|التفاصيل|details',
  id: 'معرف الخامة|product id',
};

export const VALUE_ALIASES = {
  type: { marble: 'مرمر', granite: 'غرانيت' },
  finish: {
    polished: 'ملمع|مصقول|تلميع|polish|glossy',
    honed: 'مطفأ|مط|مات|matt|matte',
    flamed: 'حرق|فليم|burnt',
    brushed: 'مفرش|فرشة|أنتيك|antique',
  },
  colorFamily: {
    white: 'بيضاء',
    beige: 'كريمي|cream',
    yellow: 'صفراء|ذهبي|gold',
    red: 'حمراء',
    pink: 'بمبي|زهري|روز|rose',
    green: 'خضراء',
    blue: 'زرقاء',
    grey: 'رصاصي|gray',
    black: 'سوداء',
    multicolor: 'متعدد الألوان|متعدد|multicolour|mixed',
  },
  origin: ORIGIN_ALIASES,
  boolean: {
    true: 'yes|y|1|صح|صواب|أيوه|متوفر|متوفرة|متاح|موجود|نشط|معروض|in stock|available|active|✓|✔',
    false:
      'no|n|0|خطأ|غير متوفر|غير متوفرة|غير متاح|نفد|حسب الطلب|غير نشط|مؤرشف|out of stock|unavailable|inactive|archived|✗',
  },
};

export const PRICE_WORDS = 'سعر أسعار price prices';
/** The other words of a list price's header. A cost, or a price in dollars, has different ones. */
export const PRICE_HEADER_WORDS =
  'متر للمتر مربع مسطح بيع قائمة سمك لسمك تخانة قبل ضريبة جنيه بالجنيه ج م مم ملم سم list sale unit per sqm m mm cm thickness egp le';
