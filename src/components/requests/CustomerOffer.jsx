/** The current offer with the customer's actions, or a notice while it is being revised. */
import { getCurrentResponse, isFinalStatus, listOfferChoices } from '@marmar/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getErrorText, strings } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { AppButton, AppText, Column, Notice, Row } from '../ui';
import { OfferCard } from './OfferCard';
import { OfferChoices } from './OfferChoices';
import { OfferDocumentButton } from './OfferDocumentButton';
import { OfferResponseNotice } from './OfferResponseNotice';
import { OfferResponseSheet } from './OfferResponseSheet';
import { OfferTerms } from './OfferTerms';

/** The total is repeated, because several choices push the card's own out of view. */
function ChoiceSection({ offer, total, ...choiceProps }) {
  return (
    <>
      <OfferChoices offer={offer} {...choiceProps} />
      {listOfferChoices(offer).length > 1 && (
        <Row justify="space-between" isWrapping>
          <AppText variant="strong">{strings.offerChoices.selectionTotal}</AppText>
          <AppText variant="heading" color="gold">
            {formatMoney(total)}
          </AppText>
        </Row>
      )}
    </>
  );
}

function DecisionButtons({ documentProps, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const getButtonProps = (decision) => ({
    label: strings.offer.decisionActions[decision],
    onPress: () => onSelect(decision),
  });
  return (
    <Column gap="xs">
      <Row isWrapping>
        <AppButton {...getButtonProps('accepted')} style={styles.flexibleButton} />
        <AppButton
          {...getButtonProps('change_requested')}
          variant="secondary"
          style={styles.flexibleButton}
        />
      </Row>
      <Row isWrapping justify="space-between" style={styles.minorActions}>
        <OfferDocumentButton {...documentProps} variant="text" isCompact />
        <AppButton {...getButtonProps('declined')} variant="text" isCompact />
      </Row>
    </Column>
  );
}

/**
 * `errorCode` is the reason that the offer takes no response, or null. `needsContact` shows it. The
 * other props are those of `useOfferSelection`.
 */
export function CustomerOffer({
  request,
  errorCode,
  needsContact,
  selection,
  lineIds,
  setLineIds,
}) {
  const styles = useThemedStyles(createStyles);
  const { offer, offerHistory } = request;
  const response = getCurrentResponse(request);
  // The sheet keeps the offer that it opened on, so a response never applies to an unseen revision.
  const [sheetProps, setSheetProps] = useState(null);
  const openSheet = (initialDecision) => setSheetProps({ offer, selection, initialDecision });
  const documentProps = { request, offer, selectedLineIds: selection?.selectedLineIds };

  return (
    <>
      {errorCode === 'offer-withdrawn' && offerHistory?.length > 0 && (
        <Notice tone="info" message={strings.requests.offerWithdrawn} />
      )}
      {offer && (
        <OfferCard {...{ request, offer, selection }} hasBreakdown={false}>
          {!selection.isChosen && !isFinalStatus(request.status) && (
            <ChoiceSection
              offer={offer}
              total={selection.total}
              lineIds={lineIds}
              onChange={setLineIds}
            />
          )}
          <OfferResponseNotice request={request} response={response} />
          {!errorCode && <OfferTerms offer={offer} />}
          {needsContact && <Notice tone="warning" message={getErrorText(errorCode)} />}
          {errorCode || response ? (
            <Row isWrapping>
              <OfferDocumentButton {...documentProps} style={styles.flexibleButton} />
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
            <DecisionButtons documentProps={documentProps} onSelect={openSheet} />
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
    // The touch targets extend into the card's padding.
    minorActions: { marginBottom: -spacing.gutter },
  });
