import { createDeferredRoute } from '../../src/components/navigation/createDeferredRoute';

export default createDeferredRoute('SetupScreen');
