/** One row of the import preview: the new product, its changed fields, or its errors. */
import { getErrorText, strings } from '../../../i18n';
import { formatMeasure, formatMoney, joinDetails } from '../../../i18n/format';
import { formatProductSummary } from '../../../i18n/productText';
import { hasGaps } from '../../../utils/catalogSheet';
import { Checkbox } from '../../form';
import { AppButton, AppText, Caption, Card, Column, Row, Tag } from '../../ui';
import { FieldChange, formatCell } from './FieldChange';
import { STATUS_TONES } from './StatusFilter';

const MAX_LISTED_ROW_COUNT = 3;
const LINKABLE_ERROR_CODES = ['sheet-stone-mismatch', 'sheet-name-similar'];

function formatRowNumbers({ rowNumbers }) {
  if (rowNumbers.length === 1) return strings.common.rowNumber(rowNumbers[0]);
  const numbersText = rowNumbers
    .slice(0, MAX_LISTED_ROW_COUNT)
    .join(strings.catalogImport.listSeparator);
  return strings.catalogImport.rowNumbers(
    numbersText + (rowNumbers.length > MAX_LISTED_ROW_COUNT ? '…' : ''),
  );
}

/** Returns `errors` with the missing fields in one error. */
function joinMissingFields(errors = []) {
  const isMissing = ({ code }) => code === 'sheet-value-required';
  const header = errors
    .filter(isMissing)
    .map((error) => error.header)
    .join(strings.catalogImport.listSeparator);
  return errors
    .filter((error) => !isMissing(error))
    .concat(header ? { ...errors.find(isMissing), header } : []);
}

function NewProductDetails({ product, pricesPerM2, categoriesById }) {
  return (
    <>
      <AppText variant="caption">
        {joinDetails([
          categoriesById.get(product.categoryId)?.nameAr,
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

function RowActions({ row, isFilled, onFill, onLink, onConfirmNew, onUndo }) {
  const errorCode = row.errors?.[0].code;
  const actions = [
    hasGaps(row) && { label: strings.importFill.fillRow, onPress: onFill },
    !row.isStored &&
      (row.status === 'new' || hasGaps(row) || LINKABLE_ERROR_CODES.includes(errorCode)) && {
        label: strings.importFill.link,
        onPress: onLink,
      },
    errorCode === 'sheet-name-similar' && {
      label: strings.importFill.confirmNew,
      onPress: onConfirmNew,
    },
    isFilled && { label: strings.importFill.undo, onPress: onUndo },
  ].filter(Boolean);
  return (
    actions.length > 0 && (
      <Row isWrapping>
        {actions.map((action) => (
          <AppButton key={action.label} variant="text" isCompact {...action} />
        ))}
      </Row>
    )
  );
}

export function PreviewRow({
  row,
  categoriesById,
  isSheetNamed,
  isEditable,
  isSelected,
  onSelect,
  ...actionProps
}) {
  const name = formatCell(row.name) || strings.catalogImport.unnamed;
  return (
    <Card role="group" aria-label={formatRowNumbers(row)}>
      <Column gap="xs">
        <Row gap="xs">
          {isEditable && hasGaps(row) && (
            <Checkbox
              accessibleName={strings.importFill.selectRow(name)}
              isChecked={isSelected}
              onChange={onSelect}
            />
          )}
          <Column isFlexible>
            <AppText variant="strong" isVerbatim numberOfLines={2}>
              {name}
            </AppText>
            <Caption isVerbatim>
              {joinDetails([
                row.status !== 'new' && strings.finishes[row.finish],
                isSheetNamed && row.sheetName,
              ])}
            </Caption>
          </Column>
          <Tag tone={STATUS_TONES[row.status]} label={formatRowNumbers(row)} />
        </Row>
        {row.status === 'new' && (
          <NewProductDetails {...row.edit} categoriesById={categoriesById} />
        )}
        {row.changes?.map((change) => (
          <FieldChange key={change.header} {...change} />
        ))}
        {row.skippedHeaders?.length > 0 && (
          <Caption>
            {strings.catalogImport.skippedFields(
              row.skippedHeaders.join(strings.catalogImport.listSeparator),
            )}
          </Caption>
        )}
        {joinMissingFields(row.errors).map((error, index) => (
          <RowError key={index} error={error} />
        ))}
        {isEditable && <RowActions row={row} {...actionProps} />}
      </Column>
    </Card>
  );
}
