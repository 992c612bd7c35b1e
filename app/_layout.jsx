/** Providers and an error boundary around the root stack. */
import { AppErrorBoundary } from '../src/components/AppErrorBoundary';
import { RootNavigator } from '../src/components/navigation/RootNavigator';
import { AppProviders } from '../src/context/AppProviders';

export default function AppLayout() {
  return (
    <AppProviders>
      <AppErrorBoundary>
        <RootNavigator />
      </AppErrorBoundary>
    </AppProviders>
  );
}
