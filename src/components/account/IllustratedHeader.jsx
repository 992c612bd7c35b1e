/** A centered headline under three stones from the catalog, cut as arches. */
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { findColorImageKey } from '../../utils/findColorImageKey';
import { StoneArch } from '../catalog/StoneArch';
import { AppText, Caption, Column, Row } from '../ui';

const ARCHES = [
  { colorFamily: 'beige', width: 56 },
  { colorFamily: 'green', width: 72 },
  { colorFamily: 'red', type: 'granite', width: 56 },
];

function ColorArch({ colorFamily, type, width }) {
  const imageKey = useCatalog(
    ({ products }) => findColorImageKey(products, colorFamily, type) ?? products[0]?.imageKeys[0],
  );
  return imageKey ? <StoneArch imageKey={imageKey} width={width} /> : null;
}

export function IllustratedHeader({ headline, hint }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Column style={styles.header}>
      <Row align="flex-end" justify="center" aria-hidden style={styles.images}>
        {ARCHES.map((arch) => (
          <ColorArch key={arch.colorFamily} {...arch} />
        ))}
      </Row>
      <AppText variant="heading" color="primary" align="center" isVerbatim>
        {headline}
      </AppText>
      <Caption align="center">{hint}</Caption>
    </Column>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { paddingVertical: spacing.sm },
    images: { marginBottom: spacing.gutter },
  });
