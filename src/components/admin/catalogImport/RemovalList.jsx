/** Everything that the file would remove, with the confirmation without which it is kept. */
import { useState } from 'react';

import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numbers';
import { Checkbox } from '../../form';
import { AppButton, AppText, Caption, Card, Column, Heading } from '../../ui';
import { FieldChange } from './FieldChange';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

export function RemovalList({ rows, isConfirmed, onChange }) {
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const title = strings.importRemovals.title(
    formatNumber(rows.flatMap(({ removals }) => removals).length),
  );
  return (
    <Card role="group" aria-label={title}>
      <Column gap="sm">
        <Heading color="error">{title}</Heading>
        {rows.slice(0, shownCount).map(({ key, name, finish, removals }) => (
          <Column key={key}>
            <AppText variant="strong" isVerbatim numberOfLines={2}>
              {joinDetails([name, strings.finishes[finish]])}
            </AppText>
            {removals.map((removal) => (
              <FieldChange key={removal.header} {...removal} />
            ))}
          </Column>
        ))}
        {rows.length > shownCount && (
          <AppButton
            variant="text"
            isCompact
            label={strings.importRemovals.showMore(formatNumber(rows.length - shownCount))}
            onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
          />
        )}
        <Column>
          <Checkbox
            label={strings.importRemovals.confirm}
            isChecked={isConfirmed}
            onChange={onChange}
          />
          <Caption>{strings.importRemovals.hint}</Caption>
        </Column>
      </Column>
    </Card>
  );
}
