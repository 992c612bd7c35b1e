import { useServices } from '../context/ServicesContext';
import { useSubscription } from '../state/useSubscription';

/** `data` is `settings/company`, or null until an admin has saved it. */
export function useCompanySettings() {
  return useSubscription(useServices().catalogApi.watchCompanySettings);
}
