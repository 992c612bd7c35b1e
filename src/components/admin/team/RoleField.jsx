/** The choice between the staff roles, with what the chosen one may do. */
import { STAFF_ROLES } from '@marmar/domain';

import { strings } from '../../../i18n';
import { ChoiceField, createOptions } from '../../form';

export function RoleField({ value, onChange }) {
  return (
    <ChoiceField
      label={strings.team.role}
      options={createOptions(STAFF_ROLES, strings.team.roles)}
      hint={strings.team.roleHints[value]}
      value={value}
      onChange={onChange}
    />
  );
}
