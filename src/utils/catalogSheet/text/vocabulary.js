/** Spellings that the import accepts beside the app's own Arabic labels and the stored codes. */
import { CHOICE_ALIASES } from '../../search/choiceAliases';
import { ORIGIN_ALIASES } from '../../search/originAliases';

/** The headers of each column role. */
export const HEADER_ALIASES = {
  nameAr: `اسم الخامة|الخامة|الخامات|اسم الصنف|الصنف|الأصناف|اسم المنتج|المنتج|المادة|اسم المادة|الحجر|اسم الحجر|البند|اسم البند
    |الاسم التجاري|المسمى|الاسم العربي|الاسم بالعربي|الاسم بالعربية|اسم الرخام|اسم الجرانيت|arabic name|name ar|name|product name|product|products
    |stone name|stone|material name|item name|item|items|trade name|commercial name|marble name|granite name|variety|article`,
  categoryId: 'التصنيف|الفئة|المجموعة|اسم القسم|category|category name|collection|group',
  type: 'نوع الخامة|نوع الحجر|نوع الصنف|نوع الرخام|نوع الجرانيت|stone type|material type|material|materials|marble type|granite type',
  colorFamily: 'عائلة اللون|color|colour|colour family',
  finish: 'نوع التشطيب|السطح|تشطيب السطح|المعالجة|الوجه|finishing|surface|surface finish',
  origin: 'بلد المنشأ|البلد|الدولة|country|country of origin|origin country',
  thicknessesMm:
    'السمك|السماكة|السماكات|السماكات المتاحة|السمك المتاح|سمك اللوح|التخانة|التخانات|thickness|thicknesses|thick|thk|th',
  inStock: 'التوفر|متوفرة|متوفر في المخزن|متاح|المخزون|stock|available|availability',
  active: 'نشط|مفعل|ظاهر|منشور|visible|published',
  slabLengthCm: 'طول اللوح|طول الطاولة|الطول|slab length|length',
  slabWidthCm: 'عرض اللوح|عرض الطاولة|العرض|slab width|width',
  densityKgM3: 'الكثافة|density',
  suitableUses: 'uses',
  priceTier: 'الفئة السعرية|فئة السعر',
  aliases:
    'أسماء بديلة|اسم آخر|مرادفات|الاسم الإنجليزي|الاسم بالإنجليزية|alias|other names|english name',
  description:
    'وصف الخامة|وصف الصنف|التفاصيل|details|item description|product description|material description',
  id: 'معرف الخامة|product id',
  slabSize: 'مقاس اللوح|مقاس الألواح|مقاس الطاولة|أبعاد اللوح|slab size|slab dimensions',
  unit: 'الوحدة|وحدة القياس|وحدة البيع|وحدة التسعير|unit|units|uom|unit of measure|per|price basis|العملة|currency',
  details:
    'البيان|بيان الصنف|بيان الأصناف|بيان الخامة|بيان الأعمال|المواصفات|المواصفة|المقاس|المقاسات|الأبعاد|الشكل|specification|specifications|spec|specs|size|sizes|dimensions|format',
  notes: 'ملاحظات|ملاحظة|ملحوظة|notes|note|remarks|remark|comments|comment',
};

export const VALUE_ALIASES = {
  // The trade sells every calcareous stone as marble.
  type: {
    marble: 'مرمر|حجر جيري|ألباستر|ترافرتينو|ترافرتين|limestone|alabaster|travertine',
  },
  ...CHOICE_ALIASES,
  origin: {
    ...ORIGIN_ALIASES,
    EG: `${ORIGIN_ALIASES.EG}|local|أسوان|المنيا|سيناء|السويس|البحر الأحمر|aswan|minya|sinai|suez`,
  },
  boolean: {
    true: 'yes|y|1|صح|صواب|أيوه|متوفر|متوفرة|متاح|موجود|كمية محدودة|limited|limited stock|نشط|معروض|in stock|available|active|✓|✔',
    false:
      'no|n|0|خطأ|غير متوفر|غير متوفرة|غير متاح|نفد|حسب الطلب|بالطلب|تحت الطلب|عند الطلب|on order|on request|sold out|غير نشط|مؤرشف|out of stock|unavailable|inactive|archived|✗',
  },
};

