/** Lays its children side by side in a wide request pane, and in one column otherwise. */
import { Children } from 'react';

import { useIsWideRequestPane } from '../../../hooks/layout/useIsWideLayout';
import { Column } from '../../ui';

export function PaneColumns({ children }) {
  const isWidePane = useIsWideRequestPane();
  return (
    <Column gap="gutter" style={isWidePane && { flexDirection: 'row' }}>
      {Children.map(children, (child) => (
        <Column gap="gutter" isFlexible={isWidePane}>
          {child}
        </Column>
      ))}
    </Column>
  );
}
