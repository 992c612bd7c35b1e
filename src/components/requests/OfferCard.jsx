/** An offer's total, validity and notes, above its actions (`children`) and its breakdown. */
import { getEffectiveSelection } from '@marmar/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow, useServerNow } from '../../hooks/useNow';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDate, formatDateTime, formatMoney } from '../../i18n/format';
import { getOfferState, isVoidState } from '../../utils/offer/describeOffer';
import { AppIcon, AppText, Caption, Card, Column, PressableScale, Row, Tag } from '../ui';
import { OfferBreakdown } from './OfferBreakdown';
import { SelectionSummary } from './SelectionSummary';

const STATE_TONES = { accepted: 'success', expired: 'error' };

/** `hasBreakdown` is false where the screen lists the offer's lines itself. */
export function OfferCard({
  request,
  offer,
  selection = getEffectiveSelection(request, offer),
  hasBreakdown = true,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const nowMs = useNow();
  const state = getOfferState(request, offer, useServerNow());
  const isVoid = isVoidState(state);
  const isValid = state === 'valid';
  const title = offer.version > 1 ? strings.offer.revisedTitle : strings.offer.title;
  return (
    <Card isDivided role="group" aria-label={title} style={!isVoid && styles.activeCard}>
      <Column gap="gutter" style={styles.summary}>
        <Column>
          <Row justify="space-between" isWrapping>
            <Caption>{title}</Caption>
            {isValid ? (
              <Caption>{strings.offer.validUntil(formatDate(offer.validUntil))}</Caption>
            ) : (
              <Tag tone={STATE_TONES[state] ?? 'muted'} label={strings.offer.states[state]} />
            )}
          </Row>
          <AppText
            variant={isVoid ? 'title' : 'display'}
            color={isVoid ? 'muted' : 'gold'}
            aria-live="polite"
          >
            {formatMoney(selection.total)}
          </AppText>
          {!isValid && (
            <Caption>
              {state === 'expired'
                ? strings.offer.expiredOn(formatDate(offer.validUntil))
                : strings.offer.sentOn(formatDateTime(offer.sentAt, nowMs))}
            </Caption>
          )}
          <Caption>
            {isValid &&
              offer.extensions &&
              strings.offerExtension.originalDate(
                formatDate(offer.extensions[0].previousValidUntil),
              )}
          </Caption>
          <Caption isVerbatim>{offer.notes}</Caption>
        </Column>
        {selection.isChosen && (
          <SelectionSummary offer={offer} lineIds={selection.selectedLineIds} />
        )}
        {children}
      </Column>
      {hasBreakdown && offer.lines && (
        <PressableScale
          aria-label={strings.offer.breakdown}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="label" color="primary">
            {strings.offer.breakdown}
          </AppText>
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
        </PressableScale>
      )}
      {isExpanded && offer.lines && <OfferBreakdown {...{ request, offer, selection }} />}
    </Card>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    activeCard: { borderColor: colors.goldBorder },
    summary: { padding: spacing.md },
    toggle: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.md,
      outlineOffset: -2,
    },
  });
