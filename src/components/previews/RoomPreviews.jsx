/** Product Detail's row of the scenes that suit a stone. One that cannot be loaded is left out. */
import { getPreviewKey, listProductScenes } from '@marmar/domain/roomPreviews';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFailedImageKeys } from '../../hooks/catalog/useFailedImageKeys';
import { strings } from '../../i18n';
import { createShareText } from '../../i18n/productText';
import { ChipRow, Column, Heading, Row, Tag } from '../ui';
import { PreviewViewer } from './PreviewViewer';
import { SceneTile } from './SceneTile';

export const RoomPreviews = memo(function RoomPreviews({ product }) {
  const { webBaseUrl } = useServices().settings;
  const { failedKeys, addFailedKey } = useFailedImageKeys();
  const [openScene, setOpenScene] = useState(null);
  // The screen's first frame only reserves the tiles' space.
  const areTilesMounted = useDeferredValue(true, false);
  const scenes = listProductScenes(product).filter(
    (scene) => !failedKeys.includes(getPreviewKey(product, scene)),
  );
  if (scenes.length === 0) return null;

  return (
    <Column gap="sm" role="region" aria-label={strings.roomPreviews.title}>
      <Row justify="space-between" isWrapping>
        <Heading>{strings.roomPreviews.title}</Heading>
        <Tag tone="muted" label={strings.roomPreviews.tag} />
      </Row>
      <ChipRow>
        {scenes.map((scene) => (
          <View key={scene} style={styles.cell}>
            {areTilesMounted && (
              <SceneTile
                product={product}
                scene={scene}
                onPress={setOpenScene}
                onError={addFailedKey}
              />
            )}
          </View>
        ))}
      </ChipRow>
      {scenes.includes(openScene) && (
        <PreviewViewer
          product={product}
          scenes={scenes}
          scene={openScene}
          shareText={createShareText(product, webBaseUrl)}
          onChange={setOpenScene}
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ cell: { width: 136, height: 102 } });
