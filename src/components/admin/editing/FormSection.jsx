/** A titled card of related fields. */
import { Caption, Card, Column, SectionHeader } from '../../ui';

export function FormSection({ title, hint, children }) {
  return (
    <Card role="group" aria-label={title}>
      <Column gap="gutter">
        <Column>
          <SectionHeader title={title} />
          <Caption>{hint}</Caption>
        </Column>
        {children}
      </Column>
    </Card>
  );
}
