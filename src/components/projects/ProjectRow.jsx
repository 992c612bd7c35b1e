/** A project in the switcher: its first stone, its name, and what has become of its lines. */
import { StyleSheet, View } from 'react-native';

import { useQuoteCart } from '../../context/QuoteCartContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatCount, formatLineCount, joinDetails } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import { formatListName } from '../../utils/quoteCart/projects';
import { findListRecord } from '../../utils/quoteCart/submissions';
import { StoneImage } from '../catalog/StoneImage';
import { AppIcon, AppText, Caption, Column, PressableScale, RoundButton, Row } from '../ui';

function formatListState({ outbox, receipts, userId }, { id, lines, attachments, checkout }) {
  const receipt = findListRecord(receipts, id, userId);
  return (
    joinDetails([
      findListRecord(outbox, id, userId) && strings.cart.sendingTag,
      checkout?.errorCode && strings.projects.refused,
      lines.length > 0 && formatLineCount(lines.length),
      attachments?.length > 0 && formatCount(attachments.length, strings.attachments.count),
    ]) || (receipt ? strings.projects.sent(isolateLtr(receipt.number)) : strings.projects.empty)
  );
}

export function ProjectRow({ list, onSelect, onRename, onDelete }) {
  const styles = useThemedStyles(createStyles);
  const isSelected = useQuoteCart(({ cartListId }) => cartListId === list.id);
  const stateText = useQuoteCart((quoteCart) => formatListState(quoteCart, list));
  const name = formatListName(list);
  return (
    <Row gap="none" role="listitem" style={[styles.row, isSelected && styles.selectedRow]}>
      <PressableScale
        aria-label={
          isSelected ? strings.projects.current(name) : strings.common.withCount(name, stateText)
        }
        onPress={onSelect}
        style={styles.summary}
      >
        {isSelected || list.lines.length === 0 ? (
          <View style={[styles.tile, isSelected && styles.selectedTile]}>
            <AppIcon
              name={isSelected ? 'checkmark' : 'briefcase-outline'}
              color={isSelected ? 'onPrimary' : 'primary'}
            />
          </View>
        ) : (
          <StoneImage imageKey={list.lines[0].snapshotImageKey} style={styles.tile} />
        )}
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={2} isVerbatim>
            {name}
          </AppText>
          <Caption color={list.checkout?.errorCode ? 'error' : 'muted'}>{stateText}</Caption>
        </Column>
      </PressableScale>
      <RoundButton
        variant="plain"
        icon="create-outline"
        color="muted"
        label={strings.projects.renameProject(name)}
        onPress={onRename}
      />
      <RoundButton
        variant="plain"
        icon="trash-outline"
        color="muted"
        label={strings.common.deleteNamed(name)}
        onPress={onDelete}
      />
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    row: { paddingEnd: spacing.xs },
    selectedRow: { backgroundColor: colors.tint },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gutter,
      paddingVertical: spacing.gutter,
      paddingStart: spacing.gutter,
      outlineOffset: -2,
    },
    tile: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
    selectedTile: { backgroundColor: colors.primary },
  });
