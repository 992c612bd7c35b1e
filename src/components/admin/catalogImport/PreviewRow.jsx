/** One row of the import preview: the new product, its changed fields, or its errors. */
import { memo } from 'react';

import { useCatalog } from '../../../context/CatalogContext';
import { getErrorText, strings } from '../../../i18n';
import { formatMeasure, formatMoney, joinDetails } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { formatProductSummary } from '../../../i18n/productText';
import { AppText, Caption, Card, Column, Row, Tag } from '../../ui';
import { STATUS_TONES } from './StatusFilter';

const MAX_CELL_LENGTH = 120;

function formatCell(cell = '') {
  if (typeof cell === 'number') return formatNumber(cell);
  return cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell;
}

function NewProductDetails({ product, pricesPerM2 }) {
  const category = useCatalog((catalog) => catalog.categoriesById.get(product.categoryId));
  return (
    <>
      <AppText variant="caption">
        {joinDetails([
          category?.nameAr,
          strings.colorFamilies[product.colorFamily],
          formatProductSummary(product),
        ])}
      </AppText>
      <Row isWrapping gap="xs">
        {product.thicknessesMm.map((thicknessMm) => (
          <Tag
            key={thicknessMm}
            label={joinDetails([
              formatMeasure(thicknessMm, 'mm'),
              pricesPerM2[thicknessMm] && formatMoney(pricesPerM2[thicknessMm]),
            ])}
          />
        ))}
      </Row>
    </>
  );
}

function FieldChange({ header, previousCell, nextCell }) {
  const cells = [previousCell, nextCell];
  const texts = cells.map((cell) => formatCell(cell) || strings.catalogImport.emptyValue);
  return (
    <AppText variant="caption" isVerbatim={cells.every((cell) => typeof cell === 'string')}>
      <AppText variant="label">{header}: </AppText>
      {strings.catalogImport.change(...texts)}
    </AppText>
  );
}

function RowError({ error }) {
  return (
    <AppText variant="caption" color="error">
      {Boolean(error.header) && (
        <AppText variant="label" isVerbatim>
          {strings.catalogImport.cell(error.header, formatCell(String(error.cell ?? '')))}:{' '}
        </AppText>
      )}
      {getErrorText(error)}
    </AppText>
  );
}

export const PreviewRow = memo(function PreviewRow({ row }) {
  return (
    <Card role="group" aria-label={strings.catalogImport.rowNumber(row.rowNumber)}>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <AppText variant="strong" isVerbatim numberOfLines={2}>
              {formatCell(row.name) || strings.catalogImport.unnamed}
            </AppText>
          </Column>
          <Tag
            tone={STATUS_TONES[row.status]}
            label={strings.catalogImport.rowNumber(row.rowNumber)}
          />
        </Row>
        <Caption isVerbatim>{row.sheetName}</Caption>
        {row.status === 'new' && <NewProductDetails {...row.edit} />}
        {row.changes?.map((change) => (
          <FieldChange key={change.header} {...change} />
        ))}
        {row.errors?.map((error, index) => (
          <RowError key={index} error={error} />
        ))}
      </Column>
    </Card>
  );
});
