/** One image of a gallery. Only the current one downloads its zoom rendition. */
import { strings } from '../../i18n';
import { StoneImage } from '../catalog/StoneImage';

export function GalleryImage({ imageKeys, imageIndex, isCurrent, ...imageProps }) {
  return (
    <StoneImage
      imageKey={imageKeys[imageIndex]}
      rendition={isCurrent ? 'zoom' : 'thumbnail'}
      label={strings.gallery.imageLabel(imageIndex + 1, imageKeys.length)}
      {...imageProps}
    />
  );
}
