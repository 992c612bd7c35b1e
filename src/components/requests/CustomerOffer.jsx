/** The current offer with the customer's actions, or a notice while it is being revised. */
import { getCurrentResponse } from '@marmar/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../i18n';
import { AppButton, Column, Notice, Row } from '../ui';
import { OfferCard } from './OfferCard';
import { OfferDocumentButton } from './OfferDocumentButton';
import { OfferResponseNotice } from './OfferResponseNotice';
import { OfferResponseSheet } from './OfferResponseSheet';

function DecisionButtons({ request, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const getButtonProps = (decision) => ({
    label: strings.offer.decisionActions[decision],
    onPress: () => onSelect(decision),
  });
  return (
    <Column gap="xs">
      <Row isWrapping>
        <AppButton {...getButtonProps('accepted')} style={styles.flexibleButton} />
        <AppButton {...getButtonProps('change_requested')} variant="secondary" />
        <OfferDocumentButton
          request={request}
          offer={request.offer}
          icon={null}
          label={strings.offer.shortDocumentButton}
          aria-label={strings.offer.documentButton}
        />
      </Row>
      <AppButton
        {...getButtonProps('declined')}
        variant="text"
        isCompact
        style={styles.declineButton}
      />
    </Column>
  );
}

/** `errorCode` is the reason that the offer takes no response, or null. `needsContact` shows it. */
export function CustomerOffer({ request, errorCode, needsContact }) {
  const styles = useThemedStyles(createStyles);
  const { offer, offerHistory } = request;
  const response = getCurrentResponse(request);
  // The sheet keeps the offer that it opened on, so a response never applies to an unseen revision.
  const [sheetProps, setSheetProps] = useState(null);
  const openSheet = (initialDecision) => setSheetProps({ offer, initialDecision });

  return (
    <>
      {errorCode === 'offer-withdrawn' && offerHistory?.length > 0 && (
        <Notice tone="info" message={strings.requests.offerWithdrawn} />
      )}
      {offer && (
        <OfferCard request={request} offer={offer} hasBreakdown={false}>
          <OfferResponseNotice request={request} response={response} />
          {needsContact && <Notice tone="warning" message={getErrorText(errorCode)} />}
          {errorCode || response ? (
            <Row isWrapping>
              <OfferDocumentButton request={request} offer={offer} style={styles.flexibleButton} />
              {!errorCode && (
                <AppButton
                  variant="secondary"
                  label={strings.offer.changeResponse}
                  onPress={() => openSheet(response.decision)}
                  style={styles.flexibleButton}
                />
              )}
            </Row>
          ) : (
            <DecisionButtons request={request} onSelect={openSheet} />
          )}
        </OfferCard>
      )}
      {sheetProps && (
        <OfferResponseSheet request={request} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    flexibleButton: { flexGrow: 1 },
    // The touch target extends into the card's padding.
    declineButton: { marginBottom: -spacing.gutter },
  });
