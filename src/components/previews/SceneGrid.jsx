/** All four scenes, in one row or two as the width allows. */
import { ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';
import { StyleSheet } from 'react-native';

import { Column, Row, SkeletonBlock } from '../ui';
import { SceneTile } from './SceneTile';

const SCENE_PAIRS = [ROOM_SCENES.slice(0, 2), ROOM_SCENES.slice(2)];

export function SceneGrid({ product, isLoading = false, onPress }) {
  return (
    <Row isWrapping>
      {SCENE_PAIRS.map((scenes) => (
        <Row key={scenes[0]} style={styles.pair}>
          {scenes.map((scene) => (
            <Column key={scene} isFlexible>
              {isLoading ? (
                <SkeletonBlock style={styles.skeleton} />
              ) : (
                <SceneTile product={product} scene={scene} onPress={onPress} />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexBasis: 220 },
  skeleton: { aspectRatio: 4 / 3 },
});
