/** A requested line, or a line of `describeOfferLines` with its price and what was changed. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatMoney, formatQuantity } from '../../i18n/format';
import { formatLineTitle, formatUnitPrice } from '../../i18n/lineText';
import { formatAmount, formatNumber } from '../../i18n/numbers';
import { LineSummary } from '../lines/LineSummary';
import { AppText, Caption, Column, Row, Tag } from '../ui';
import { ChoiceTag } from './ChoiceTag';
import { ServiceIcon } from './ServiceIcon';

function LineAmount({ amount, isCounted }) {
  if (amount === undefined) return null;
  return (
    <AppText variant={isCounted ? 'strong' : 'body'} color={isCounted ? 'text' : 'muted'}>
      {formatAmount(amount)}
    </AppText>
  );
}

function ServiceSummary({ line, isCounted }) {
  const { label, quantity, unit, unitPrice, amount } = line;
  const quantityText = unit ? formatQuantity(line) : formatNumber(quantity);
  return (
    <Row gap="gutter">
      <ServiceIcon />
      <Column isFlexible>
        <Row justify="space-between" align="flex-start">
          <AppText variant="strong" isVerbatim style={{ flexShrink: 1 }}>
            {label}
          </AppText>
          <LineAmount amount={amount} isCounted={isCounted} />
        </Row>
        <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
          <Caption>
            {(unit || quantity !== 1) &&
              strings.offer.serviceQuantity(quantityText, formatMoney(unitPrice))}
          </Caption>
          <ChoiceTag line={line} isCounted={isCounted} />
        </Row>
      </Column>
    </Row>
  );
}

function LineTags({ line, isCounted }) {
  const styles = useThemedStyles(createStyles);
  const hasTag = line.change || line.baseLineId || line.isOptional || !isCounted;
  if (!hasTag || line.kind === 'unavailable') return null;
  return (
    <Row isWrapping style={styles.tags}>
      <ChoiceTag line={line} isCounted={isCounted} />
      {line.change && <Tag tone="warning" label={strings.offer.changes[line.change]} />}
      <Caption color="warning" style={styles.requestedText}>
        {line.requestedText}
      </Caption>
    </Row>
  );
}

/** `isCounted` is false for a line that the displayed selection leaves out of the total. */
export function RequestLine({
  line,
  isCounted = true,
  titleEnd = <LineAmount amount={line.amount} isCounted={isCounted} />,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="listitem" aria-label={formatLineTitle(line)} style={styles.line}>
      {line.kind === 'service' ? (
        <ServiceSummary line={line} isCounted={isCounted} />
      ) : (
        <LineSummary line={line} titleEnd={titleEnd}>
          <Caption>{line.areaText}</Caption>
          <Caption>{line.unitPrice !== undefined && formatUnitPrice(line)}</Caption>
          {children}
          <LineTags line={line} isCounted={isCounted} />
        </LineSummary>
      )}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    line: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
    tags: { marginTop: spacing.xs, rowGap: spacing.xs },
    requestedText: { flexShrink: 1 },
  });
