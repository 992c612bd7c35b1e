/**
 * The company's contact details, stored for offline use. The catalog's counter announces their
 * revision, so they cost a read only on the first start and after an edit.
 */
import { createContext, useContext, useEffect } from 'react';

import { useErrorReporter } from '../state/errorReporting';
import { useStoreSelector } from '../state/useStoreSelector';
import { useCatalog } from './CatalogContext';
import { useServices } from './ServicesContext';
import { usePersistedStore } from './usePersistedStore';

const CompanyContactContext = createContext(null);

const selectContact = ({ name, phone, whatsappPhone, email, address }) => ({
  name,
  phone,
  whatsappPhone,
  email,
  address,
});

export function CompanyContactProvider({ children }) {
  const { catalogApi } = useServices();
  const reportError = useErrorReporter();
  const store = usePersistedStore('companyContact', {});
  const revision = useCatalog((catalog) => catalog.companyRevision);
  const isStale = useStoreSelector(
    store,
    ({ isLoaded, value }) => isLoaded && revision !== undefined && value.revision !== revision,
  );

  useEffect(() => {
    if (!isStale) return undefined;
    return catalogApi.watchCompanySettings(
      (settings) => store.update(() => ({ revision, contact: selectContact(settings ?? {}) })),
      reportError,
    );
  }, [catalogApi, isStale, reportError, revision, store]);

  return <CompanyContactContext value={store}>{children}</CompanyContactContext>;
}

/** Returns undefined until the device has stored the details. */
export function useStoredCompanyContact() {
  return useStoreSelector(useContext(CompanyContactContext), (state) => state.value.contact);
}
