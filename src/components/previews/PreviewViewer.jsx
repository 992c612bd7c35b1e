/** A stone's room previews in the full-screen viewer, labelled as illustrations, with Share. */
import { getPreviewKey } from '@marmar/domain/catalog/roomPreviews';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { shareImage } from '../../services/shareImage';
import { FullScreenGallery } from '../gallery/FullScreenGallery';
import { RoundButton } from '../ui';

const getSceneName = (scene) => strings.roomPreviews.scenes[scene];

/** `shareText` accompanies the image where the platform can share both. */
export function PreviewViewer({
  product,
  scenes,
  scene,
  shareText = product.nameAr,
  onChange,
  onClose,
}) {
  const { mediaStore } = useServices();
  const { showError } = useToast();
  const imageName = strings.roomPreviews.imageName(getSceneName(scene));
  const shareAction = useAsyncAction(() =>
    shareImage(mediaStore, getPreviewKey(product, scene), {
      title: `${product.nameAr} - ${imageName}`,
      text: `${imageName}\n${shareText}`,
    }).catch(showError),
  );

  return (
    <FullScreenGallery
      name={joinDetails([getSceneName(scene), product.nameAr])}
      note={strings.roomPreviews.note}
      imageKeys={scenes.map((listedScene) => getPreviewKey(product, listedScene))}
      imageNames={scenes.map(getSceneName)}
      index={scenes.indexOf(scene)}
      headerEnd={
        <RoundButton
          variant="glass"
          icon="share-social-outline"
          label={strings.roomPreviews.share}
          isDisabled={shareAction.isPending}
          onPress={shareAction.run}
        />
      }
      onIndexChange={(index) => onChange(scenes[index])}
      onClose={onClose}
    />
  );
}
