/** Nests the app's providers. Each may use those listed before it. */
import { AccountProvider } from './AccountContext';
import { CatalogProvider } from './CatalogContext';
import { CheckoutDraftProvider } from './CheckoutDraftContext';
import { ConnectivityProvider } from './ConnectivityContext';
import { PreferencesProvider } from './PreferencesContext';
import { QuoteCartProvider } from './QuoteCartContext';
import { AppThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

const PROVIDERS = [
  ToastProvider,
  PreferencesProvider,
  AppThemeProvider,
  CatalogProvider,
  ConnectivityProvider,
  AccountProvider,
  QuoteCartProvider,
  CheckoutDraftProvider,
];

export function AppProviders({ children }) {
  return PROVIDERS.reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}
