import { isSheetField, PRODUCT_FIELDS } from '@marmar/domain/catalog/productFields';

import { strings } from '../../i18n';
import { LABELED_FIELDS } from '../../i18n/productFields';

const ID_FIELD = { name: 'id', header: strings.catalogSheet.idHeader };

/** The labeled fields that have a column, in column order. `header` includes the unit. */
export const SHEET_FIELDS = PRODUCT_FIELDS.filter(isSheetField).map(({ name, unit }) => {
  const { label, header = label } = LABELED_FIELDS[name];
  return { ...LABELED_FIELDS[name], header: unit ? `${header} (${unit})` : header };
});

/** With the id, which identifies a row's product and is never imported. */
export const COLUMN_FIELDS = [...SHEET_FIELDS, ID_FIELD];

/** The thicknesses that the preview offers for a price column or a row that names none. */
export const STANDARD_THICKNESSES_MM = [10, 12, 15, 16, 18, 20, 25, 28, 30, 40, 50, 60, 80, 100];
