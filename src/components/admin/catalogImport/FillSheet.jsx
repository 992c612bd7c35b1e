/** Asks once for each value that `rows` lack, and passes the new fills to `onApply`. */
import { useMemo, useState } from 'react';

import { strings } from '../../../i18n';
import { formatMeasure, formatProductCount } from '../../../i18n/format';
import { fillGaps, listGaps, STANDARD_THICKNESSES_MM } from '../../../utils/catalogSheet';
import { SelectField } from '../../form';
import { Sheet } from '../../sheet';
import { AppButton } from '../../ui';
import { formatCell } from './FieldChange';

// The remaining gaps are asked for when the sheet is opened again.
const MAX_GAP_COUNT = 30;

function listValueLabels({ kind, valueLabels }, categoriesById) {
  if (kind === 'thickness')
    return STANDARD_THICKNESSES_MM.map((value) => [String(value), formatMeasure(value, 'mm')]);
  if (kind !== 'category') return Object.entries(valueLabels);
  return [...categoriesById.values()]
    .filter(({ active }) => active)
    .map(({ id, nameAr }) => [id, nameAr]);
}

const formatRows = (rows) =>
  rows.length === 1 ? formatCell(rows[0].name) : formatProductCount(rows.length);

export function FillSheet({ rows, preview: { fills, categoriesById }, onApply, onClose }) {
  const gaps = useMemo(() => listGaps(rows), [rows]);
  const [choices, setChoices] = useState({});
  const hasChoice = Object.values(choices).some(Boolean);
  return (
    <Sheet
      title={strings.importFill.title}
      subtitle={strings.importFill.hint(formatRows(rows))}
      isDirty={hasChoice}
      onClose={onClose}
      footer={
        <AppButton
          label={strings.importFill.apply}
          isDisabled={!hasChoice}
          onPress={() => onApply(fillGaps(fills, gaps, choices))}
        />
      }
    >
      {gaps.slice(0, MAX_GAP_COUNT).map(({ key, field, text, rows: gapRows }) => (
        <SelectField
          key={key}
          label={strings.catalogImport.cell(field.label, formatCell(text))}
          hint={gapRows.length < rows.length ? formatRows(gapRows) : undefined}
          options={[['', strings.editForm.choose], ...listValueLabels(field, categoriesById)].map(
            ([value, label]) => ({ value, label }),
          )}
          value={choices[key] ?? ''}
          onChange={(value) => setChoices({ ...choices, [key]: value })}
        />
      ))}
    </Sheet>
  );
}
