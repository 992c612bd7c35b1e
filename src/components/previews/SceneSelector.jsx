/** Switches `products` between their photos, when `scene` is null, and one scene. */
import { ROOM_SCENES } from '@marmar/domain/catalog/roomPreviews';

import { strings } from '../../i18n';
import { Caption, Chip, ChipRow, Column, Row } from '../ui';

export function SceneSelector({ products, scene, onChange }) {
  if (!scene && !products.some((product) => product.textureImageKey)) return null;
  return (
    <Column>
      <ChipRow>
        <Row role="radiogroup" aria-label={strings.roomPreviews.selectorLabel}>
          {[null, ...ROOM_SCENES].map((option) => (
            <Chip
              key={String(option)}
              role="radio"
              label={option ? strings.roomPreviews.scenes[option] : strings.roomPreviews.photo}
              isSelected={option === scene}
              onPress={() => onChange(option)}
            />
          ))}
        </Row>
      </ChipRow>
      <Caption>{scene && strings.roomPreviews.note}</Caption>
    </Column>
  );
}
