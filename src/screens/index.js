/** The deferred screens. A route file names one of these exports in `createDeferredRoute`. */
export { SessionEffects } from '../components/SessionEffects';
export { SignInScreen } from './account/SignInScreen';
export { CartScreen } from './cart/CartScreen';
export { CheckoutScreen } from './cart/CheckoutScreen';
export { ConfirmationScreen } from './cart/ConfirmationScreen';
export { AdminLayout } from './admin/AdminLayout';
export { AdminMoreScreen } from './admin/AdminMoreScreen';
export { MyRequestsScreen } from './requests/MyRequestsScreen';
export { RequestDetailScreen } from './requests/RequestDetailScreen';
export { RecentSearches } from '../components/catalog/RecentSearches';
export { HomeSearchResults } from '../components/home/HomeSearchResults';
export { CatalogScreen } from './catalog/CatalogScreen';
export { CompareScreen } from './catalog/CompareScreen';
export { FavoritesScreen } from './catalog/FavoritesScreen';
export { ProductScreen } from './catalog/ProductScreen';
export { CatalogImportScreen } from './admin/CatalogImportScreen';
export { InboxScreen } from './admin/InboxScreen';
