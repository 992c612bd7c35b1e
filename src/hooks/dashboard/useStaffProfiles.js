import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { useSubscription } from '../../state/useSubscription';

/** `data` is every `{ id, name, email, role }` of `staffProfiles`, ordered by name. */
export function useStaffProfiles() {
  return useSubscription(useServices().adminApi.watchStaffProfiles);
}

/** Returns `getStaffName(staffId)`. `selfName` replaces the signed-in member's own name. */
export function useStaffNames(selfName) {
  const { user } = useAccount();
  const { data: members } = useStaffProfiles();
  return function getStaffName(staffId) {
    if (selfName && staffId === user.uid) return selfName;
    if (!members) return '…';
    return members.find(({ id }) => id === staffId)?.name ?? strings.staffRequest.formerStaff;
  };
}
