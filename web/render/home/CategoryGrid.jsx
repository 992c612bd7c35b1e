import { strings } from '../../../src/i18n';
import { formatCount } from '../../../src/i18n/format';
import { CATEGORY_ASPECT_RATIO } from '../../../src/theme/layoutMetrics';
import { Control } from '../controls';
import { Column, StoneImage, Text } from '../primitives';
import { Card } from '../surfaces';
import { spacing, typography } from '../theme';

export function CategoryGrid({ categories }) {
  return (
    <Column
      display="grid"
      gridTemplateColumns="repeat(var(--column-count),1fr)"
      gap={spacing.gutter}
    >
      {categories.map(({ id, nameAr, imageKey, productCount }) => {
        const countText = formatCount(productCount, strings.counts.product);
        return (
          <Card key={id} component={Control} label={strings.common.withCount(nameAr, countText)}>
            <StoneImage imageKey={imageKey} aspectRatio={CATEGORY_ASPECT_RATIO} />
            <Column padding={`${spacing.sm}px ${spacing.gutter}px`}>
              <Text variant="strong" maxHeight={2 * typography.strong.lineHeight} overflow="hidden">
                {nameAr}
              </Text>
              <Text variant="caption" color="muted">
                {countText}
              </Text>
            </Column>
          </Card>
        );
      })}
    </Column>
  );
}
