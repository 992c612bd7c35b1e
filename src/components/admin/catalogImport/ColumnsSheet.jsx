/** Shows how each column of a table was read, and lets the user correct it. */
import { useState } from 'react';

import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { COLUMN_FIELDS, STANDARD_THICKNESSES_MM } from '../../../utils/catalogSheet';
import { SelectField } from '../../form';
import { Sheet } from '../../sheet';
import { AppButton } from '../../ui';
import { formatCell } from './FieldChange';

const createPriceOption = (thicknessMm) => ({
  value: `price:${thicknessMm}`,
  label: strings.catalogSheet.priceHeader(thicknessMm),
});

function ColumnSelect({ column: { header, columnIndex, role, price, samples }, onChange }) {
  const thicknessMm = price?.thicknessMm;
  const [ignoredOption, ...roleOptions] = Object.entries(strings.importColumns.roles).map(
    ([value, label]) => ({ value, label }),
  );
  return (
    <SelectField
      label={formatCell(header) || strings.importColumns.unnamed(columnIndex + 1)}
      hint={samples.length > 0 ? strings.importColumns.sample(samples[0]) : undefined}
      options={[
        ignoredOption,
        ...COLUMN_FIELDS.map((field) => ({
          value: field.name,
          label: field.label ?? field.header,
        })),
        ...[...new Set(STANDARD_THICKNESSES_MM.concat(thicknessMm ?? []))].map(createPriceOption),
        ...roleOptions,
      ]}
      value={thicknessMm ? createPriceOption(thicknessMm).value : role}
      onChange={onChange}
    />
  );
}

export function ColumnsSheet({ preview: { tables, columnRoles, applyCorrections }, onClose }) {
  const [tableKey, setTableKey] = useState(tables[0].key);
  const columns = tables
    .find(({ key }) => key === tableKey)
    .columns.filter(({ role }) => role !== 'baseline');
  const setRoles = (changedColumns, role) =>
    applyCorrections({
      columnRoles: {
        ...columnRoles,
        ...Object.fromEntries(changedColumns.map(({ key }) => [key, role])),
      },
    });
  return (
    <Sheet
      title={strings.importColumns.title}
      subtitle={strings.importColumns.hint}
      onClose={onClose}
      footer={<AppButton label={strings.importColumns.done} onPress={onClose} />}
    >
      {tables.length > 1 && (
        <>
          <SelectField
            label={strings.importColumns.table}
            options={tables.map(({ key, sheetName, rowNumber }, index) => ({
              value: key,
              label: joinDetails([
                String(index + 1),
                sheetName,
                strings.common.rowNumber(rowNumber),
              ]),
            }))}
            value={tableKey}
            onChange={setTableKey}
          />
          <AppButton
            variant="text"
            isCompact
            label={strings.importColumns.ignoreTable}
            onPress={() => setRoles(columns, 'ignored')}
          />
        </>
      )}
      {columns.map((column) => (
        <ColumnSelect
          key={column.key}
          column={column}
          onChange={(role) => setRoles([column], role)}
        />
      ))}
    </Sheet>
  );
}
