/** The catalog's color families as a row of stone arches. Each opens the filtered Product List. */
import { COLOR_FAMILIES } from '@marmar/domain/constants';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { findColorImageKey } from '../../utils/findColorImageKey';
import { StoneArch } from '../catalog/StoneArch';
import { AppText, ChipRow, Column, PressableScale, SectionHeader } from '../ui';

const listColors = (products) =>
  COLOR_FAMILIES.map((colorFamily) => ({
    colorFamily,
    imageKey: findColorImageKey(products, colorFamily),
  })).filter(({ imageKey }) => imageKey);

export function ColorFamilyLinks() {
  const router = useRouter();
  const styles = useThemedStyles(createStyles);
  const products = useCatalog((catalog) => catalog.products);
  const colors = useMemo(() => listColors(products), [products]);
  const archWidth = useIsWideLayout() ? 104 : 64;
  if (colors.length < 2) return null;
  return (
    <Column gap="gutter">
      <SectionHeader title={strings.home.colors} />
      <ChipRow>
        {colors.map(({ colorFamily, imageKey }) => (
          <PressableScale
            key={colorFamily}
            role="link"
            aria-label={strings.colorFamilies[colorFamily]}
            onPress={() => router.navigate({ pathname: '/catalog', params: { colorFamily } })}
            style={styles.link}
          >
            <StoneArch imageKey={imageKey} width={archWidth} />
            <AppText variant="caption" align="center">
              {strings.colorFamilies[colorFamily]}
            </AppText>
          </PressableScale>
        ))}
      </ChipRow>
    </Column>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    link: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, outlineOffset: -2 },
  });
