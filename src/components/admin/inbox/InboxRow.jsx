/** One request in the inbox: a link, or a checkbox while `isChecked` is defined. */
import { getDisplayStatus } from '@marmar/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProduct } from '../../../context/CatalogContext';
import { useNow, useServerNow } from '../../../hooks/useNow';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatAge, formatMoney } from '../../../i18n/format';
import { formatEstimate, formatStones } from '../../../i18n/inboxText';
import { isFlaggedEntry } from '../../../utils/burstEntries';
import { StoneImage } from '../../catalog/StoneImage';
import { StatusTag } from '../../requests/StatusTag';
import { AppIcon, AppText, Caption, Card, Column, Row, Tag } from '../../ui';
import { listEntryFacts } from './listEntryFacts';

const THUMBNAIL_SIZE = 44;

function Thumbnail({ stones, isChecked }) {
  const styles = useThemedStyles(createStyles);
  const product = useProduct(stones?.productId);
  if (isChecked === undefined && stones)
    return <StoneImage imageKey={product?.imageKeys[0]} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.placeholder}>
      {isChecked === undefined && <AppIcon name="document-text-outline" color="primary" />}
      {isChecked === false && <View style={styles.emptyCheckbox} />}
      {isChecked && <AppIcon name="checkmark-circle" size={30} color="primary" />}
    </View>
  );
}

function EntryTag({ entry }) {
  if (entry.isSpam) return <Tag tone="muted" label={strings.inboxRow.spam} />;
  if (isFlaggedEntry(entry)) return <Tag tone="error" label={strings.inboxRow.flagged} />;
  return <StatusTag status={getDisplayStatus(entry)} isStaffView />;
}

function EntryFigures({ entry: { stones, offer, estimate, isSold } }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row isWrapping style={styles.wrappingRow}>
      <AppText variant="label" style={styles.growingText}>
        {stones === null ? strings.attachments.filesOnly : stones && formatStones(stones)}
      </AppText>
      {(offer || (estimate?.amount > 0 && !isSold)) && (
        <AppText variant="label" color={offer ? 'gold' : 'text'}>
          {offer ? formatMoney(offer.total) : formatEstimate(estimate)}
        </AppText>
      )}
    </Row>
  );
}

function EntryFacts({ entry, assigneeName }) {
  const styles = useThemedStyles(createStyles);
  const facts = listEntryFacts(entry, { nowMs: useNow(), assigneeName });
  if (facts.length === 0) return null;
  return (
    <Row gap="gutter" isWrapping style={styles.wrappingRow}>
      {facts.map(({ icon, text, color }) => (
        <Row key={text} gap="xs" style={styles.fact}>
          <AppIcon name={icon} size={15} color={color ?? 'muted'} />
          <AppText
            variant={color ? 'label' : 'caption'}
            color={color ?? 'muted'}
            style={styles.growingText}
          >
            {text}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export const InboxRow = memo(function InboxRow({
  entry,
  assigneeName,
  isUnread,
  isOpen,
  isChecked,
  onOpen,
  onToggle,
}) {
  const styles = useThemedStyles(createStyles);
  const nowMs = useServerNow();
  const isSelecting = isChecked !== undefined;
  return (
    <Card
      role={isSelecting ? 'checkbox' : 'link'}
      aria-checked={isChecked}
      aria-current={isOpen && !isSelecting ? 'page' : undefined}
      isSelected={isChecked ?? isOpen}
      onPress={() => (isSelecting ? onToggle(entry) : onOpen(entry.id))}
      onLongPress={() => onToggle(entry)}
      style={styles.card}
    >
      <Row gap="gutter">
        <Thumbnail stones={entry.stones} isChecked={isChecked} />
        <Column isFlexible>
          <Row>
            {isUnread && (
              <View
                role="img"
                aria-label={strings.notifications.unread}
                style={styles.unreadMark}
              />
            )}
            <AppText variant="strong" numberOfLines={1} isVerbatim style={styles.flexibleText}>
              {entry.customerName ?? strings.staffRequest.deletedCustomer}
            </AppText>
            <EntryTag entry={entry} />
          </Row>
          <Row isWrapping style={styles.wrappingRow}>
            <Caption>{entry.number}</Caption>
            <Column isFlexible>
              <Caption numberOfLines={1} isVerbatim>
                {entry.projectName}
              </Caption>
            </Column>
            <Caption>{formatAge(entry.createdAt, nowMs)}</Caption>
          </Row>
        </Column>
      </Row>
      <Column gap="xs">
        <EntryFigures entry={entry} />
        <EntryFacts entry={entry} assigneeName={assigneeName} />
      </Column>
    </Card>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { padding: spacing.gutter },
    wrappingRow: { rowGap: 0 },
    fact: { maxWidth: '100%' },
    flexibleText: { flex: 1 },
    growingText: { flexGrow: 1, flexShrink: 1 },
    placeholder: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
    emptyCheckbox: {
      width: spacing.lg,
      aspectRatio: 1,
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: colors.fieldBorder,
    },
    unreadMark: {
      width: spacing.sm,
      aspectRatio: 1,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  });
