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
