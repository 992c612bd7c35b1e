import { strings } from '../../../src/i18n';
import { createShareText } from '../../../src/i18n/productText';
import { Control, RoundButton, TextButton } from '../controls';
import { Column, Row, Text } from '../primitives';
import { GlassBar } from '../surfaces';
import { colors, radii, sizes, spacing } from '../theme';

export function BackButton() {
  return <RoundButton icon="arrow-forward" label={strings.common.back} marginInlineEnd="auto" />;
}

export function HeaderButtons({ product, origin, ...style }) {
  return (
    <Row {...style}>
      <BackButton />
      <RoundButton
        icon="share-social-outline"
        label={strings.product.share}
        tapGroup="share"
        shareText={createShareText(product, origin)}
      />
      <RoundButton
        icon="heart-outline"
        label={strings.favorites.add(product.nameAr)}
        tapGroup="favorite"
      />
    </Row>
  );
}

export function ActionBar({ product }) {
  return (
    <GlassBar>
      <TextButton
        icon="add"
        label={strings.cart.addToQuote}
        color="onPrimary"
        isCompact={false}
        flex={1}
        paddingInline={spacing.md}
        borderRadius={radii.md}
        background={`linear-gradient(90deg,${colors.primaryGradientEnd},${colors.primary})`}
      />
      <Control label={strings.compare.toggleProduct(product.nameAr)} tapGroup="compare">
        <Row minHeight={sizes.touchTarget} paddingInline={spacing.sm}>
          <Column
            width={22}
            height={22}
            border={`1px solid ${colors.primary}`}
            borderRadius={radii.xs}
          />
          <Text>{strings.compare.toggle}</Text>
        </Row>
      </Control>
    </GlassBar>
  );
}
