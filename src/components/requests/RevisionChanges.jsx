/** What the current offer changes in the withdrawn one, or else in that of the replaced request. */
import { getLatestOffer } from '@marmar/domain';

import { useRequest } from '../../hooks/requests/useRequest';
import { strings } from '../../i18n';
import { describeRevision } from '../../utils/offer/describeRevision';
import { AppText, Caption, Card, Column, Heading } from '../ui';

export function RevisionChanges({ request: { offer, offerHistory, replacesRequestId } }) {
  const withdrawnOffer = offerHistory?.at(-1);
  const replacedRequest = useRequest(offer && !withdrawnOffer ? replacesRequestId : null).data;
  const previousOffer = replacedRequest ? getLatestOffer(replacedRequest) : withdrawnOffer;
  const changes = offer && previousOffer ? describeRevision(previousOffer, offer) : [];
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
