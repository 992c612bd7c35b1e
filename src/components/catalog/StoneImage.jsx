/** A catalog image that fades in over a placeholder. Without `label` it is decorative. */
import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { recordActivity } from '../../utils/appActivity';
import { AppIcon } from '../ui';

function ImageLayer({ uri, label = '', fallback = null, onError, ...imageProps }) {
  const isMotionReduced = useReducedMotion();
  const isOnline = useIsOnline();
  // A failed image is requested again when the connection state changes.
  const attemptKey = `${uri}|${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  // Prefetching waits for the images on screen.
  useEffect(() => recordActivity(), [uri]);
  if (!uri || failedAttemptKey === attemptKey) return fallback;
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      draggable={false}
      transition={isMotionReduced ? 0 : 180}
      onLoadEnd={recordActivity}
      onError={() => {
        setFailedAttemptKey(attemptKey);
        onError?.();
      }}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}

/**
 * `rendition` is thumbnail or zoom. The zoom rendition is drawn over the thumbnail, which stands in
 * for it while it loads and offline. `size` makes the image a rounded square. `onError(imageKey)`
 * reports a thumbnail that fails to load.
 */
export const StoneImage = memo(function StoneImage({
  imageKey,
  rendition = 'thumbnail',
  size,
  contentFit = 'cover',
  label,
  hasFallbackIcon = true,
  onLoad,
  onError,
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const { mediaStore } = useServices();
  const getUri = (name) => (imageKey ? mediaStore.urlFor(imageKey, name) : null);
  return (
    <View style={[styles.frame, size && [styles.square, { width: size, height: size }], style]}>
      <ImageLayer
        uri={getUri('thumbnail')}
        label={label}
        contentFit={contentFit}
        onLoad={onLoad}
        onError={() => onError?.(imageKey)}
        fallback={hasFallbackIcon && <AppIcon name="image-outline" color="fieldBorder" />}
      />
      {rendition === 'zoom' && (
        <ImageLayer uri={getUri('zoom')} contentFit={contentFit} allowDownscaling={false} />
      )}
    </View>
  );
});

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.tint,
    },
    square: { borderRadius: radii.sm },
  });
