/** The root component. An entry point supplies the services and the route files. */
import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from './context/ServicesContext';

export function App({ services, routeContext }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
