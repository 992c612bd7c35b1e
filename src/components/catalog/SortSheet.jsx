import { strings } from '../../i18n';
import { ChoiceField } from '../form';
import { Sheet } from '../sheet';

export function SortSheet({ onClose, ...choiceProps }) {
  return (
    <Sheet title={strings.catalog.sort} onClose={onClose}>
      <ChoiceField label={strings.catalog.sort} isLabelHidden {...choiceProps} />
    </Sheet>
  );
}
