/** Refuses the records of one product that contradict each other, since either could be right. */
import { groupByKey } from '../../groupByKey';
import { SHEET_FIELDS } from '../sheetFields';

// Stock, slab size and the like may differ between the rows of a stone's thicknesses.
const IDENTITY_NAMES = SHEET_FIELDS.filter(
  ({ isRequired, name }) => isRequired && name !== 'inStock',
).map(({ name }) => name);

function listStatements(record) {
  const { table, values, prices } = record;
  // An export has one row for a product, so a second one is a copy that kept its id.
  const isWholeProduct = table.hasIds && table.priceColumns.every(({ price }) => price.thicknessMm);
  return [
    ...(isWholeProduct ? [['row', record.key]] : []),
    ...Object.entries(prices).filter(([, price]) => price),
    ...Object.entries(values).filter(([name]) => IDENTITY_NAMES.includes(name)),
  ].map(([key, value]) => ({ key, value, record }));
}

export function markConflicts(records) {
  if (records.length === 1) return records;
  const errorsByRecord = new Map();
  for (const [key, statements] of groupByKey(
    records.flatMap(listStatements),
    (statement) => statement.key,
  )) {
    const [first] = statements;
    const different = statements.find(({ value }) => value !== first.value);
    for (const { value, record } of different ? statements : []) {
      const { rowNumber, table } = (value === first.value ? different : first).record;
      if (errorsByRecord.has(record)) continue;
      errorsByRecord.set(record, {
        code: key === 'row' ? 'sheet-duplicate-row' : 'sheet-row-conflict',
        details: {
          rowNumber,
          sheetName: table.sheetName === record.table.sheetName ? '' : table.sheetName,
        },
      });
    }
  }
  return records.map((record) =>
    errorsByRecord.has(record) ? { ...record, errors: [errorsByRecord.get(record)] } : record,
  );
}
