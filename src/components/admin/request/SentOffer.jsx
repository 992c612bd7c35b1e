/** The current offer, the customer's reply, its extension, and a further offer: a revision or a copy. */
import { getAllowedStatuses, getCurrentResponse, getEffectiveSelection } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { strings } from '../../../i18n';
import { useStoreSelector } from '../../../state/useStoreSelector';
import { OfferCard } from '../../requests/OfferCard';
import { OfferDocumentButton } from '../../requests/OfferDocumentButton';
import { OfferResponseNotice } from '../../requests/OfferResponseNotice';
import { ErrorNotice, OnlineButton, Row } from '../../ui';
import { ListDiscountNotice } from '../offer/ListDiscountNotice';
import { CopyRequestButton } from './CopyRequestButton';
import { ExtendOfferButton } from './ExtendOfferButton';
import { useStatusChange } from './useStatusChange';

export function SentOffer({ request, session }) {
  const statusChange = useStatusChange({ request, session });
  const listDiscount = useStoreSelector(
    session.store,
    ({ internal }) => internal.listDiscountsByVersion?.[request.offer.version],
  );
  const { isChosen, selectedLineIds } = getEffectiveSelection(request);
  const isExtensible = request.status === 'offer_sent' && !isChosen;
  return (
    <OfferCard request={request} offer={request.offer}>
      <OfferResponseNotice request={request} response={getCurrentResponse(request)} />
      {listDiscount?.maxPercent > 0 && (
        <ListDiscountNotice listDiscount={listDiscount} hasSelection={selectedLineIds.length > 0} />
      )}
      <ErrorNotice error={statusChange.error} />
      <Row isWrapping>
        <OfferDocumentButton request={request} offer={request.offer} style={styles.button} />
        {getAllowedStatuses(request, 'staff').includes('contacted') ? (
          <OnlineButton
            variant="secondary"
            icon="create-outline"
            label={strings.staffRequest.revise}
            isLoading={statusChange.isPending}
            onPress={() =>
              statusChange.run({ status: 'contacted', expectedRevision: request.revision })
            }
            style={styles.button}
          />
        ) : (
          <CopyRequestButton request={request} session={session} style={styles.button} />
        )}
        {isExtensible && <ExtendOfferButton request={request} style={styles.button} />}
      </Row>
      {statusChange.confirmationDialog}
    </OfferCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
