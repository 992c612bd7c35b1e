/** Reads what the titles, headings and notes around a row say about it. */
import { omitUndefined } from '@marmar/domain';

import { classifyHeading } from '../layout/assignSections';
import { describeText } from '../text/describeText';
import { findUnitMm, isImperialUnit } from '../text/lengths';
import {
  describeClauses,
  listDepartures,
  readLabelBasis,
  readNoteBasis,
  readTitleBasis,
} from '../text/priceBasis';
import { hasKind } from '../text/tagTerms';

const SIZE_NOTE_PATTERN = /مقاس|[أا]بعاد|سمك|size|dimension|thickness|measure/i;

/** Returns the `thicknessesMm` and `finish` of `texts`, unless as a surcharge or an alternative. */
export function readVariant(texts, isStatement = () => true) {
  const variants = texts
    .flatMap((text) => describeClauses(text))
    .filter(
      (clause) =>
        isStatement(clause) &&
        !hasKind(clause.terms, 'addition', 'alternative') &&
        (hasKind(clause.terms, 'vat') || !hasKind(clause.terms, 'percent', 'inclusion')),
    )
    .map(({ thicknessesMm, finish }) => omitUndefined({ thicknessesMm, finish }));
  return Object.assign({}, ...variants);
}

/** Notes have no order of precedence, so any departure from the list basis holds. */
function addNotesBasis(bases, notes) {
  const allBases = [Object.assign({}, ...bases), ...notes.map(readNoteBasis)];
  return Object.fromEntries([
    ...allBases.flatMap(Object.entries),
    ...allBases.flatMap(listDepartures),
  ]);
}

function readGroup({ titles, headings, isFirst }, sheetName, catalog) {
  // A company's name or «أسعار الرخام» does not say what each stone is.
  const isGroupTitle = (text) => {
    const { isPure, terms } = describeText(text);
    return (isPure && !hasKind(terms, 'price')) || catalog.findCategories(text).length > 0;
  };
  const classes = headings.map((text) => classifyHeading(text, catalog));
  const ownTitles = classes.includes('group') ? [] : titles.slice(isFirst ? 0 : -1);
  const texts = classes.includes('unknown')
    ? headings.slice(classes.lastIndexOf('unknown'))
    : [...[sheetName, ...ownTitles].filter(isGroupTitle), ...headings];
  const groups = texts
    .filter((text) => classifyHeading(text, catalog) !== 'variant')
    .map(describeText);
  const categories = [groups.slice(-1), groups.slice(-2)]
    .map((descriptions) => catalog.findCategories(descriptions.map(({ text }) => text).join(' ')))
    .find((matches) => matches.length === 1);
  return omitUndefined({
    type: groups.findLast(({ type }) => type)?.type,
    origin: groups.findLast(({ origin }) => origin)?.origin,
    categoryId: categories?.[0].id,
    categoryName: groups.at(-1)?.label.replace(/ ?\(.*\)/, ''),
  });
}

/**
 * Returns `{ group, variant, sheetBasis, sectionBasis, lengthUnitMm }`. `group` has any
 * of `type`, `origin`, `categoryId` and `categoryName`. `scopedNotes` are left out.
 */
export function readSection(section, { sheetName, workbookNotes, scopedNotes, catalog }) {
  const isGeneral = (text) => !scopedNotes.some((note) => note.text === text);
  const [footers, notes] = [section.footers, section.notes].map((texts) => texts.filter(isGeneral));
  const titles = [sheetName, ...section.titles.filter(isGeneral)];
  const isAboutPrices = ({ terms }) =>
    hasKind(terms, 'price') && !hasKind(terms, 'piece', 'service', 'number');
  return {
    group: readGroup(section, sheetName, catalog),
    variant: {
      ...readVariant(footers, isAboutPrices),
      ...readVariant(titles),
      ...readVariant(notes, isAboutPrices),
      ...readVariant(section.headings),
    },
    sheetBasis: {
      ...addNotesBasis([], workbookNotes),
      ...addNotesBasis(titles.map(readTitleBasis), footers),
    },
    sectionBasis: addNotesBasis(section.headings.map(readLabelBasis), notes),
    lengthUnitMm: [...titles, ...footers, ...notes]
      .filter((text) => SIZE_NOTE_PATTERN.test(text))
      .map(findUnitMm)
      .find(isImperialUnit),
  };
}
