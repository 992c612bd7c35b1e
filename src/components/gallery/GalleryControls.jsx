/** The bottom row of a gallery: its thumbnails, then the buttons in `children`. */
import { ScrollView, StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { PressableScale, Row } from '../ui';

export function GalleryControls({
  imageKeys,
  imageNames,
  index,
  onIndexChange,
  bottomInset,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.controls, { bottom: bottomInset }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.thumbnails}
      >
        {imageKeys.length > 1 &&
          imageKeys.map((imageKey, imageIndex) => (
            <PressableScale
              key={imageIndex}
              role="radio"
              aria-label={
                imageNames?.[imageIndex] ??
                strings.gallery.imageLabel(imageIndex + 1, imageKeys.length)
              }
              aria-checked={imageIndex === index}
              onPress={() => onIndexChange(imageIndex)}
              style={[styles.thumbnail, imageIndex === index && styles.selectedThumbnail]}
            >
              <StoneImage imageKey={imageKey} size={48} style={styles.image} />
            </PressableScale>
          ))}
      </ScrollView>
      <Row>{children}</Row>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    controls: {
      position: 'absolute',
      start: spacing.md,
      end: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    strip: { flexGrow: 0, flexShrink: 1 },
    thumbnails: { gap: spacing.xs },
    thumbnail: { padding: 3, borderRadius: radii.md, outlineOffset: -2 },
    selectedThumbnail: { backgroundColor: colors.primary },
    image: { borderWidth: 2, borderColor: colors.onImage },
  });
