/** The words of a bill of quantities, as sets of search tokens. */
import { tokenizeText } from '@marmar/domain/tokenize';

import { finishes, origins } from '../../i18n/vocabulary';
import { ORIGIN_ALIASES } from '../search/originAliases';

const createTokenSet = (text) => new Set(tokenizeText(text));
const createTokenMap = (textsByCode) =>
  new Map(
    Object.entries(textsByCode).flatMap(([code, text]) =>
      tokenizeText(text).map((token) => [token, code]),
    ),
  );

export const TYPE_BY_TOKEN = createTokenMap({
  marble: 'رخام رخامية رخامي برخام بالرخام marble',
  granite: 'جرانيت غرانيت جرانيتية جرانت جارانيت بجرانيت بالجرانيت granite',
});

export const FINISH_BY_TOKEN = createTokenMap(
  Object.fromEntries(Object.entries(finishes).map(([code, label]) => [code, `${code} ${label}`])),
);

// Other countries' adjectives also describe the work, as in «مطبخ أمريكي».
const STONE_EXPORTER_CODES = [
  'EG',
  'IT',
  'ES',
  'TR',
  'GR',
  'IN',
  'IR',
  'CN',
  'BR',
  'PT',
  'FI',
  'NO',
];

/** Maps each spelling of an origin to the country's term in the search index. */
export const ORIGIN_TERM_BY_TOKEN = createTokenMap(
  Object.fromEntries(
    STONE_EXPORTER_CODES.map((code) => [
      tokenizeText(origins[code])[0],
      `${origins[code]}|${ORIGIN_ALIASES[code]}`,
    ]),
  ),
);

const GENERIC_SYNONYMS = `أبيض بيضاء وايت بيانكو white bianco|أسود سوداء بلاك نيرو black nero|رمادي رصاصي جراي grey gray|بني براون brown
  |أحمر حمراء ريد red|أخضر خضراء جرين green verde|وردي بينك pink|بيج beige|أصفر yellow|أزرق بلو blue|ملون multicolor
  |فاتح فاتحة لايت light|غامق غامقة داكن دارك dark|ذهبي دهبي جولد gold golden|كريمي cream|كريم كريما كريمة crema
  |كلاسيك كلاسيكو classic classico|إكسترا extra|رويال royal|نيو جديد جديدة new|دبل دابل دوبل double|أبسولوت absolute`;

/** Words that are part of many names and never identify a stone, each mapped to its synonyms. */
export const GENERIC_TOKENS = new Map(
  GENERIC_SYNONYMS.split('|')
    .map(tokenizeText)
    .flatMap((synonyms) => synonyms.map((token) => [token, synonyms])),
);

/** A row that names one of these is another trade's, even when it imitates a stone. */
export const OTHER_MATERIAL_TOKENS =
  createTokenSet(`سيراميك بورسلين بورسيلين كوارتز صناعي كوريان باركيه فينيل موزايكو
  ceramic porcelain quartz artificial engineered corian parquet vinyl terrazzo laminate`);

/** Parts of names that are also ordinary words or places, as in «مدخل الشركة». */
export const COMMON_NAME_TOKENS = createTokenSet('شركة نصر قصير سيناء منيا سلسلة sinai pearl nasr');

/** May stand inside a name without belonging to it. */
export const FILLER_TOKENS = createTokenSet(
  'لون بلون باللون نوع منشأ طبيعي مستورد حجر color colour type origin natural imported stone limestone جيري',
);

