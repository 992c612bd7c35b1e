/** Keeps the draft's total, its save state and the Send button in view while lines are priced. */
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDraftTotals } from '../../../hooks/offers/useDraftTotals';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatLineCount, formatMoney } from '../../../i18n/format';
import { ActionBar, AppText, Caption, Column, ErrorNotice, OnlineButton, Row } from '../../ui';
import { EditNotices, SaveIndicator } from '../request/EditFeedback';

const MAX_FULL_SIZE_TOTAL_LENGTH = 14;
const OFFER_ERROR_CODES = ['offer-total-range', 'line-link-invalid'];

function describeIncompleteDraft({ mode, lines }) {
  const unpricedLines = lines.filter(
    (line) => line.kind !== 'unavailable' && line.unitPrice === '',
  );
  return mode === 'itemized' && unpricedLines.length > 0
    ? strings.offerEditor.unpricedLines(formatLineCount(unpricedLines.length))
    : strings.offerEditor.incompleteTotal;
}

export function OfferActionBar({ control, session, submission }) {
  const styles = useThemedStyles(createStyles);
  const { draft, totals } = useDraftTotals(control);
  const { errors } = useFormState({ control });
  const { total, isComplete } = totals;
  const totalText = formatMoney(total);
  // An itemized offer has no total field under which these errors could appear.
  const hasOfferError =
    draft.mode === 'itemized' && !isComplete && OFFER_ERROR_CODES.includes(errors.total?.message);
  return (
    <ActionBar>
      <EditNotices session={session} field="offerDraft" />
      <ErrorNotice error={hasOfferError ? errors.total.message : submission.error} />
      <Row isWrapping>
        <Column style={styles.summary}>
          <Row isWrapping style={{ rowGap: 0 }}>
            <Caption>{isComplete ? strings.offer.total : describeIncompleteDraft(draft)}</Caption>
            <SaveIndicator session={session} field="offerDraft" />
          </Row>
          <AppText
            variant={totalText.length > MAX_FULL_SIZE_TOTAL_LENGTH ? 'heading' : 'title'}
            color={isComplete ? 'gold' : 'muted'}
          >
            {totalText}
          </AppText>
        </Column>
        <OnlineButton
          label={strings.staffRequest.statusActions.offer_sent}
          isLoading={submission.isPending}
          onPress={submission.submitOffer}
          style={styles.button}
        />
      </Row>
    </ActionBar>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: { flexGrow: 3, flexBasis: 170, paddingStart: spacing.sm },
    button: { flexGrow: 1 },
  });
