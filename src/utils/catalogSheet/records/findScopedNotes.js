/** Finds the notes that give some rows another price basis: «أسعار المستورد بالدولار». */
import { GENERIC_TOKENS } from '../../quantityTable/vocabulary';
import { isNote } from '../layout/assignSections';
import { isFromOrigin } from '../plan/matchRecords';
import { describeClauses, listDepartures, readNoteBasis } from '../text/priceBasis';

const EXCEPTION_PATTERN = /عدا|بخلاف|باستثناء|except|other than/i;

const hasFootnoteMark = ({ row }) => row.cells.some((cell) => /^\*|\*\)?$/.test(cell));

function isNamedIn(clause, { name: { nameWords } }) {
  const keyWords = GENERIC_TOKENS.has(nameWords[0]) ? nameWords : nameWords.slice(0, 1);
  return (
    keyWords.length > 0 &&
    keyWords.every((word) => clause.nameWords.some((noteWord) => noteWord.endsWith(word)))
  );
}

/** Returns `includesEntry(entry, group)`, or null for a note about all rows. */
function createScope(text, entries, catalog) {
  if (/^\(?\*/.test(text) && entries.some(hasFootnoteMark)) return hasFootnoteMark;
  const clauses = describeClauses(text).filter(
    (clause) => listDepartures(readNoteBasis(clause.text)).length > 0,
  );
  // No header overrides a note with exceptions, since any row may be one of them.
  if (clauses.length > 0 && EXCEPTION_PATTERN.test(text)) return () => true;
  if (clauses.length !== 1) return null;
  const [clause] = clauses;
  if (entries.some((entry) => isNamedIn(clause, entry))) return (entry) => isNamedIn(clause, entry);
  if (!clause.type && !clause.origin) return null;
  return ({ name }, group) => {
    const stone = catalog.findEntries(name)[0]?.product ?? group;
    const hasOrigin =
      !stone.origin || stone.origin === 'imported' || isFromOrigin(stone, clause.origin);
    return hasOrigin && (!stone.type || !clause.type || stone.type === clause.type);
  };
}

/** Returns `[{ text, includesEntry }]` for the notes around `entries` that concern only some. */
export function findScopedNotes(entries, catalog) {
  const sections = [...new Set(entries.map(({ section }) => section))];
  const texts = new Set(
    sections.flatMap(({ titles, notes, footers }) => [
      ...titles.filter(isNote),
      ...notes,
      ...footers,
    ]),
  );
  return [...texts]
    .map((text) => ({ text, includesEntry: createScope(text, entries, catalog) }))
    .filter(({ includesEntry }) => includesEntry);
}
