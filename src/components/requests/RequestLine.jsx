/** A requested line, or a line of `describeOfferLines` with its price and what was changed. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { formatLineTitle } from '../../i18n/lineText';
import { formatAmount, formatNumber, isolateLtr } from '../../i18n/numbers';
import { LineSummary } from '../lines/LineSummary';
import { AppIcon, AppText, Caption, Column, Row, Tag } from '../ui';

function LineAmount({ amount }) {
  return amount === undefined ? null : <AppText variant="strong">{formatAmount(amount)}</AppText>;
}

function ServiceSummary({ line }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row gap="gutter">
      <View style={styles.serviceIcon}>
        <AppIcon name="construct-outline" color="primary" />
      </View>
      <Column isFlexible>
        <AppText variant="strong" isVerbatim>
          {line.label}
        </AppText>
        {line.quantity !== 1 && (
          <Caption>
            {strings.offer.serviceQuantity(
              formatNumber(line.quantity),
              formatMoney(line.unitPrice),
            )}
          </Caption>
        )}
      </Column>
      <LineAmount amount={line.amount} />
    </Row>
  );
}

export function RequestLine({ line, titleEnd = <LineAmount amount={line.amount} />, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="listitem" aria-label={formatLineTitle(line)} style={styles.line}>
      {line.kind === 'service' ? (
        <ServiceSummary line={line} />
      ) : (
        <LineSummary line={line} titleEnd={titleEnd}>
          <Caption>{line.areaText}</Caption>
          {line.unitPrice !== undefined && (
            <Caption>
              {strings.offer.pricePerUnit(
                formatMoney(line.unitPrice),
                isolateLtr(strings.units[line.unit]),
              )}
            </Caption>
          )}
          {children}
          {Boolean(line.requestedText) && (
            <Row isWrapping style={styles.change}>
              <Tag tone="warning" label={strings.offer.changes[line.change]} />
              <AppText variant="caption" color="warning" style={styles.requestedText}>
                {line.requestedText}
              </AppText>
            </Row>
          )}
        </LineSummary>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    line: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
    serviceIcon: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
    change: { marginTop: spacing.xs, rowGap: spacing.xs },
    requestedText: { flexShrink: 1 },
  });
