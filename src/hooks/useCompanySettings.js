import { useStoredCompanyContact } from '../context/CompanyContactContext';
import { useServices } from '../context/ServicesContext';
import { useSubscription } from '../state/useSubscription';

/** `data` is `settings/company`, or null until an admin has saved it. */
export function useCompanySettings() {
  return useSubscription(useServices().catalogApi.watchCompanySettings);
}

/** As `useCompanySettings`, with the stored contact details as `data` until the server responds. */
export function useCompanyContact() {
  const resource = useCompanySettings();
  const storedContact = useStoredCompanyContact();
  return resource.data === undefined && storedContact
    ? { ...resource, data: storedContact, error: null, isLoading: false }
    : resource;
}
