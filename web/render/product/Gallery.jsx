import { strings } from '../../../src/i18n';
import { Control, RoundButton } from '../controls';
import { ABSOLUTE_FILL, Column, Row, StoneImage } from '../primitives';
import { colors, radii, sizes, spacing } from '../theme';

export function Gallery({ product: { imageKeys, nameAr }, bottomInset, ...style }) {
  if (imageKeys.length === 0) return <StoneImage {...style} />;
  return (
    <Column overflow="hidden" {...style}>
      <Control label={strings.gallery.openFullScreen} {...ABSOLUTE_FILL} width="100%">
        <StoneImage imageKey={imageKeys[0]} label={nameAr} isPrimary {...ABSOLUTE_FILL} />
      </Control>
      <Row position="absolute" bottom={bottomInset} insetInline={spacing.md}>
        <Row gap={spacing.xs} flex={1} overflow="hidden">
          {imageKeys.length > 1 &&
            imageKeys.map((imageKey, index) => (
              <Control
                key={index}
                label={strings.gallery.imageLabel(index + 1, imageKeys.length)}
                tapGroup="image"
                padding={3}
                borderRadius={radii.md}
                background={index === 0 && colors.primary}
              >
                <StoneImage
                  imageKey={imageKey}
                  isPrimary={index === 0}
                  width={sizes.control}
                  height={sizes.control}
                  border={`2px solid ${colors.onImage}`}
                  borderRadius={radii.sm}
                />
              </Control>
            ))}
        </Row>
        <RoundButton
          icon="expand-outline"
          label={strings.gallery.openFullScreen}
          border={0}
          background={colors.glass}
        />
      </Row>
    </Column>
  );
}
