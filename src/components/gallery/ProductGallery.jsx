/** Product Detail's images. A swipe pages; a tap or a pinch continues in the full-screen viewer. */
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { doubleTapGuard } from '../../hooks/useGuardedPress';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { RoundButton } from '../ui';
import { FullScreenGallery } from './FullScreenGallery';
import { GalleryControls } from './GalleryControls';
import { GalleryImage } from './GalleryImage';
import { Pager, usePager } from './Pager';

const PAN_ACTIVATION_RANGE = [-10, 10];

function InteractiveGallery({ product, width, bottomInset }) {
  const { imageKeys } = product;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  // Staff may remove an image while it is shown.
  const index = selectedIndex < imageKeys.length ? selectedIndex : 0;
  const pager = usePager({
    index,
    pageCount: imageKeys.length,
    pageWidth: width,
    onIndexChange: setSelectedIndex,
  });
  const { dragPages, releasePages } = pager;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const openOnTap = () => !doubleTapGuard.isSecondTapInProgress() && setIsFullScreen(true);

  const gesture = Gesture.Race(
    Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX(PAN_ACTIVATION_RANGE)
      .onUpdate((event) => dragPages(event.translationX))
      .onEnd(({ velocityX }) => scheduleOnRN(releasePages, { velocityX })),
    Gesture.Pinch()
      .onUpdate((event) => scale.set(Math.max(1, event.scale)))
      .onEnd(() => {
        if (scale.get() > 1) scheduleOnRN(setIsFullScreen, true);
        scale.set(withTiming(1));
      }),
    Gesture.Tap()
      .maxDistance(PAN_ACTIVATION_RANGE[1])
      .onStart(() => scheduleOnRN(openOnTap)),
  );
  const imageProps = { imageKeys, index, onIndexChange: setSelectedIndex };

  return (
    <>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
            <Pager
              pager={pager}
              renderPage={(imageIndex) => (
                <GalleryImage
                  imageKeys={imageKeys}
                  imageIndex={imageIndex}
                  isCurrent={imageIndex === index}
                  style={[StyleSheet.absoluteFill, imageIndex === 0 && styles.firstPage]}
                />
              )}
            />
          </Animated.View>
        </GestureDetector>
        <GalleryControls {...imageProps} bottomInset={bottomInset}>
          <RoundButton
            variant="glass"
            icon="expand-outline"
            label={strings.gallery.openFullScreen}
            onPress={() => setIsFullScreen(true)}
          />
        </GalleryControls>
      </GestureHandlerRootView>
      {isFullScreen && (
        <FullScreenGallery
          {...imageProps}
          name={product.nameAr}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </>
  );
}

/** The first frame has only the first image's thumbnail. Gestures and pages then mount over it. */
export const ProductGallery = memo(function ProductGallery({ height, style, ...galleryProps }) {
  const { product, width } = galleryProps;
  const isInteractive = useDeferredValue(true, false) && product.imageKeys.length > 0;
  return (
    <View style={[styles.frame, { width, height }, style]}>
      <StoneImage imageKey={product.imageKeys[0]} style={StyleSheet.absoluteFill} />
      {isInteractive && <InteractiveGallery {...galleryProps} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  firstPage: { backgroundColor: 'transparent' },
});
