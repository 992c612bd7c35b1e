/** A full-window image with pinch and double-tap zoom. Panning past its edge drags `pager`. */
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { GalleryImage } from './GalleryImage';

const MAX_SCALE = 4;

/** `ref.zoomBy(factor, point)` keeps the window's `point` in place, or animates around the center. */
export function ZoomableImage({ ref, pager, imageKeys, imageIndex }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const zoomRef = useRef(null);
  const isCurrent = imageIndex === pager.index;

  useEffect(() => {
    if (!isCurrent) zoomRef.current.reset();
  }, [isCurrent]);

  useImperativeHandle(ref, () => ({
    zoomBy(factor, point) {
      const state = zoomRef.current.getState();
      const scale = clamp(state.scale * factor, 1, MAX_SCALE);
      const scaleAround = (origin, translation) =>
        origin - ((origin - translation) * scale) / state.scale;
      const translateX = scaleAround(point ? point.x - width / 2 : 0, state.translateX);
      const translateY = scaleAround(point ? point.y - height / 2 : 0, state.translateY);
      zoomRef.current.setTransformState({ scale, translateX, translateY }, !point);
    },
  }));

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      onOverPanning={pager.dragPages}
      onPanEnd={pager.releasePages}
    >
      <GalleryImage
        imageKeys={imageKeys}
        imageIndex={imageIndex}
        isCurrent={isCurrent}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={fitContainer(aspectRatio, { width, height })}
      />
    </ResumableZoom>
  );
}
