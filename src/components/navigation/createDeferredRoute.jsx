import { useDeferredChunk } from '../../context/ServicesContext';
import { AsyncContent, Screen } from '../ui';

/** Returns a route that renders the export `screenName` of src/screens once it has loaded. */
export function createDeferredRoute(screenName) {
  return function DeferredRoute() {
    const { screens, loadError, startDeferredLoad } = useDeferredChunk();
    if (screens) {
      const DeferredScreen = screens[screenName];
      return <DeferredScreen />;
    }
    return (
      <Screen>
        <AsyncContent resource={{ isLoading: true, error: loadError, retry: startDeferredLoad }} />
      </Screen>
    );
  };
}
