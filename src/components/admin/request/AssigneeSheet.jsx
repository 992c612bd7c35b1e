/** The list of colleagues. `onSelect` receives a member's id, or an empty string for nobody. */
import { useAccount } from '../../../context/AccountContext';
import { useStaffProfiles } from '../../../hooks/dashboard/useStaffProfiles';
import { strings } from '../../../i18n';
import { ChoiceField } from '../../form';
import { Sheet } from '../../sheet';
import { AsyncContent } from '../../ui';

export function AssigneeSheet({ title, selectedId, onSelect, ...sheetProps }) {
  const { user } = useAccount();
  const staff = useStaffProfiles();
  const listAssigneeOptions = (members) => [
    { value: user.uid, label: strings.staffRequest.me },
    { value: '', label: strings.staffRequest.unassigned },
    ...members
      .filter(({ id }) => id !== user.uid)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Sheet title={title} {...sheetProps}>
      <AsyncContent resource={staff}>
        {(members) => (
          <ChoiceField
            label={title}
            isLabelHidden
            options={listAssigneeOptions(members)}
            value={selectedId}
            onChange={onSelect}
          />
        )}
      </AsyncContent>
    </Sheet>
  );
}
