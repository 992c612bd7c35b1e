/** Nests the app's providers. Each may use those listed before it. */
import { ErrorReporterProvider } from '../state/errorReporting';
import { AccountProvider } from './AccountContext';
import { BillImportProvider } from './BillImportContext';
import { BrowsingListsProvider } from './BrowsingListsContext';
import { CatalogProvider } from './CatalogContext';
import { CompanyContactProvider } from './CompanyContactContext';
import { ConnectivityProvider } from './ConnectivityContext';
import { LineDraftsProvider } from './LineDraftsContext';
import { NotificationsProvider } from './NotificationsContext';
import { PreferencesProvider } from './PreferencesContext';
import { PushProvider } from './PushContext';
import { QuoteCartProvider } from './QuoteCartContext';
import { RequestEditsProvider } from './RequestEditsContext';
import { useServices } from './ServicesContext';
import { AppThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

const PROVIDERS = [
  ToastProvider,
  PreferencesProvider,
  AppThemeProvider,
  CatalogProvider,
  ConnectivityProvider,
  CompanyContactProvider,
  BrowsingListsProvider,
  AccountProvider,
  NotificationsProvider,
  PushProvider,
  QuoteCartProvider,
  LineDraftsProvider,
  BillImportProvider,
  RequestEditsProvider,
];

export function AppProviders({ children }) {
  const { crashReporter } = useServices();
  return (
    <ErrorReporterProvider crashReporter={crashReporter}>
      {PROVIDERS.reduceRight(
        (content, Provider) => (
          <Provider>{content}</Provider>
        ),
        children,
      )}
    </ErrorReporterProvider>
  );
}
