/**
 * What a price is quoted in. A basis has any of `unit` ('m2' or 'other'), `currency` (a code or
 * 'other'), `vat` ('included' or 'excluded') and `grade` ('lower'), each as `{ value, text }` with the
 * text that says so.
 */
import { omitUndefined } from '@marmar/domain';

import { describeText } from './describeText';
import { memoizeText } from './memoizeText';
import { hasKind } from './tagTerms';

const CLAUSE_SEPARATOR = /[;؛\n|]|[,،](?!\d)|(?<=\S{3})\.\s|\s[-–—]\s/;
const NEUTRAL_KINDS = ['number', 'percent', 'filler'];

/** The basis of the catalog's list prices. */
const LIST_BASIS = { unit: 'm2', currency: 'EGP', vat: 'excluded', grade: 'first' };

/** Returns the entries of `basis` that differ from the list basis. */
export const listDepartures = (basis) =>
  Object.entries(basis).filter(([key, { value }]) => value !== LIST_BASIS[key]);

export const describeClauses = memoizeText((text) =>
  text.split(CLAUSE_SEPARATOR).map(describeText),
);

function createBasis(text, values) {
  return Object.fromEntries(
    Object.entries(omitUndefined(values)).map(([key, value]) => [key, { value, text }]),
  );
}

/** Of several values, one that differs from the list basis wins. */
const selectValue = (key, values) =>
  values.find((value) => value && value !== LIST_BASIS[key]) ?? values.find(Boolean);

function findUnit(terms) {
  const isCounted = terms.some(
    ({ kind, hasPreposition }, index) =>
      kind === 'countUnit' &&
      (hasPreposition ||
        ['price', 'per', 'currency'].includes(terms[index - 1]?.kind) ||
        terms[index + 1]?.value === 'word'),
  );
  // «20 طن» is a quantity.
  const units = terms
    .filter(
      ({ kind, hasPreposition }, index) =>
        kind === 'unit' &&
        (hasPreposition ||
          !/^\d{1,3}$/.test(terms[index - 1]?.tokens) ||
          terms[index - 2]?.kind !== 'word'),
    )
    .map(({ value }) => value);
  return selectValue('unit', units) ?? (isCounted ? 'other' : undefined);
}

/** «تتغير الأسعار مع الدولار» and "USD exchange rate" quote nothing in dollars. */
function findCurrency(terms) {
  const currencyTerms = terms.filter(
    ({ kind }, index) => kind === 'currency' && !hasKind(terms.slice(0, index + 2), 'exchange'),
  );
  return selectValue(
    'currency',
    currencyTerms.map(({ value }) => value),
  );
}

function findVatInClause(terms) {
  const vatIndex = terms.findIndex(({ kind }) => kind === 'vat');
  if (vatIndex < 0) return undefined;
  const isMarker = ({ kind }) => kind === 'inclusion' || kind === 'addition';
  const laterTerms = terms.slice(vatIndex + 1).filter(({ kind }) => !NEUTRAL_KINDS.includes(kind));
  // «بعد إضافة الضريبة» is decided by its first word.
  const earlierMarker = terms
    .slice(0, vatIndex)
    .findLast((term, index) => isMarker(term) && terms[index - 1]?.kind !== 'inclusion');
  const laterMarker = laterTerms.find(isMarker);
  const marker =
    laterTerms.length === 1 ? (laterMarker ?? earlierMarker) : (earlierMarker ?? laterMarker);
  if (marker) return marker.value === 'included' ? 'included' : 'excluded';
  return terms[vatIndex].tokens[0].startsWith('بال') ? 'included' : undefined;
}

const findVat = (text) =>
  selectValue(
    'vat',
    describeClauses(text).map(({ terms }) => findVatInClause(terms)),
  ) ?? findVatInClause(describeText(text).terms);

/** For a text that is about the prices it labels: a name, a heading or a price cell. */
export const readLabelBasis = memoizeText((text) => {
  const { terms } = describeText(text);
  const isService = hasKind(terms, 'service') && !hasKind(terms, 'inclusion');
  const defaultUnit = hasKind(terms, 'piece') ? 'other' : undefined;
  return createBasis(text, {
    unit: isService ? 'other' : (findUnit(terms) ?? defaultUnit),
    grade: hasKind(terms, 'lowerGrade') ? 'lower' : undefined,
    currency: findCurrency(terms),
    vat: findVat(text),
  });
});

/** «السعر + الضريبة» as a header is their sum. */
export const readHeaderBasis = memoizeText((text) => {
  const { terms } = describeText(text);
  const isSum = hasKind(terms, 'vat') && !hasKind(terms, 'inclusion');
  return { ...readLabelBasis(text), ...(isSum && createBasis(text, { vat: 'included' })) };
});

/** For a sentence, which may be about other work: «التركيب بالمتر الطولي». */
export const readNoteBasis = memoizeText((text) => {
  const clauses = describeClauses(text);
  const units = clauses.map(({ terms }) => {
    const workIndex = terms.findIndex(({ kind }) => kind === 'piece' || kind === 'service');
    const isIncludedWork = terms[workIndex - 1]?.value === 'included';
    return findUnit(workIndex < 0 || isIncludedWork ? terms : terms.slice(0, workIndex));
  });
  return createBasis(text, {
    unit: selectValue('unit', units),
    currency: selectValue(
      'currency',
      clauses.map(({ terms }) => findCurrency(terms)),
    ),
    vat: findVat(text),
  });
});

/** A title or a remark labels the prices when it has no other subject: «أسعار الدرج». */
export function readTitleBasis(text) {
  const labels = describeClauses(text).filter(
    ({ terms, isPure }) =>
      !hasKind(terms, 'service', 'inclusion') &&
      (isPure || hasKind(terms, 'price', 'lowerGrade')) &&
      !hasKind(terms, 'alternative'),
  );
  return Object.assign(
    {},
    ...labels.map((label) => readLabelBasis(label.text)),
    readNoteBasis(text),
  );
}
