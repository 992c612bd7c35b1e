/** The full-screen viewer: swipe, pinch and double tap, and on a desktop the wheel and arrow keys. */
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/layout/useBottomInset';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { watchDesktopInput } from '../../services/desktopInput';
import { AppModal, AppText, RoundButton } from '../ui';
import { GalleryControls } from './GalleryControls';
import { Pager, usePager } from './Pager';
import { ZoomableImage } from './ZoomableImage';

const ZOOM_STEP = 2;
const WHEEL_PIXELS_PER_STEP = 300;

/** `note` and `headerEnd` are shown with every image. `imageNames` label the thumbnails. */
export function FullScreenGallery({
  name,
  note,
  headerEnd,
  imageKeys,
  imageNames,
  index,
  onIndexChange,
  onClose,
}) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { width } = useWindowDimensions();
  const pager = usePager({ index, pageCount: imageKeys.length, pageWidth: width, onIndexChange });
  const imageRef = useRef(null);
  const zoomIn = () => imageRef.current.zoomBy(ZOOM_STEP);
  const zoomOut = () => imageRef.current.zoomBy(1 / ZOOM_STEP);

  useEffect(() => {
    const keyActions = {
      ArrowLeft: () => onIndexChange(Math.min(index + 1, imageKeys.length - 1)),
      ArrowRight: () => onIndexChange(Math.max(index - 1, 0)),
      '+': zoomIn,
      '-': zoomOut,
    };
    return watchDesktopInput({
      onKey: (key) => keyActions[key]?.(),
      onWheel: ({ deltaY, ...point }) =>
        imageRef.current.zoomBy(ZOOM_STEP ** (-deltaY / WHEEL_PIXELS_PER_STEP), point),
    });
  });

  return (
    <AppModal
      animationType="fade"
      aria-label={strings.gallery.title(name)}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.root}>
        <Pager
          pager={pager}
          renderPage={(imageIndex) => (
            <ZoomableImage
              ref={imageIndex === index ? imageRef : null}
              pager={pager}
              imageKeys={imageKeys}
              imageIndex={imageIndex}
            />
          )}
        />
        <View
          dir="rtl"
          style={[styles.overlay, { marginTop: top, marginHorizontal: Math.max(left, right) }]}
        >
          <View style={styles.header}>
            <RoundButton
              variant="glass"
              icon="close"
              label={strings.common.close}
              onPress={onClose}
            />
            <View style={styles.title}>
              <AppText variant="strong" color="onImage" numberOfLines={1}>
                {name}
              </AppText>
            </View>
            <View style={styles.headerEnd}>{headerEnd}</View>
          </View>
          {Boolean(note) && (
            <View style={styles.note}>
              <AppText variant="caption" color="onImage" align="center">
                {note}
              </AppText>
            </View>
          )}
          <GalleryControls {...{ imageKeys, imageNames, index, onIndexChange, bottomInset }}>
            <RoundButton
              variant="glass"
              icon="add"
              label={strings.gallery.zoomIn}
              onPress={zoomIn}
            />
            <RoundButton
              variant="glass"
              icon="remove"
              label={strings.gallery.zoomOut}
              onPress={zoomOut}
            />
          </GalleryControls>
        </View>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    root: { flex: 1, overflow: 'hidden', backgroundColor: colors.imageBackdrop },
    overlay: { flex: 1, pointerEvents: 'box-none' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      pointerEvents: 'box-none',
    },
    headerEnd: { marginStart: 'auto' },
    note: {
      alignSelf: 'center',
      marginHorizontal: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.imageScrim,
      pointerEvents: 'none',
    },
    title: {
      flexShrink: 1,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
      borderRadius: radii.round,
      backgroundColor: colors.imageScrim,
    },
  });
