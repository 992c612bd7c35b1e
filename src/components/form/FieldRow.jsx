/** Lays fields side by side in equal columns. */
import { Children } from 'react';

import { Column, Row } from '../ui';

export function FieldRow({ children }) {
  return (
    <Row gap="gutter" align="flex-start">
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}
