/** The lines and totals of an itemised offer, for a Card without padding. */
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { formatAmount, isolateLtr } from '../../i18n/numbers';
import { describeOfferLines, describeOfferTotals } from '../../utils/offer/describeOffer';
import { AppText, Column, Row } from '../ui';
import { RequestLine } from './RequestLine';

/** `totals` are those of a selection or of a draft. */
export function OfferTotals({ totals, style }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Column gap="xs" style={style}>
      {describeOfferTotals(totals).map(({ label, amount }) => (
        <Row key={label}>
          <AppText color="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText>{isolateLtr(formatAmount(amount))}</AppText>
        </Row>
      ))}
      <Row justify="space-between" isWrapping>
        <AppText variant="heading">{strings.offer.total}</AppText>
        <AppText variant="heading" color="gold">
          {formatMoney(totals.total)}
        </AppText>
      </Row>
    </Column>
  );
}

// Memoized, so that a change of the selection renders only the lines that enter or leave the total.
const BreakdownLine = memo(function BreakdownLine({ line, isCounted }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.line}>
      <RequestLine line={line} isCounted={isCounted} />
    </View>
  );
});

export function OfferBreakdown({ request, offer, selection }) {
  const styles = useThemedStyles(createStyles);
  const lines = useMemo(() => describeOfferLines(request, offer), [offer, request]);
  const countedIds = new Set(selection.countedLines.map(({ id }) => id));
  return (
    <View role="group" aria-label={strings.offer.breakdown}>
      <View role="list">
        {lines.map((line, index) => (
          <BreakdownLine key={index} line={line} isCounted={countedIds.has(line.id)} />
        ))}
      </View>
      <OfferTotals totals={selection} style={styles.totals} />
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    line: { borderBottomWidth: 1, borderColor: colors.border },
    totals: { padding: spacing.md },
    label: { flex: 1 },
  });
