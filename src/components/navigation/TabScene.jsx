/** In a browser an inactive tab stays laid out behind the active one, so it is made inert. */
import { useIsFocused } from 'expo-router';

import { Column } from '../ui';

export function TabScene({ children }) {
  return (
    <Column isFlexible inert={!useIsFocused()}>
      {children}
    </Column>
  );
}
