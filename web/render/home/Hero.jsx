import { strings } from '../../../src/i18n';
import { MAX_HERO_ASPECT_RATIO } from '../../../src/theme/layoutMetrics';
import { TextButton } from '../controls';
import { ABSOLUTE_FILL, Column, Row, StoneImage, Text } from '../primitives';
import { BORDER } from '../surfaces';
import { colors, maxWidths, radii, spacing } from '../theme';

export function Hero({ imageKey, isWide }) {
  const buttonProps = { isCompact: !isWide, borderRadius: radii.round };
  return (
    <Column
      justifyContent="center"
      gap={isWide && spacing.sm}
      minHeight={`calc(min(100vw,${maxWidths.wide}px)/${MAX_HERO_ASPECT_RATIO})`}
      padding={isWide ? `${spacing.xl}px ${spacing.xxl}px` : spacing.md + spacing.xs}
      overflow="hidden"
      border={BORDER}
      borderRadius={radii.xl}
    >
      <StoneImage imageKey={imageKey} {...ABSOLUTE_FILL} background={colors.imageBackdrop} />
      <Column
        {...ABSOLUTE_FILL}
        background={`linear-gradient(90deg,${colors.imageScrimEnd},${colors.imageScrim})`}
      />
      <Text variant={isWide ? 'body' : 'caption'} color="onImageAccent">
        {strings.home.heroEyebrow}
      </Text>
      <Text variant={isWide ? 'hero' : 'title'} color="onImage">
        {strings.home.heroTitle}
      </Text>
      {isWide && <Text color="onImage">{strings.home.heroHint}</Text>}
      <Row flexWrap="wrap" marginTop={spacing.sm}>
        <TextButton
          {...buttonProps}
          label={strings.common.browseCatalog}
          color="imageBackdrop"
          paddingInline={spacing.md}
          background={colors.onImage}
        />
        <TextButton
          {...buttonProps}
          label={strings.home.importTitle}
          color="onImage"
          paddingInline={isWide ? spacing.md : spacing.gutter}
          border={`1px solid ${colors.onImage}`}
          background={colors.backdrop}
        />
      </Row>
    </Column>
  );
}
