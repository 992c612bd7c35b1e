/** What concerns many rows at once: hidden content, the cart's lines and limit, and missing units. */
import { UNITS } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatCount, formatRowCount } from '../../i18n/format';
import { ChoiceField, createOptions } from '../form';
import { Card, Column, Notice } from '../ui';

const formatUnitQuestion = ([{ rowNumber }, ...otherRows]) =>
  otherRows.length === 0
    ? strings.billImport.missingUnit(rowNumber)
    : strings.billImport.missingUnits(rowNumber, formatRowCount(otherRows.length));

export function BillNotices({
  hiddenCounts = {},
  hasOverflow,
  inCartCount,
  unitlessRows = [],
  onSelectUnit,
}) {
  const hiddenTexts = Object.entries(hiddenCounts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => formatCount(count, strings.counts[kind]));
  return (
    <Column gap="gutter">
      {hiddenTexts.length > 0 && (
        <Notice tone="info" message={strings.billImport.hiddenContent(hiddenTexts)} />
      )}
      {inCartCount > 0 && (
        <Notice
          tone="warning"
          message={strings.billImport.alreadyInCart(formatRowCount(inCartCount))}
        />
      )}
      {hasOverflow && <Notice tone="warning" message={strings.billImport.overflow} />}
      {unitlessRows.length > 0 && (
        <Card>
          <ChoiceField
            label={formatUnitQuestion(unitlessRows)}
            options={createOptions(UNITS, strings.units)}
            onChange={onSelectUnit}
          />
        </Card>
      )}
    </Column>
  );
}
