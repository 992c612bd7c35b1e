/** Builds and reads the spreadsheets and catalogs of import and export tests. */
import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/universal-single-thread';

const indexById = (documents) => new Map(documents.map((document) => [document.id, document]));

/** A product's `pricesPerM2` becomes its entry in `pricesById`. */
export function buildPricedCatalog(categories, products = []) {
  return {
    categoriesById: indexById(categories),
    productsById: indexById(
      products.map(({ pricesPerM2, ...product }) => ({ revision: 1, ...product })),
    ),
    pricesById: new Map(products.map(({ id, pricesPerM2 }) => [id, pricesPerM2])),
  };
}

/** Resolves to each sheet's rows as objects keyed by header. */
export async function readWorkbookRecords(pathOrBuffer) {
  return (await readExcelFile(pathOrBuffer)).map(({ data: [headers, ...rows] }) =>
    rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]]))),
  );
}

export async function writeWorkbookRecords(records) {
  const workbook = writeExcelFile([Object.keys(records[0]), ...records.map(Object.values)]);
  return Buffer.from(await workbook.toArrayBuffer());
}
