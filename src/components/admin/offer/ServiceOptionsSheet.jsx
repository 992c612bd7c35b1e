/** Sets a service's unit, makes it optional, or removes it. */
import { isInstallationLine, SERVICE_UNITS } from '@marmar/domain';

import { strings } from '../../../i18n';
import { changeLine, removeDraftLine } from '../../../utils/offer/draftLines';
import { ChoiceField, createOptions } from '../../form';
import { Sheet } from '../../sheet';
import { Card, MenuRow } from '../../ui';
import { OptionalRow } from './OptionalRow';

const UNIT_OPTIONS = [
  { value: '', label: strings.offerLines.lumpSum },
  ...createOptions(SERVICE_UNITS, strings.units),
];

export function ServiceOptionsSheet({ editor, line, onClose }) {
  function editAndClose(updateLines) {
    editor.editLines(updateLines);
    onClose();
  }
  const applyChanges = (changes) => editAndClose((lines) => changeLine(lines, line.id, changes));

  return (
    <Sheet title={line.label || strings.offerEditor.lineOptions} onClose={onClose}>
      {!line.serviceId && (
        <ChoiceField
          label={strings.cart.unit}
          options={UNIT_OPTIONS}
          value={line.unit ?? ''}
          onChange={(unit) => applyChanges({ unit: unit || undefined })}
        />
      )}
      <Card isDivided>
        {!isInstallationLine(line) && !line.parentLineId && (
          <OptionalRow line={line} onChange={applyChanges} />
        )}
        <MenuRow
          icon="trash-outline"
          label={strings.offerLines.removeLine}
          isDestructive
          onPress={() => editAndClose((lines) => removeDraftLine(lines, line.id))}
        />
      </Card>
    </Sheet>
  );
}
