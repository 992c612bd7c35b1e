/** Relates each data row of a sheet to the headings and notes that apply to it. */
import { isNumericCell } from '../../table';
import { describeText } from '../text/describeText';
import { hasKind } from '../text/tagTerms';
import { findColumn } from './createTable';
import { joinCells } from './readEntries';

const NOTE_PATTERN =
  /^[\s\d٠-٩.)•-]*(?:\*(?!.*\*$)|ملاحظ|ملحوظ|تنبيه|هام|(?:جميع|كل|كافة|هذه) |ال[أا]سعار|السعر|(?:notes?|n\.b|all|the|above|prices?(?! list))\b)/i;
const BACKWARD_PATTERN = /[أا]علاه|السابق|above/i;
const FORWARD_PATTERN = /التالي|ال[آا]تي|[أا]دناه|below|following/i;

export function isNote(text) {
  const { terms, type, origin } = describeText(text);
  return (
    (NOTE_PATTERN.test(text) || (hasKind(terms, 'vat') && !type && !origin)) &&
    !FORWARD_PATTERN.test(text)
  );
}

/** A 'group' names stones, and a 'variant' their thickness, finish or unit. */
export function classifyHeading(text, catalog) {
  const { type, origin, isPure, hasMeasure, finish, terms } = describeText(text);
  if (type || origin || catalog.findCategories(text).length > 0) return 'group';
  return isPure || hasMeasure || finish || hasKind(terms, 'piece', 'service', 'unit')
    ? 'variant'
    : 'unknown';
}

/** Consecutive headings nest. The first replaces the last heading of its class, and all below it. */
function nestHeadings(headings, addedHeadings, catalog) {
  const headingClass = classifyHeading(addedHeadings[0], catalog);
  const index = headings.findLastIndex((text) => classifyHeading(text, catalog) === headingClass);
  return [...(index < 0 ? headings : headings.slice(0, index)), ...addedHeadings];
}

/** Returns `[{ lines, entries }]`: each run of data rows, after the headings and notes above it. */
function splitRuns(tableEntries, leadLines) {
  const runs = [{ lines: [...leadLines], entries: [] }];
  for (const entry of tableEntries) {
    if (entry.name) runs.at(-1).entries.push(entry);
    else if (!isNumericCell(entry.text)) {
      if (runs.at(-1).entries.length > 0) runs.push({ lines: [], entries: [] });
      runs.at(-1).lines.push(entry.text);
    }
  }
  return runs;
}

/** Returns the notes before the first heading. A run without rows has only notes. */
function listLeadingNotes({ lines, entries }) {
  const headingIndex = entries.length > 0 ? lines.findIndex((text) => !isNote(text)) : -1;
  return headingIndex < 0 ? lines : lines.slice(0, headingIndex);
}

function openSection(outerSection, lines, catalog) {
  const addedHeadings = lines.filter((text) => !isNote(text));
  return {
    ...outerSection,
    headings:
      addedHeadings.length > 0
        ? nestHeadings(outerSection.headings, addedHeadings, catalog)
        : outerSection.headings,
    notes: lines.filter((text) => isNote(text) && !BACKWARD_PATTERN.test(text)),
  };
}

/**
 * Returns `tables` with only their data entries, each with a `section` of `{ titles, headings, notes,
 * footers, isFirst }`. A footer applies to every table above it. A note between two sections may
 * belong to either, so it applies to both.
 */
export function assignSections(tables, catalog) {
  const sheetTitles = (tables[0].sharedRows ?? tables[0].leadRows).map(joinCells);
  const footerLists = tables.map(() => []);
  const addFooters = (lines, { rowNumber }) =>
    footerLists.forEach(
      (footers, index) => tables[index].rowNumber <= rowNumber && footers.push(...lines),
    );
  let section;
  return tables.map((table, tableIndex) => {
    const isFirst = table.rowNumber === tables[0].rowNumber;
    const leadLines = table.leadRows.map(joinCells);
    const entries = splitRuns(table.entries, isFirst ? [] : leadLines).flatMap((run, runIndex) => {
      const leadingNotes = listLeadingNotes(run);
      const hasHeading = leadingNotes.length < run.lines.length;
      if (runIndex === 0 || run.entries.length === 0) addFooters(leadingNotes, table);
      else section.notes.push(...leadingNotes);
      if (runIndex === 0) {
        // A header that is repeated for a new page continues its section.
        const isContinued =
          !hasHeading && String(table.headers) === String(tables[tableIndex - 1]?.headers);
        section = {
          titles: [
            ...sheetTitles,
            ...(isFirst ? leadLines : []),
            findColumn(table, 'nameAr')?.header ?? '',
          ],
          footers: footerLists[tableIndex],
          headings: isContinued ? section.headings : [],
          isFirst,
        };
      }
      if (runIndex === 0 || hasHeading) section = openSection(section, run.lines, catalog);
      return run.entries.map((entry) => ({ ...entry, section }));
    });
    return { ...table, entries };
  });
}
