/** The room previews of the photo that the product form marks, made before the form is saved. */
import { getPreviewKey, isSceneSuitable, ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useServices } from '../../../context/ServicesContext';
import { strings } from '../../../i18n';
import { useFetch } from '../../../state/useFetch';
import { PreviewViewer } from '../../previews/PreviewViewer';
import { SceneGrid } from '../../previews/SceneGrid';
import { AppText, Caption, Column, ErrorNotice } from '../../ui';

function PreviewGrid({ product }) {
  const { mediaStore } = useServices();
  const { isLoading, error, retry } = useFetch(true, () => mediaStore.createPreviews(product));
  const [openScene, setOpenScene] = useState(null);
  const hiddenNamesText = ROOM_SCENES.filter((scene) => !isSceneSuitable(product, scene))
    .map((scene) => strings.roomPreviews.scenes[scene])
    .join('، ');
  if (error)
    return <ErrorNotice error={error} action={{ label: strings.common.retry, onPress: retry }} />;

  return (
    <>
      <SceneGrid product={product} isLoading={isLoading} onPress={setOpenScene} />
      <Caption>
        {isLoading
          ? strings.textureAdmin.rendering
          : hiddenNamesText && strings.textureAdmin.hiddenScenes(hiddenNamesText)}
      </Caption>
      {openScene && (
        <PreviewViewer
          product={product}
          scenes={ROOM_SCENES}
          scene={openScene}
          onChange={setOpenScene}
          onClose={() => setOpenScene(null)}
        />
      )}
    </>
  );
}

export function TexturePreviews({ control, textureImageKey }) {
  const [nameAr, type, suitableUses] = useWatch({
    control,
    name: ['nameAr', 'type', 'suitableUses'],
  });
  const product = { nameAr, type, suitableUses, textureImageKey };
  return (
    <Column gap="sm">
      <AppText variant="strong">{strings.textureAdmin.title}</AppText>
      {textureImageKey && type ? (
        <PreviewGrid key={getPreviewKey(product, ROOM_SCENES[0])} product={product} />
      ) : (
        <Caption>
          {textureImageKey ? strings.textureAdmin.typeRequired : strings.textureAdmin.hint}
        </Caption>
      )}
    </Column>
  );
}
