/** A room preview's thumbnail with the name of its scene. */
import { getPreviewKey } from '@marmar/domain/catalog/roomPreviews';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { SCENE_ASPECT_RATIO } from '../../theme/layoutMetrics';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, PressableScale } from '../ui';

export function SceneTile({ product, scene, onPress, onError, style }) {
  const styles = useThemedStyles(createStyles);
  const sceneName = strings.roomPreviews.scenes[scene];
  return (
    <PressableScale
      aria-label={strings.roomPreviews.imageName(sceneName)}
      onPress={() => onPress(scene)}
      style={[styles.tile, style]}
    >
      <StoneImage imageKey={getPreviewKey(product, scene)} onError={onError} style={styles.image} />
      <View style={styles.label}>
        <AppText variant="micro">{sceneName}</AppText>
      </View>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    tile: { borderRadius: radii.md, outlineOffset: -2 },
    image: { aspectRatio: SCENE_ASPECT_RATIO, borderRadius: radii.md },
    label: {
      position: 'absolute',
      top: spacing.xs,
      start: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderRadius: radii.sm,
      backgroundColor: colors.glass,
    },
  });
