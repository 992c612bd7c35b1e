/** One product of the bulk marking screen: its photos to choose from, and then its previews. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatProductSummary } from '../../../i18n/productText';
import { StoneImage } from '../../catalog/StoneImage';
import { SceneGrid } from '../../previews/SceneGrid';
import {
  AppIcon,
  AppText,
  Caption,
  Card,
  Column,
  ErrorNotice,
  PressableScale,
  Row,
  Tag,
} from '../../ui';

function PhotoChoices({ product, selectedKey, isLocked, onSelect }) {
  const styles = useThemedStyles(createStyles);
  return product.imageKeys.map((imageKey, index) => {
    const isSelected = imageKey === selectedKey;
    return (
      <PressableScale
        key={imageKey}
        role="checkbox"
        aria-label={`${product.nameAr}، ${strings.imageAdmin.numbered(index + 1)}`}
        aria-checked={isSelected}
        isDisabled={isLocked}
        onPress={() => onSelect([[product.id, isSelected ? null : imageKey]])}
        style={[styles.choice, isSelected && styles.selectedChoice]}
      >
        <StoneImage imageKey={imageKey} size={64} />
        {isSelected && (
          <View style={styles.checkmark}>
            <AppIcon name="checkmark" size={16} color="onPrimary" />
          </View>
        )}
      </PressableScale>
    );
  });
}

export const TextureRow = memo(function TextureRow({
  isSaved,
  error,
  onOpenPreview,
  ...choiceProps
}) {
  const styles = useThemedStyles(createStyles);
  const { product, selectedKey } = choiceProps;
  // The reply to a save can arrive before the catalog has the mark.
  const markedProduct = { textureImageKey: selectedKey, ...product };
  return (
    <Card style={styles.card}>
      <Row isWrapping>
        <Column style={styles.name}>
          <AppText variant="strong">{product.nameAr}</AppText>
          <Caption>{formatProductSummary(product)}</Caption>
        </Column>
        {isSaved ? (
          <Tag tone="success" label={strings.textureAdmin.ready} />
        ) : (
          <Row gap="none" isWrapping style={styles.choices}>
            <PhotoChoices {...choiceProps} />
          </Row>
        )}
      </Row>
      {isSaved && (
        <SceneGrid
          product={markedProduct}
          onPress={(scene) => onOpenPreview({ product: markedProduct, scene })}
        />
      )}
      <ErrorNotice error={error} isAlert={false} />
    </Card>
  );
});

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.gutter },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
    choices: { flexShrink: 1 },
    choice: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.md },
    selectedChoice: { borderColor: colors.primary },
    checkmark: {
      position: 'absolute',
      top: spacing.xs,
      start: spacing.xs,
      padding: 2,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  });
