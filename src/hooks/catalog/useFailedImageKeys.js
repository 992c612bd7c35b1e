import { useState } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';

/** The keys of the images that failed to load in the current connection state. */
export function useFailedImageKeys() {
  const isOnline = useIsOnline();
  const [failures, setFailures] = useState([]);
  return {
    failedKeys: failures.flatMap((failure) => (failure.isOnline === isOnline ? failure.key : [])),
    addFailedKey: (key) =>
      setFailures((previousFailures) => [
        ...previousFailures.filter((failure) => failure.isOnline === isOnline),
        { key, isOnline },
      ]),
  };
}
