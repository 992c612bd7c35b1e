/** The offers that staff withdrew from a request, or nothing. */
import { strings } from '../../i18n';
import { Column, Row, SectionHeader } from '../ui';
import { OfferCard } from './OfferCard';
import { OfferDocumentButton } from './OfferDocumentButton';

export function OfferHistory({ request }) {
  if (!request.offerHistory?.length) return null;
  return (
    <Column gap="gutter" role="group" aria-label={strings.offer.history}>
      <SectionHeader title={strings.offer.history} />
      {request.offerHistory.map((offer) => (
        <OfferCard key={offer.version} request={request} offer={offer}>
          <Row>
            <OfferDocumentButton request={request} offer={offer} isCompact />
          </Row>
        </OfferCard>
      ))}
    </Column>
  );
}