/** Words around a name: work, places, parts, finishes, grades, units and particles. */
export const CONTEXT_TOKENS = createTokenSet(`
  توريد تركيب تنفيذ عمل أعمال تصنيع تجهيز لصق تبليط تجليد تكسية تكسيات كسوة كسوات تشطيب جلي تلميع قص تقطيع شطف تفصيل
  أرضية أرضيات أرض حائط حوائط جدار جدران واجهة واجهات وزرة وزرات وزر سفل أسفال درج درجة درجات سلم سلالم نائمة نايمة نوائم قائمة قايمة قوائم
  بسطة بسطات صدفة عتبة عتب عتبات أعتاب جلسة جلسات شباك شبابيك نوافذ باب أبواب حلق حلوق عمود أعمدة طبانة دروة سور أسوار كرانيش بردورة
  قرصة قرص أقراص سطح أسطح مسطح كونتر كاونتر رخامة حوض أحواض مغسلة مغاسل ترابيزة طاولة رف أرفف مدفأة دفاية ديكور إطار كنار برواز شريط فلتات
  بلاط بلاطة بلاطات ترابيع تربيعة لوح ألواح طاولات قطعة قطع شرائح
  مطبخ مطابخ حمام حمامات مدخل مداخل صالة صالات صالون استقبال ريسبشن ريسيبشن بهو ردهة لوبي ممر ممرات طرقة طرقات غرفة غرف نوم معيشة سفرة
  تراس بلكونة شرفة رووف حديقة سباحة مسبح جراج رصيف رامب منحدر مصعد مصاعد أسانسير مكتب مكاتب قاعة محل محلات فيلا شقة شقق عمارة مبنى دور أدوار
  داخلي داخلية خارجي خارجية رئيسي رئيسية أرضي ميكانيكي ميكانيكية
  لامع لامعة لميع ملمع مصقول مصقولة مجلي مطفي مطفية مط محروق معتق مصنفر مجلخ بوشاردة مبوشرد خشن ناعم مشطوف
  بوك ماتش مفتوح مقصوص معالج مملوء محشو ملفوف حرف حواف ووتر جيت مضيء مقاوم
  فرز نخب أول أولى ثاني ثانية ممتاز فاخر أصلي نمرة عالي جودة معتمد
  سمك سماكة تخانة مقاس مقاسات قياس أبعاد طول عرض عمق ارتفاع مساحة كمية عدد متر أمتار مربع طولي سم مم ملم ملي حوالي تقريبا
  من في على إلى مع عن أو ما حسب طبقا وفقا شامل شاملا يشمل كامل حول عند أمام زوم لزوم خاص بند خامة صنف يماثله يعادله
  مطلوب محتاج عايز أريد نحتاج مثله شرحه كالسابق سابق نفس ولكن لكن
  عاوز عاوزين عايزين عايزة محتاجين محتاجة ابعت ابعتلي ابعتلنا هات هاتلي زود ضيف كمان برضه أيضا لو سمحت فضلك ياريت ممكن يا ريت باشا هندسة بشمهندس باشمهندس حاج معلم
  ضروري مستعجل بكرة النهاردة شكرا فقط بس عشان علشان بتاع بتاعة اللي ده دي كده حدود كل كله كلها جميع تسليم توصيل سعر جنيه رقم نموذج وحدة مكان موقع استخدام ملاحظات ملحوظة
  بدون غير مثل زي زيه كسابقه كالبند مواصفات مواصفة رسومات عينة إجمالي صافي هالك محلي بلدي ربع نص نصف لفة كاملة دوران عدل سوكة فتحة فتحات مثبت يثبت تثبيت مونة شاملة مشطوفة ملفوفة مطفية محروقة
  بدروم ميزانين طابق ثالث رابع خامس تاني تالت متكرر متكررة علوي سفلي أخير أمامي أمامية خلفي خلفية جانبي جانبية بحري بحرية قبلي قبلية شرقية غربية شمالية جنوبية يمين شمال كبير كبيرة صغير صغيرة
  أوضة أوض ليفنج ماستر ضيوف أطفال دريسنج أوفيس بلكونات بلكون تراسات روف منور مخزن جنينة بسين ممشى فناء حوش برج شاليه مسجد مصلى عيادة مطعم بار جزيرة داير حيطة وش سلمة نايم قايم رخامات تجاليد تبليطات
  not less than minimum please need needed want required send also about approx only each price rate no nos item unit material location notes use area areas level basement mezzanine second third typical upper lower
  master guest powder foyer hallway atrium porch patio deck walkway driveway front rear side north south east west elevation elevations bar pantry wc half bevel beveled bevelled bullnosed chamfered laid fixed
  supply supplying install installing installation fix fixing lay laying provide furnish deliver cut cutting work works
  floor floors flooring wall walls cladding facade facades paving skirting skirtings stair stairs staircase step steps tread treads riser risers
  landing landings threshold thresholds sill sills window windows door doors column columns coping border borders strip strips feature
  top tops counter counters countertop countertops worktop worktops vanity vanities island table shelf backsplash fireplace
  tile tiles tiling slab slabs panel panels piece pieces pcs
  kitchen kitchens bath bathroom bathrooms toilet toilets entrance lobby lobbies reception hall corridor corridors room rooms bedroom bedrooms
  living dining terrace balcony roof garden pool ramp lift elevator office offices villa ground internal external interior exterior main
  book bookmatch bookmatched match matched filled unfilled leathered antique bush hammered backlit bullnose edge edges insert inserts inlay
  polished honed flamed brushed matt matte tumbled sandblasted finish finished first grade choice quality premium approved equal equivalent similar
  thick thickness thk size sizes length width height high wide long area qty quantity depth deep mm cm sqm lm
  an the and or of to in on for with at as per by from all incl including complete ditto same above but`);

/**
 * Matches the definite noun after an indefinite room in normalized text, as in «غرفة الحارس». In
 * «غرفة أونيكس» and «الغرفة الأونيكس», the second word may be a material.
 */
export const ROOM_QUALIFIER_PATTERN =
  /(?<=(?:^|[ ول])(?:غرفه?|اوضه?|مكتب|قاعه) )(?<!(?:ال|لل)\S+ )ال[\u0621-\u064A]+/g;

/** These two match the start of a cell's normalized text. */
export const DITTO_PATTERN =
  /^(?:["'〃”“]+(?: |$)|\/\/|و?(?:مثله|شرحه|زيه|كالسابق|كسابقه|كالبند|(?:مثل|نفس|شرح) (?:البند|السابق|الخامه|النوع|ما قبله))|ditto\b|(?:same |all )?as (?:above|item)\b)/;

export const TOTAL_PATTERN =
  /^[^a-z\u0621-\u064A]*(?:(?:ال)?(?:اجمالي|اجماليات|مجموع|جمله|منقول)|(?:grand |sub[ -]?)?totals?|sum|carried|brought)(?![a-z\u0621-\u064A])/;

export const SECTION_TOKENS = createTokenSet(
  'أولا ثانيا ثالثا رابعا خامسا سادسا أعمال قسم باب section division part works',
);
