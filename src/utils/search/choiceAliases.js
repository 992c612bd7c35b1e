/** The spellings of each field's choices beside their labels, for search and the catalog import. */
export const CHOICE_ALIASES = {
  finish: {
    polished: 'لامعة|لميع|ملمع|ملمعة|مصقول|مصقولة|بوليش|polish|pol|glossy',
    honed: 'مطفية|مطفأ|مط|مات|هوند|matt|matte',
    flamed: 'محروقة|فليم|فلامد|burnt',
    brushed: 'معتقة|مفرش|براشد|أنتيك|antique|antiqued',
  },
  colorFamily: {
    white: 'بيضاء',
    beige: 'كريمي|كريم|cream',
    yellow: 'صفراء|ذهبي|gold',
    red: 'حمراء',
    pink: 'بمبي|زهري|روز|rose',
    green: 'خضراء',
    blue: 'زرقاء',
    grey: 'رصاصي|gray',
    black: 'سوداء',
    multicolor: 'متعدد الألوان|متعدد|multicolour|mixed',
  },
  suitableUses: {
    floor: 'أرضية|أرض|floors|flooring',
    stairs: 'سلم|درج|أدراج|stair|staircase|steps',
    kitchen: 'مطبخ|kitchens|countertop|countertops|worktop|worktops',
    bathroom: 'حمام|bathrooms|bath',
    facade: 'واجهة|وجهات|facades|cladding',
    outdoor: 'خارجي|خارجية|حديقة|حدائق|outdoors|exterior|garden',
  },
  priceTier: {
    1: 'اقتصادية|economy|budget',
    2: 'متوسطة|standard',
    3: 'مميزة|premium',
    4: 'فاخرة|luxury',
  },
};