/** In a finish column these name the finish. Elsewhere they name a service that is priced apart. */
export const FINISH_PROCESSES = {
  polished: 'جلي وتلميع|تلميع|جلي|polishing',
  flamed: 'حرق|flaming',
  brushed: 'فرشة|تعتيق|brushing',
};

/** Finishes that the catalog lacks. "Antique" is brushed, but also part of some stones' names. */
export const OTHER_FINISHES =
  'أنتيك|antique|بوشاردة|بوشارد|مبوشرد|مرمل|مسفوح|خام|غشيم|منشار|منشور|مجلخ|مصنفر|ليذر|أسيد|تمبلد|غير لامع|غير مصقول|بدون تلميع|بدون جلي|bush hammered|bushhammered|sandblasted|sand blasted|leather|leathered|tumbled|sawn|raw|rough|unpolished|acid|split face';

/** The other terms of a price list, by kind. A kind with several values maps each to its terms. */
export const TERMS = {
  price: {
    word: 'سعر|أسعار|ثمن|price|prices|priced|pricing|rate|rates',
    list: 'قائمة أسعار|كشف أسعار|عرض أسعار|price list|pricelist',
  },
  per: 'per|لكل',
  imported: 'مستورد|مستوردة|imported|import',
  unit: {
    m2: 'sqm|sq m|sq mt|sq meter|square meter|square metre|square meters|square metres|متر مربع|متر مسطح|م مربع|م مسطح|مسطح',
    other: `متر طولي|م طولي|م ط|طولي|متر مكعب|طن|كيلو|قدم|قدم مربع|ياردة|كرتونة|حاوية|بالألف|بالآلاف|cbm|lm|l m|ml|rm|r m|lin|linear|running|cubic
      |ton|tons|tonne|kg|ft|sqft|sq ft|sft|sf|foot|feet|yard|container|crate|box|each|ea|thousands`,
  },
  // A unit in «سعر اللوح», and only the stone's form in «لوح جلالة».
  countUnit: 'لوح|طاولة|قطعة|بلاطة|slab|piece|pc|pcs|tile',
  form: `توريد|supply|supply of|ألواح|طاولات|بلاط|بلاطات|ترابيع|أرضيات|طبيعي|فرز أول|نخب أول|درجة أولى|شرحه|مثله|ditto|slabs|tiles|flooring|natural
    |first choice|1st choice|first grade|grade a|تشطيب|finish|سمك|تخانة|سماكة|thick|thickness|thk|مقاس|size`,
  grade: 'فرز|نخب|درجة|جودة|grade|choice|quality',
  lowerGrade:
    'فرز ثاني|فرز تاني|فرز ثان|فرز ثالث|فرز 2|نخب ثاني|درجة ثانية|درجة تانية|درجة ثاني|فرز تجاري|second choice|2 nd choice|second grade|choice second|grade second|quality second|grade b|grade c|commercial',
  // Sold by the length, the piece or the volume.
  piece: `درج|سلم|سلالم|نائمة|نايمة|قائمة درج|قايمة|نوائم|قوائم|وزرة|وزرات|وزر|عتب|عتبة|أعتاب|جلسة|جلسات|بردورة|بردورات|كنار|قرصة|مطبخ|مطابخ|حوض|أحواض|بلوك|بلوكات
    |stair|stairs|step|steps|tread|treads|riser|risers|skirting|skirtings|sill|sills|threshold|thresholds|countertop|countertops|worktop|worktops|block|blocks`,
  service:
    'تركيب|نقل|توصيل|مشال|تحميل|مصنعية|مصنعيات|شطف|قص|تقطيع|خدمات|installation|transport|delivery|shipping|freight|loading|cutting|edging|services',
  currency: {
    EGP: 'جنيه|جنيها|جنيهات|جنيه مصري|ج|جم|egp|le|l e|egyptian pound|egyptian pounds',
    USD: 'دولار|دولار أمريكي|usd|us usd|dollar|dollars|us dollar|us dollars',
    EUR: 'يورو|eur|euro|euros',
    other:
      'ريال|ريال سعودي|ر س|درهم|دينار|يوان|ليرة|إسترليني|جنيه إسترليني|sar|sr|aed|kwd|qar|gbp|cny|rmb',
  },
  exchange: 'صرف|تغير|تغيير|تتغير|تقلبات|مرتبطة|exchange|fluctuation|fluctuations|subject|linked',
  vat: 'ضريبة|ضرائب|ضريبة القيمة المضافة|القيمة المضافة|ض ق م|ق م|vat|v a t|tax|taxes|value added tax',
  inclusion: {
    included:
      'شامل|شاملة|شاملا|تشمل|يشمل|متضمن|متضمنة|تتضمن|بعد|مع|نعم|incl|inc|include|includes|included|including|inclusive|with|after|yes',
    excluded: `غير شامل|غير شاملة|لا تشمل|لا يشمل|لا تتضمن|غير متضمنة|ليست شاملة|بدون|دون|قبل|بخلاف|عدا|لا|excl|ex|exc|exclude|excludes|excluded|excluding
      |exclusive|without|before|no|not include|not included|not including|not inclusive`,
  },
  addition: 'يضاف|تضاف|إضافة|زيادة|يزيد|فرق|plus|extra|add|added|additional|surcharge',
  percent: 'percent',
  alternative: 'متاح|متاحة|متوفر|متوفرة|يتوفر|يوجد|يمكن|طلب|أيضا|available|also|request|order',
  // An amount that is not today's list price.
  otherAmount:
    'تكلفة|شراء|مشتريات|قديم|قديمة|سابق|سابقة|خصم|رصيد|أرصدة|مخزون|جرد|كمية|كميات|cost|costs|purchase|old|previous|discount|stock|inventory|quantity|qty',
  latest: 'جديد|جديدة|بعد الزيادة|بعد التعديل|new|revised|updated',
  filler: `متر|م|مم|ملم|ملي|سم|بيع|قائمة|كشف|وحدة|ال|حالي|رسمي|أساسي|معلن|للعميل|للمستهلك|للجمهور|قبل الخصم|تسليم|أرض|مصنع|حسب|في|على|هي|و|فقط|جميع|كل|كافة
    |أعلاه|مذكورة|موضحة|خامات|أصناف|أنواع|قسم|أولا|ثانيا|ثالثا|رابعا|خامسا|سادسا|يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر
    |list|sale|sales|selling|unit|u|m|meter|metre|mm|cm|current|before discount|ex works|ex factory|exw|fob|by|in|for|of|the|and|is|are|all|above|only|section
    |jan|january|feb|february|march|april|june|july|aug|august|sep|september|oct|october|nov|november|dec|december`,
};

/** What a price cell says in place of a price. */
export const NO_PRICE_TEXTS = {
  onRequest: `حسب الطلب|عند الطلب|بالطلب|تحت الطلب|السعر عند الطلب|السعر حسب الطلب|طلبية|طلب خاص|اتصل|اتصل بنا|اتصال|للاستفسار|بالاتفاق|حسب الاتفاق|حسب الكمية
    |on request|upon request|by request|price on request|on demand|on order|by order|call|call us|call for price|contact us|ask|poa|p o a|por|tba|tbc|tbd`,
  unavailable:
    'غير متوفر|غير متوفر حاليا|غير متاح|غير متاح حاليا|غير موجود|لا يوجد|نفد|نفذ|خلص|موقوف|n a|na|not available|unavailable|out of stock|sold out|discontinued|none|nil|x',
};
