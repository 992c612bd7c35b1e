/** Product Detail's row of `scenes`. The screen's first frame only reserves the tiles' space. */
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n';
import { SCENE_ASPECT_RATIO, SCENE_CELL_STYLE } from '../../theme/layoutMetrics';
import { ChipRow, Column, Heading, Row, Tag } from '../ui';
import { SceneTile } from './SceneTile';

export function RoomPreviews({ scenes, ...tileProps }) {
  const areTilesMounted = useDeferredValue(true, false);
  return (
    <Column gap="sm" role="region" aria-label={strings.roomPreviews.title}>
      <Row justify="space-between" isWrapping>
        <Heading>{strings.roomPreviews.title}</Heading>
        <Tag tone="muted" label={strings.roomPreviews.tag} />
      </Row>
      <ChipRow>
        {scenes.map((scene) => (
          <View key={scene} style={styles.cell}>
            {areTilesMounted ? (
              <SceneTile scene={scene} {...tileProps} />
            ) : (
              <View style={styles.placeholder} />
            )}
          </View>
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: SCENE_CELL_STYLE,
  placeholder: { aspectRatio: SCENE_ASPECT_RATIO },
});
