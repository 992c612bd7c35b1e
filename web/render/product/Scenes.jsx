import { getPreviewKey, listProductScenes } from '@marmar/domain/catalog/roomPreviews';

import { strings } from '../../../src/i18n';
import { SCENE_ASPECT_RATIO, SCENE_CELL_STYLE } from '../../../src/theme/layoutMetrics';
import { Control } from '../controls';
import { Column, Row, StoneImage, Text } from '../primitives';
import { Tag } from '../surfaces';
import { colors, radii, spacing } from '../theme';

export function Scenes({ product }) {
  return (
    <Column gap={spacing.sm}>
      <Row justifyContent="space-between" flexWrap="wrap">
        <Text tag="h2" variant="heading">
          {strings.roomPreviews.title}
        </Text>
        <Tag tone="muted" label={strings.roomPreviews.tag} />
      </Row>
      <Row
        marginInline={-spacing.md}
        paddingInline={spacing.md}
        overflowX="auto"
        scrollbarWidth="none"
      >
        {listProductScenes(product).map((scene) => (
          <Control
            key={scene}
            label={strings.roomPreviews.imageName(strings.roomPreviews.scenes[scene])}
            {...SCENE_CELL_STYLE}
          >
            <StoneImage
              imageKey={getPreviewKey(product, scene)}
              aspectRatio={SCENE_ASPECT_RATIO}
              borderRadius={radii.md}
            />
            <Tag
              label={strings.roomPreviews.scenes[scene]}
              position="absolute"
              top={spacing.xs}
              insetInlineStart={spacing.xs}
              paddingBlock={2}
              background={colors.glass}
            />
          </Control>
        ))}
      </Row>
    </Column>
  );
}
