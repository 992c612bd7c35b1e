/** Chooses Product Detail's layout. The preview viewer is outside it, to survive a rotation. */
import { getPreviewKey, listProductScenes } from '@marmar/domain/catalog/roomPreviews';
import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFailedImageKeys } from '../../hooks/catalog/useFailedImageKeys';
import { createShareText } from '../../i18n/productText';
import { MIN_WIDE_PRODUCT_WIDTH } from '../../theme/layoutMetrics';
import { DeferredModal } from '../DeferredModal';
import { RoomPreviews } from '../previews/RoomPreviews';
import { NarrowProductLayout } from './NarrowProductLayout';
import { WideProductLayout } from './WideProductLayout';

export const ProductLayout = memo(function ProductLayout({ product, onAddToQuote }) {
  const { webBaseUrl } = useServices().settings;
  const { width } = useWindowDimensions();
  const { failedKeys, addFailedKey } = useFailedImageKeys();
  const [openScene, setOpenScene] = useState(null);
  const Layout = width < MIN_WIDE_PRODUCT_WIDTH ? NarrowProductLayout : WideProductLayout;
  const scenes = listProductScenes(product).filter(
    (scene) => !failedKeys.includes(getPreviewKey(product, scene)),
  );

  return (
    <>
      <Layout
        product={product}
        roomPreviews={
          scenes.length > 0 && (
            <RoomPreviews
              product={product}
              scenes={scenes}
              onPress={setOpenScene}
              onError={addFailedKey}
            />
          )
        }
        onAddToQuote={onAddToQuote}
      />
      {scenes.includes(openScene) && (
        <DeferredModal
          componentName="PreviewViewer"
          product={product}
          scenes={scenes}
          scene={openScene}
          shareText={createShareText(product, webBaseUrl)}
          onChange={setOpenScene}
          onClose={() => setOpenScene(null)}
        />
      )}
    </>
  );
});
