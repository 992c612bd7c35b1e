/** A centered headline under three stones from the catalog, cut as arches. */
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { StoneImage } from '../catalog/StoneImage';
import { AppText, Column, Row } from '../ui';

const ARCHES = [
  { colorFamily: 'beige', width: 56, height: 72 },
  { colorFamily: 'green', width: 68, height: 96 },
  { colorFamily: 'red', width: 56, height: 72 },
];

function StoneArch({ colorFamily, width, height }) {
  const styles = useThemedStyles(createStyles);
  const imageKey = useCatalog(
    ({ products }) =>
      (products.find((product) => product.colorFamily === colorFamily) ?? products[0])
        ?.imageKeys[0],
  );
  const shape = { width, height, borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 };
  return imageKey ? <StoneImage imageKey={imageKey} style={[styles.arch, shape]} /> : null;
}

export function ArcadeHeader({ headline, hint }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Column style={styles.header}>
      <Row align="flex-end" justify="center" aria-hidden style={styles.arcade}>
        {ARCHES.map((arch) => (
          <StoneArch key={arch.colorFamily} {...arch} />
        ))}
      </Row>
      <AppText variant="heading" color="primary" align="center" isVerbatim>
        {headline}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {hint}
      </AppText>
    </Column>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    header: { paddingVertical: spacing.sm },
    arcade: { marginBottom: spacing.gutter },
    arch: {
      borderRadius: radii.xs,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
    },
  });
