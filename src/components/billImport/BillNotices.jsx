/** What concerns many rows at once: the cart's line limit, and rows without a unit. */
import { UNITS } from '@marmar/domain';

import { strings } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { ChoiceField, createOptions } from '../form';
import { Card, Column, Notice } from '../ui';

export function BillNotices({ hasOverflow, missingUnitCount, onSelectUnit }) {
  return (
    <Column gap="gutter">
      {hasOverflow && <Notice tone="warning" message={strings.billImport.overflow} />}
      {missingUnitCount > 0 && (
        <Card>
          <ChoiceField
            label={strings.billImport.missingUnits(
              formatCount(missingUnitCount, strings.counts.row),
            )}
            options={createOptions(UNITS, strings.units)}
            onChange={onSelectUnit}
          />
        </Card>
      )}
    </Column>
  );
}
