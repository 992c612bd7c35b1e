/** A request that a guest sent from this device: its number, and its lines on request. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDateTime, formatLineCount, joinDetails } from '../../i18n/format';
import { AppIcon, AppText, Caption, Card, Column, PressableScale, Row } from '../ui';
import { RequestLine } from './RequestLine';

export function GuestRequestCard({ guestRequest, isInitiallyOpen }) {
  const styles = useThemedStyles(createStyles);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { number, lines, sentAt, claimToken } = guestRequest;
  const hasLines = lines.length > 0;
  const summary = (
    <Row style={styles.summary}>
      <Column isFlexible>
        <AppText variant="heading">{number}</AppText>
        <Caption>
          {joinDetails([
            hasLines ? formatLineCount(lines.length) : strings.attachments.filesOnly,
            sentAt && formatDateTime(sentAt),
          ])}
        </Caption>
        {!claimToken && <Caption>{strings.guestRequests.unclaimable}</Caption>}
      </Column>
      {hasLines && (
        <AppIcon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      )}
    </Row>
  );

  return (
    <Card isDivided>
      {hasLines ? (
        <PressableScale
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.toggle}
        >
          {summary}
        </PressableScale>
      ) : (
        summary
      )}
      {hasLines && isOpen && (
        <Column role="list" aria-label={number}>
          {lines.map((line) => (
            <RequestLine key={line.id} line={line} />
          ))}
        </Column>
      )}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    summary: { paddingHorizontal: spacing.md, paddingVertical: spacing.gutter },
    toggle: { outlineOffset: -2 },
  });
