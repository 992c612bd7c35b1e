/** Takes a line out of the offer's total, or puts an optional or alternative line back in. */
import { strings } from '../../../i18n';
import { MenuRow } from '../../ui';

export function OptionalRow({ line, onChange }) {
  const isCounted = !line.isOptional && !line.baseLineId;
  return (
    <MenuRow
      icon="options-outline"
      label={isCounted ? strings.offerLines.makeOptional : strings.offerLines.makeRequired}
      hint={isCounted && strings.offerLines.choiceHint}
      onPress={() => onChange({ isOptional: isCounted || undefined, baseLineId: undefined })}
    />
  );
}
