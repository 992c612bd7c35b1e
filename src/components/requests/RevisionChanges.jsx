/** What the current offer changes in the withdrawn one, or nothing. */
import { strings } from '../../i18n';
import { describeRevision } from '../../utils/offer/describeRevision';
import { AppText, Caption, Card, Column, Heading } from '../ui';

export function RevisionChanges({ request }) {
  const changes = request.offer ? describeRevision(request, request.offer) : [];
  if (changes.length === 0) return null;
  return (
    <Card role="group" aria-label={strings.offerRevision.title}>
      <Heading>{strings.offerRevision.title}</Heading>
      {changes.map(({ label, text }, index) => (
        <Column key={index}>
          <AppText variant="label" isVerbatim>
            {label}
          </AppText>
          <Caption>{text}</Caption>
        </Column>
      ))}
    </Card>
  );
}
