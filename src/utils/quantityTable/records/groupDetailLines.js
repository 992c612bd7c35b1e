/** Joins the lines of one item, such as a stone's name above «الكمية:», «المقاس:» and «السمك:». */
import { LETTER, matchWord } from '../mentions/patterns';
import { maskMentions } from '../mentions/scanCell';
import { LABEL_PATTERN } from './readSentenceRecords';

const FIELD_TYPES = ['quantity', 'size', 'length', 'width', 'height', 'thickness', 'unlabelled'];
const DETAIL_WORD_PATTERN = new RegExp(
  matchWord(
    'مقاس|ابعاد|كميه|مساحه|عدد|مطلوبه?|حوالي|تقريبا|لامع|مطفي|محروق|معتق|size|qty|quantity|area|polished|honed|flamed|brushed',
  ),
  'g',
);
const OTHER_TEXT_PATTERN = new RegExp(`${LETTER}|:$`);

function describeLine(record, namesStone) {
  const label = LABEL_PATTERN.exec(record.cells[0].text)?.[1];
  const text = record.cells.map((cell) => maskMentions(cell, record.mentions)).join(' ');
  const fields = FIELD_TYPES.filter((type) =>
    record.mentions.some((mention) => mention.type === type),
  );
  const isStone = /خامه|صنف|material|stone/.test(label) || namesStone(text);
  const hasOnlyDetails = !OTHER_TEXT_PATTERN.test(text.replace(DETAIL_WORD_PATTERN, ''));
  const isDetail = !isStone && (Boolean(label) || (hasOnlyDetails && /[^-=_*. ]/.test(text)));
  return { record, label, fields, isStone, isDetail, key: label ?? fields.join() };
}

const hasQuantity = ({ fields }) => fields.includes('quantity');

/** The only number of «جلالة 60×60 120» is its quantity, whose unit the review asks for. */
function promoteOnlyNumber(mentions) {
  const amounts = mentions.filter(({ type }) =>
    ['quantity', 'number', 'roomNumber'].includes(type),
  );
  if (amounts.length !== 1 || amounts[0].type !== 'number') return mentions;
  // «650/م2» is a price.
  const hasDetachedUnit = mentions.some(
    ({ type, cell, endIndex }) =>
      type === 'unit' && cell === amounts[0].cell && Math.abs(amounts[0].startIndex - endIndex) > 2,
  );
  if (hasDetachedUnit) return mentions;
  return mentions.map((mention) =>
    mention === amounts[0] ? { ...mention, type: 'quantity' } : mention,
  );
}

function joinLines(lines) {
  const records = lines.map(({ record }) => record);
  const collectValues = (name) => records.flatMap((record) => record[name]);
  return {
    ...records[0],
    lineCount: lines.length,
    cells: collectValues('cells'),
    mentions: promoteOnlyNumber(collectValues('mentions')),
    sentenceCells: collectValues('sentenceCells'),
    noteCells: collectValues('noteCells'),
    hasAmount: records.some((record) => record.hasAmount),
  };
}

/** Splits `lines` before each one for which `startsGroup(line, currentGroup)` holds. */
function splitLines(lines, startsGroup) {
  const groups = [];
  for (const line of lines) {
    if (groups.length === 0 || startsGroup(line, groups.at(-1))) groups.push([]);
    groups.at(-1).push(line);
  }
  return groups;
}

/** With several quantities, the lines that are stated once are a heading above several items. */
function splitBlock(lines) {
  if (lines.filter(hasQuantity).length < 2) return [lines];
  const repeatsField = (line, otherLines) =>
    otherLines.some(
      (other) => other !== line && other.fields.some((field) => line.fields.includes(field)),
    );
  const firstItemIndex = lines.findIndex(
    (line) => hasQuantity(line) || (line.isDetail && repeatsField(line, lines)),
  );
  return [
    lines.slice(0, firstItemIndex),
    ...splitLines(lines.slice(firstItemIndex), repeatsField),
  ].filter((group) => group.length > 0);
}

/** Returns the key of the line that opens each item, when that is a detail and not the stone. */
function findLeadingKey(lines) {
  const stoneIndex = lines.findIndex(({ isStone }) => isStone);
  if (stoneIndex === -1) return undefined;
  const precedingLines = lines.slice(0, stoneIndex);
  const details = precedingLines.slice(
    precedingLines.findLastIndex(({ isDetail }) => !isDetail) + 1,
  );
  const key = details[0]?.key;
  const isRepeated =
    lines.filter((line) => line.key === key).length ===
    lines.filter(({ isStone }) => isStone).length;
  return details.some(hasQuantity) || (key && isRepeated) ? key : undefined;
}

export function groupDetailLines(records, namesStone) {
  const lines = records.map((record) => describeLine(record, namesStone));
  const leadingKey = findLeadingKey(lines);
  const blocks = splitLines(lines, (line, block) => {
    const hasStone = block.some(({ isStone }) => isStone);
    if (line.isStone) return hasStone || !block[0].isDetail || block[0].key !== leadingKey;
    if (!line.isDetail || line.key === leadingKey) return true;
    const isAfterBlankLine = line.record.rowNumber > block.at(-1).record.rowNumber + 1;
    return isAfterBlankLine && !line.label && block.some(hasQuantity);
  });
  const hasOneLineItems = blocks.some((block) => block.length === 1 && hasQuantity(block[0]));
  return blocks.flatMap(splitBlock).map((group) => {
    // Among one-line items, a bare «سمك 3 سم» may belong to the line above or to those below.
    const isDoubtful = hasOneLineItems && hasQuantity(group[0]);
    const doubtfulLines = isDoubtful ? group.slice(1).filter(({ label }) => !label) : [];
    return {
      ...joinLines(group),
      doubtfulMentions: doubtfulLines
        .flatMap(({ record }) => record.mentions)
        .filter(({ type }) => type !== 'irrelevant'),
    };
  });
}
