/** The words that describe a stone without naming it, whatever the catalog holds. */
import { tokenizeText } from '@marmar/domain/tokenize';
import SearchableMap from 'minisearch/SearchableMap';

import {
  colorFamilies,
  finishes,
  origins,
  priceTiers,
  stoneTypes,
  stoneUses,
} from '../../i18n/vocabulary';
import { CHOICE_ALIASES } from './choiceAliases';
import { ORIGIN_ALIASES } from './originAliases';

const LABELS = {
  type: stoneTypes,
  colorFamily: colorFamilies,
  finish: finishes,
  origin: origins,
  suitableUses: stoneUses,
  priceTier: priceTiers,
};

/** Spellings that are too imprecise for an import. A key may list several values. */
const COLLOQUIAL_ALIASES = {
  type: { marble: 'رخامة|رخامات|رخامي|ماربل|marbles', granite: 'غرانيت|جرانيتة|قرانيت|granites' },
  colorFamily: {
    white: 'بيضا|بيضة|وايت',
    'white beige': 'أوفوايت|offwhite|عاجي|سكري|ivory',
    beige: 'كريمية|رملي|كافيه',
    yellow: 'صفرا|صفرة|دهبي|ذهبية|عسلي',
    brown: 'بنية|شوكولاتة',
    red: 'حمرا|حمرة|نبيتي|عنابي|طوبي',
    pink: 'وردية|بينك',
    green: 'خضرا|خضرة|زيتي|زيتوني|جرين',
    blue: 'زرقا|زرقة|كحلي|لبني',
    grey: 'رمادية|رصاصية|فيراني|سكني|جراي',
    black: 'سودا|سودة|فحمي|أسمر|سمرا',
    multicolor: 'ملونة',
  },
  finish: { 'flamed brushed': 'خشن|خشنة|rough' },
  origin: ORIGIN_ALIASES,
  suitableUses: {
    floor: 'صالة|صالون|ريسبشن|استقبال|مدخل|مداخل',
    stairs: 'سلمة|نايمة|نائمة',
    kitchen: 'مطبخي|كاونتر|مجلى',
    bathroom: 'حوض|أحواض|مغسلة|مغاسل|vanity',
    outdoor: 'جنينة|حوش|تراس|روف|رصيف|جراج|مسبح|حمامسباحة',
  },
  priceTier: { 1: 'رخيص|رخيصة|أرخص|cheap', '3 4': 'غالي|غالية|expensive', 4: 'فخم|فخمة|أغلى' },
};

/** Words of names and categories, which stand for these values only when that reading fails. */
const FALLBACK_ALIASES = {
  colorFamily: { 'white beige': 'فاتح|فاتحة|light', 'black brown': 'غامق|غامقة|داكن|داكنة|dark' },
  origin: {
    [Object.keys(origins)
      .filter((code) => code !== 'EG')
      .join(' ')]: 'مستورد|مستوردة|imported',
  },
};

/** Maps a term to `{ facetName, values, isFallback }`. */
export const FACET_TERMS = new SearchableMap();

function addFacetTerms(aliasesByFacet, { isFallback = false, hasCodeTerms = false } = {}) {
  for (const [facetName, aliases] of Object.entries(aliasesByFacet)) {
    for (const [key, text] of Object.entries(aliases)) {
      const values = key.split(' ').map(facetName === 'priceTier' ? Number : String);
      const spellings = hasCodeTerms && /^[a-z]/.test(key) ? [text, key] : text.split('|');
      for (const tokens of spellings.map(tokenizeText)) {
        if (tokens.length === 1) FACET_TERMS.set(tokens[0], { facetName, values, isFallback });
      }
    }
  }
}

addFacetTerms(LABELS, { hasCodeTerms: true });
addFacetTerms(CHOICE_ALIASES);
addFacetTerms(COLLOQUIAL_ALIASES);
addFacetTerms(FALLBACK_ALIASES, { isFallback: true });

export const NEGATION_TERMS = new Set(tokenizeText('غير|مش|ليس|not|non'));

/** Words that need no match. */
export const STOP_TERMS = SearchableMap.from(
  tokenizeText(`حجر أحجار حجارة خامة خامات نوع أنواع لون لونه لونها ألوان تشطيب منشأ طبيعي طبيعية أصلي
    لوح ألواح بلاط ترابيع سطح أسطح أماكن مقاس سمك سماكة تخانة سم مم متر سعر أسعار بكام بكم كام
    عايز عايزة عاوز عاوزة أريد محتاج محتاجة أبغى ممكن عندكم هل أفضل أحسن مناسب مناسبة يناسب ينفع يصلح
    حائط حوائط حيطة حيطان وزرة وزرات عتبة أعتاب جلسة شباك شبابيك wall walls
    في من على مع أو و لل بال stone stones color colour slab slabs tile tiles natural price prices
    thickness cm mm best for the in of and with`).map((term) => [term, true]),
);
