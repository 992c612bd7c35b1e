/** Lays fields side by side in equal columns, or stacks them when the text is large. */
import { Children } from 'react';

import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { Column, Row } from '../ui';

export function FieldRow({ children }) {
  if (useIsSingleColumn()) return <Column gap="gutter">{children}</Column>;
  return (
    <Row gap="gutter" align="flex-start">
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}
