/** The header texts of each column role, the preferred one first. */
const splitAliases = (text) => text.split('|');

export const COLUMN_ALIASES = {
  stone: splitAliases(
    'الخامة|الخامات|اسم الخامة|نوع الخامة|نوع الرخام|نوع الجرانيت|نوع الحجر|الصنف|اسم الصنف|المنتج|المادة|الرخام|الجرانيت|الحجر|الاسم|stone|stone type|material|product|marble|granite|item name|name',
  ),
  type: splitAliases('النوع|type'),
  color: splitAliases('اللون|color|colour'),
  origin: splitAliases('المنشأ|origin'),
  description: splitAliases(
    'بيان الأعمال|البيان|الوصف|وصف البند|التوصيف|الأعمال|description|item description|desc|particulars|scope',
  ),
  specification: splitAliases(
    'المواصفات|المواصفة|التفاصيل|specification|specifications|spec|specs|details',
  ),
  item: splitAliases('البند|البنود|العنصر|item|element'),
  totalQuantity: splitAliases(
    'إجمالي الكمية|إجمالي الكميات|الكمية الإجمالية|الكمية الكلية|الكمية النهائية|الكمية المعدلة|الكمية بالهالك|الكمية بعد الهالك|الكمية شاملة الهالك|total quantity|total qty|order quantity|order qty|gross quantity|gross qty|revised quantity|revised qty',
  ),
  quantity: splitAliases(
    'الكمية المطلوبة|الكمية|الكميات|المطلوب|الأمتار|الحصر|required qty|quantity|qty|qnty|quant|q ty',
  ),
  area: splitAliases(
    'إجمالي المساحة|المساحة|المسطح|م2|متر مربع|total area|gross area|area|sqm|m2|sq ft|مساحة الوحدة|مسطح الوحدة|unit area',
  ),
  count: splitAliases('العدد|عدد القطع|قطعة|count|pcs|pieces|nos|no of pieces|no of pcs'),
  slabCount: splitAliases('عدد الألواح|الألواح|لوح|slabs|no of slabs'),
  linearQuantity: splitAliases(
    'م.ط|متر طولي|إجمالي الطول|إجمالي الأطوال|total length|lm|linear metres|linear meters',
  ),
  total: splitAliases('الإجمالي|المجموع|الجملة|total'),
  unit: splitAliases('الوحدة|وحدة القياس|unit|units|uom|unit of measure'),
  length: splitAliases('الطول|length|len|l'),
  width: splitAliases('العرض|العمق|width|depth|w'),
  height: splitAliases('الارتفاع|height|h'),
  size: splitAliases('المقاس|المقاسات|الأبعاد|القياس|size|sizes|dimensions|dimension|dims'),
  thickness: splitAliases('السمك|السماكة|التخانة|thickness|thick|thk|t'),
  finish: splitAliases('التشطيب|finish'),
  location: splitAliases(
    'المكان|الموقع|الفراغ|الاستخدام|الغرفة|المنطقة|location|room|zone|usage|application',
  ),
  note: splitAliases('ملاحظة|ملاحظات|ملحوظة|note|notes|remarks|remark|comments|comment'),
};

export const NAME_COLUMNS = ['stone', 'type', 'color', 'origin'];
export const SENTENCE_COLUMNS = ['item', 'description', 'specification'];
export const DIMENSION_COLUMNS = ['length', 'width', 'height', 'thickness', 'size'];
export const UNIT_BY_COLUMN = {
  area: 'm2',
  linearQuantity: 'linear_m',
  slabCount: 'slab',
  count: 'piece',
};
export const QUANTITY_COLUMNS = [
  'totalQuantity',
  'quantity',
  'total',
  ...Object.keys(UNIT_BY_COLUMN),
];
