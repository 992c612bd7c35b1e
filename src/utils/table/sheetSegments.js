/**
 * Splits a long sheet into consecutive sheets. read-excel-file keeps a substring of the remaining
 * XML for each chunk that it parses, and Hermes copies substrings, so its memory grows with the
 * square of a sheet's length: past 3 GB for a catalog of 5,000 rows.
 */
import { strFromU8, strToU8 } from 'fflate';

const MIN_SEGMENT_LENGTH = 128 * 1024;
const WORKBOOK_PART = 'xl/workbook.xml';
const RELATIONSHIPS_PART = 'xl/_rels/workbook.xml.rels';
const SHEET_DATA_TAG_PATTERN = /<\/?(?:\w+:)?sheetData(?:\s[^<>]*)?>/;
const ROW_NUMBER_PATTERN = /(<(?:\w+:)?(?:c|row)(?=\s)[^<>]*?\sr=["'][A-Za-z]*)(\d+)/g;
const ATTRIBUTE_PATTERN = /[\s:](\w+)=(["'])(.*?)\2/g;
// Excel allows no slash in a sheet's name.
const SEGMENT_NAME_PATTERN = /^\/(\d+)$/;

/** Returns `[{ rowOffset, xml }]`. A segment's rows are renumbered to follow `rowOffset`. */
function createSegments(rowsXml) {
  const rowStartPattern = /<(?:\w+:)?row(?=\s)[^<>]*?\sr=["']([1-9]\d*)/g;
  const segments = [];
  let rowOffset = 0;
  const renumberRow = (match, prefix, rowNumber) => prefix + (rowNumber - rowOffset);
  for (let startIndex = 0; startIndex !== undefined;) {
    rowStartPattern.lastIndex = startIndex + MIN_SEGMENT_LENGTH;
    const nextRow = rowStartPattern.exec(rowsXml);
    const xml = rowsXml.slice(startIndex, nextRow?.index).replace(ROW_NUMBER_PATTERN, renumberRow);
    segments.push({ rowOffset, xml: `<sheetData>${xml}</sheetData>` });
    startIndex = nextRow?.index;
    rowOffset = nextRow?.[1] - 1;
  }
  return segments;
}

const getAttribute = (tag, name) =>
  [...tag.matchAll(ATTRIBUTE_PATTERN)].find((match) => match[1] === name)?.[3];

function findStartTag(partBytes, tagName, attributeName, values) {
  const tagPattern = new RegExp(`<(?:\\w+:)?${tagName}\\s(?:[^<>"']|"[^<"]*"|'[^<']*')*>`, 'g');
  const tags = strFromU8(partBytes).match(tagPattern);
  return tags?.find((tag) => values.includes(getAttribute(tag, attributeName)));
}

/** Returns the tags that declare the sheet in `partName`, or undefined. */
function findSheetDeclaration(parts, partName) {
  const targets = [`/${partName}`, partName.replace(/^xl\//, '')];
  const relationshipTag = findStartTag(
    parts[RELATIONSHIPS_PART],
    'Relationship',
    'Target',
    targets,
  );
  if (!relationshipTag) return undefined;
  const ids = [getAttribute(relationshipTag, 'Id')];
  const sheetTag = findStartTag(parts[WORKBOOK_PART], 'sheet', 'id', ids);
  return sheetTag && { relationshipTag, sheetTag };
}

/** Replaces the part `partName` of the unpacked workbook `parts` with `sheetXml`, split if long. */
export function writeSheetSegments(parts, partName, sheetXml) {
  const sections = sheetXml.split(SHEET_DATA_TAG_PATTERN);
  const isLong = sections.length === 3 && sections[1].length > MIN_SEGMENT_LENGTH;
  const declaration = isLong && findSheetDeclaration(parts, partName);
  if (!declaration) {
    parts[partName] = strToU8(sheetXml);
    return;
  }
  const segments = createSegments(sections[1]).map((segment, index) => ({
    ...segment,
    path: index === 0 ? partName : `${partName}.${index}.xml`,
  }));
  for (const { path, xml } of segments) parts[path] = strToU8(xml);

  function declareSegments(targetPartName, precedingTag, createTag) {
    const tags = precedingTag + segments.slice(1).map(createTag).join('');
    parts[targetPartName] = strToU8(
      strFromU8(parts[targetPartName]).replace(precedingTag, () => tags),
    );
  }
  const type = getAttribute(declaration.relationshipTag, 'Type');
  declareSegments(
    RELATIONSHIPS_PART,
    declaration.relationshipTag,
    ({ path }) => `<Relationship Id="${path}" Type="${type}" Target="/${path}"/>`,
  );
  declareSegments(
    WORKBOOK_PART,
    declaration.sheetTag,
    ({ path, rowOffset }) => `<sheet name="/${rowOffset}" r:id="${path}"/>`,
  );
}

/** The number of rows before the segment `sheetName`, or null for one of the file's own sheets. */
export function getSegmentRowOffset(sheetName) {
  const match = SEGMENT_NAME_PATTERN.exec(sheetName);
  return match && Number(match[1]);
}
