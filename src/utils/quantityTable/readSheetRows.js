/** Sorts a sheet's records into items and ignored rows, and gives each item its stone and line. */
import { closeHeading, getRecordText, isSection, pushHeading, readGeneralNotes } from './headings';
import { inheritFields, readLine } from './lines/readLine';
import { isStoneNamed } from './records/readRecords';
import { DITTO_PATTERN, TOTAL_PATTERN } from './vocabulary';

const SAME_SIZE_PATTERN = /نفس (?:السمك و ?)?ال(?:مقاس|ابعاد|مواصفات)|same (?:size|spec)/;
const SAME_THICKNESS_PATTERN =
  /نفس (?:المقاس و ?)?ال(?:سمك|تخانه|مواصفات)|same (?:size and )?(?:thickness|spec)/;
const ITEM_REFERENCE_PATTERN = /(?:بند|item)(?: رقم| no\.?)?[ (]*\d/;

function isTotalRow({ nameCells, sentenceCells, cells }) {
  const [label] = [...nameCells, ...sentenceCells];
  return (label ? [label] : cells).some(({ text }) => TOTAL_PATTERN.test(text));
}

const isDitto = ({ nameCells, sentenceCells }) =>
  [...nameCells, ...sentenceCells].some(({ text }) => DITTO_PATTERN.test(text));

/** A stone without an amount is an incomplete item, unless rows that name none follow it. */
function isHeading(records, index) {
  const record = records[index];
  if (record.isTitle) return true;
  if (record.hasAmount) return false;
  if (!isStoneNamed(record.match)) return !record.hasItemCells;
  if (isSection(record) && !record.hasItemCells) return true;
  for (let nextIndex = index + 1; nextIndex < records.length; nextIndex += 1) {
    const { hasAmount, match } = records[nextIndex];
    if (isStoneNamed(match))
      return (
        record.cells.length === 1 &&
        Boolean(match.product) &&
        match.product === record.match.product
      );
    if (hasAmount && !match.hasName) return true;
  }
  return false;
}

const createUnconfirmedMatch = ({ product, candidates }) => ({
  errorCode: 'stone-unconfirmed',
  candidates: product ? [product] : candidates,
});

/** A row without a name takes its heading's stone, or after a ditto mark the previous row's. */
function inheritMatch(record, heading, previousItem) {
  const { match } = record;
  if (match.hasName) {
    const suggestion =
      !isStoneNamed(match) && (isDitto(record) ? previousItem : heading)?.match.product;
    return suggestion
      ? { ...match, candidates: [...new Set([suggestion, ...match.candidates])] }
      : match;
  }
  if (previousItem && isDitto(record)) return previousItem.match;
  if (heading) return heading.isDoubtful ? createUnconfirmedMatch(heading.match) : heading.match;
  return previousItem?.match.product ? createUnconfirmedMatch(previousItem.match) : match;
}

/** Returns the part of the previous row's reading that «شرحه» or «نفس المقاس» refers to. */
function listDittoSources(record, previousItem) {
  if (!previousItem) return [];
  const text = getRecordText(record);
  const source = { ...previousItem.reading, isDitto: true, unusedMentions: [] };
  if (isDitto(record)) {
    // «مثل البند 3» need not mean the previous row.
    const references = ITEM_REFERENCE_PATTERN.test(text)
      ? record.mentions.filter(({ type }) => type === 'irrelevant')
      : [];
    return [{ ...source, unusedMentions: references }];
  }
  const [hasSameSize, hasSameThickness] = [
    SAME_SIZE_PATTERN.test(text),
    SAME_THICKNESS_PATTERN.test(text),
  ];
  const { lengthCm, widthCm, thicknessMm, unit } = source.line;
  return [
    {
      ...source,
      line: { lengthCm, widthCm, thicknessMm, unit },
      amount: {},
      sizeMentions: hasSameSize ? source.sizeMentions : [],
      thicknessMentions: hasSameThickness ? source.thicknessMentions : [],
    },
  ];
}

const describeProduct = ({ match, reading: { line } }) =>
  [match.product?.id, line.unit, line.lengthCm, line.widthCm, line.thicknessMm, line.finish].join();

/** A merged quantity counts once. Returns false when its rows differ, and the user must divide it. */
function absorbRepeatedQuantity(item, previousItem) {
  const { line } = previousItem.reading;
  if (describeProduct(item) === describeProduct(previousItem)) {
    if (!line.note.includes(item.reading.line.note)) line.note += `\n${item.reading.line.note}`;
    if (line.purpose !== item.reading.line.purpose) line.purpose = undefined;
    return true;
  }
  for (const { reading } of [item, previousItem])
    reading.unusedMentions.push(...reading.amount.usedMentions.slice(0, 1));
  item.reading.line.quantity = '';
  return false;
}

/** Returns the last item that satisfies `predicate`, and the items before it on its typed line. */
function findLastLineItems(items, predicate = () => true) {
  const lastIndex = items.findLastIndex(predicate);
  if (lastIndex === -1) return [];
  let firstIndex = lastIndex;
  while (items[firstIndex - 1]?.record.rowNumber === items[lastIndex].record.rowNumber)
    firstIndex -= 1;
  return items.slice(firstIndex, lastIndex + 1);
}

/** A message such as «خليهم 60» or «الغي الجلالة» puts the item that it corrects in doubt. */
function flagCorrectedItem({ isSentence, mentions, match }, items) {
  const corrections = mentions.filter(({ type }) => type === 'correction');
  if (!isSentence || corrections.length === 0) return;
  const products = [match.product, ...match.candidates];
  const isCorrected = (item) => !isStoneNamed(match) || products.includes(item.match.product);
  for (const { reading } of findLastLineItems(items, isCorrected))
    reading.unusedMentions.push(...corrections);
}

function flagContinuedItems(items, heading) {
  if (!heading.mayContinueItem) return;
  for (const { reading } of findLastLineItems(items)) inheritFields(reading, heading);
}

/** Returns `{ items, ignoredRecords }`, where an item is `{ record, match, reading }`. */
export function readSheetRows(records) {
  const itemFlags = records.map(
    (record, index) => !isTotalRow(record) && !isHeading(records, index),
  );
  const [firstItemIndex, lastItemIndex] = [itemFlags.indexOf(true), itemFlags.lastIndexOf(true)];
  const generalNotes = readGeneralNotes(
    records.slice(0, firstItemIndex),
    records.slice(lastItemIndex + 1).filter((record) => !isTotalRow(record)),
  );
  const items = [];
  const ignoredRecords = [];
  let headings = [];

  records.forEach((record, index) => {
    flagCorrectedItem(record, items);
    if (!itemFlags[index]) {
      const isAfterItem = itemFlags[index - 1] || (index > 0 && isTotalRow(records[index - 1]));
      if (isTotalRow(record)) headings = closeHeading(headings);
      else headings = pushHeading(headings, record, isAfterItem);
      if (itemFlags[index - 1] && !isTotalRow(record)) flagContinuedItems(items, headings.at(-1));
      ignoredRecords.push(record);
      return;
    }
    if (isStoneNamed(record.match))
      headings = headings.filter(
        ({ match }) => !match?.product || match.product === record.match.product,
      );
    const previousItem = items.at(-1);
    const item = {
      record,
      match: inheritMatch(
        record,
        headings.findLast(({ match }) => match),
        previousItem,
      ),
      reading: readLine(record, [
        ...listDittoSources(record, previousItem),
        ...[...headings].reverse(),
        ...generalNotes,
      ]),
    };
    if (record.isQuantityRepeated && previousItem && absorbRepeatedQuantity(item, previousItem))
      ignoredRecords.push(record);
    else items.push(item);
  });
  return { items, ignoredRecords };
}
