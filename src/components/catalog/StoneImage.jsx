/** A catalog image that fades in over a placeholder. Without `label` it is decorative. */
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon } from '../ui';

/** `rendition` is thumbnail or zoom. `size` makes it a rounded square. */
export function StoneImage({
  imageKey,
  rendition = 'thumbnail',
  size,
  label = '',
  contentFit = 'cover',
  style,
}) {
  const styles = useThemedStyles(createStyles);
  const { mediaStore } = useServices();
  const isMotionReduced = useReducedMotion();
  const isOnline = useIsOnline();
  const uri = imageKey ? mediaStore.urlFor(imageKey, rendition) : null;
  // A failed image is requested again when the connection state changes.
  const attemptKey = `${uri}|${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  return (
    <View style={[styles.frame, size && [styles.square, { width: size, height: size }], style]}>
      {uri && failedAttemptKey !== attemptKey ? (
        <Image
          source={uri}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : 180}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppIcon name="image-outline" color="fieldBorder" />
      )}
    </View>
  );
}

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
