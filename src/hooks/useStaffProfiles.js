import { useServices } from '../context/ServicesContext';
import { useSubscription } from './useSubscription';

/** `data` is every `{ id, name, email, role }` of `staffProfiles`, ordered by name. */
export function useStaffProfiles() {
  return useSubscription(useServices().adminApi.watchStaffProfiles);
}
