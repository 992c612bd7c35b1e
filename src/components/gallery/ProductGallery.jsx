/** Product Detail's images. A swipe pages; a tap or a pinch continues in the full-screen viewer. */
import { memo, useDeferredValue, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useDeferredChunk } from '../../context/ServicesContext';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';
import { DeferredModal } from '../DeferredModal';
import { RoundButton } from '../ui';
import { GalleryControls } from './GalleryControls';
import { GalleryImage } from './GalleryImage';

/** Stands in for SwipeablePages until the gesture libraries have loaded. It shows a thumbnail. */
function StaticPage({ index, renderPage, onOpen }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={useGuardedPress(onOpen)}
      style={StyleSheet.absoluteFill}
    >
      {renderPage(index, false)}
    </Pressable>
  );
}

function InteractiveGallery({ product, width, bottomInset }) {
  const { imageKeys } = product;
  const { SwipeablePages: Pages = StaticPage } = useDeferredChunk().components ?? {};
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  // Staff may remove an image while it is shown.
  const index = selectedIndex < imageKeys.length ? selectedIndex : 0;
  const openFullScreen = () => setIsFullScreen(true);
  const imageProps = { imageKeys, index, onIndexChange: setSelectedIndex };

  return (
    <>
      <Pages
        index={index}
        pageCount={imageKeys.length}
        pageWidth={width}
        onIndexChange={setSelectedIndex}
        onOpen={openFullScreen}
        renderPage={(imageIndex, isCurrent) => (
          <GalleryImage
            imageKeys={imageKeys}
            imageIndex={imageIndex}
            isCurrent={isCurrent}
            style={[StyleSheet.absoluteFill, imageIndex === 0 && styles.firstPage]}
          />
        )}
      />
      <GalleryControls {...imageProps} bottomInset={bottomInset}>
        <RoundButton
          variant="glass"
          icon="expand-outline"
          label={strings.gallery.openFullScreen}
          onPress={openFullScreen}
        />
      </GalleryControls>
      {isFullScreen && (
        <DeferredModal
          componentName="FullScreenGallery"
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
