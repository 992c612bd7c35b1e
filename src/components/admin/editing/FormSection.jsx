/** A titled card of related fields. */
import { AppText, Card, Column, SectionHeader } from '../../ui';

export function FormSection({ title, hint, children }) {
  return (
    <Card role="group" aria-label={title}>
      <Column gap="gutter">
        <Column>
          <SectionHeader title={title} />
          {Boolean(hint) && (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          )}
        </Column>
        {children}
      </Column>
    </Card>
  );
}
