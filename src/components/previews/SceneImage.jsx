/** A stone in `scene`. Its photo stands in when `scene` is null or the preview is unavailable. */
import { getPreviewKey, isSceneSuitable } from '@marmar/domain/catalog/roomPreviews';
import { StyleSheet, View } from 'react-native';

import { useFailedImageKeys } from '../../hooks/catalog/useFailedImageKeys';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { Tag } from '../ui';

export function SceneImage({ product, scene, style }) {
  const styles = useThemedStyles(createStyles);
  const { failedKeys, addFailedKey } = useFailedImageKeys();
  const previewKey = scene && product.textureImageKey && getPreviewKey(product, scene);

  if (!previewKey || failedKeys.includes(previewKey)) {
    return (
      <View style={[styles.frame, style]}>
        <StoneImage imageKey={product.imageKeys[0]} style={StyleSheet.absoluteFill} />
        {scene && <Tag tone="muted" label={strings.roomPreviews.unavailable} style={styles.tag} />}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <StoneImage imageKey={previewKey} onError={addFailedKey} style={StyleSheet.absoluteFill} />
      {!isSceneSuitable(product, scene) && (
        <Tag tone="warning" label={strings.roomPreviews.unsuitable} style={styles.tag} />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', alignItems: 'flex-start', justifyContent: 'flex-end' },
    tag: { margin: spacing.xs, paddingVertical: 0 },
  });
