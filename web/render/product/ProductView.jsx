/** Product Detail, without the similar products. */
import { listProductScenes } from '@marmar/domain/catalog/roomPreviews';

import {
  GALLERY_HEIGHT_SHARE,
  MIN_WIDE_PRODUCT_WIDTH,
  SCENE_ASPECT_RATIO,
} from '../../../src/theme/layoutMetrics';
import { ABSOLUTE_FILL, Breakpoint, Column, Row } from '../primitives';
import { FloatingFooter, PageColumn, Screen, ScrollArea, TOP_INSET } from '../surfaces';
import { colors, maxWidths, radii, spacing } from '../theme';
import { ActionBar, HeaderButtons } from './actions';
import { Gallery } from './Gallery';
import { Scenes } from './Scenes';
import { Specs } from './Specs';

function NarrowLayout({ product, origin, scenes }) {
  return (
    <Column {...ABSOLUTE_FILL} top={TOP_INSET}>
      <HeaderButtons
        {...{ product, origin }}
        position="absolute"
        top={spacing.md}
        insetInline={spacing.md}
        zIndex={1}
      />
      <ScrollArea>
        <Gallery
          product={product}
          bottomInset={radii.xl + spacing.sm}
          height={`${GALLERY_HEIGHT_SHARE * 100}vh`}
          maxHeight={`${GALLERY_HEIGHT_SHARE * 100}dvh`}
        />
        <Column
          marginTop={-radii.xl}
          padding={spacing.md}
          borderRadius={`${radii.xl}px ${radii.xl}px 0 0`}
          background={colors.background}
        >
          <Specs product={product} scenes={scenes} />
        </Column>
      </ScrollArea>
      <FloatingFooter>
        <ActionBar product={product} />
      </FloatingFooter>
    </Column>
  );
}

function WideLayout({ product, origin, scenes }) {
  return (
    <Screen header={<HeaderButtons {...{ product, origin }} />}>
      <ScrollArea>
        <PageColumn paddingTop={spacing.xs}>
          <Row gap={spacing.lg} alignItems="flex-start">
            <Column
              gap={spacing.md}
              width={`calc(min(100vw,${maxWidths.wide}px)/2 - ${spacing.xl}px)`}
            >
              <Gallery
                product={product}
                bottomInset={spacing.md}
                aspectRatio={scenes ? SCENE_ASPECT_RATIO : 1}
                borderRadius={radii.xl}
              />
              {scenes}
            </Column>
            <Column flex={1}>
              <Specs product={product}>
                <ActionBar product={product} />
              </Specs>
            </Column>
          </Row>
        </PageColumn>
      </ScrollArea>
    </Screen>
  );
}

export function ProductView({ product, origin }) {
  const scenes = listProductScenes(product).length > 0 && <Scenes product={product} />;
  const layoutProps = { product, origin, scenes };
  return (
    <Breakpoint
      minWidth={MIN_WIDE_PRODUCT_WIDTH}
      narrow={<NarrowLayout {...layoutProps} />}
      wide={<WideLayout {...layoutProps} />}
    />
  );
}
