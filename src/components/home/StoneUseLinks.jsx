/** The catalog's uses as a row of arches. Each opens the filtered Product List. */
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { listHomeUses } from '../../utils/homeContent';
import { StoneUseIcon } from '../catalog/StoneUseIcon';
import { AppText, PressableScale, Row } from '../ui';

export function StoneUseLinks() {
  const router = useRouter();
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWideLayout();
  const products = useCatalog((catalog) => catalog.products);
  const stoneUses = useMemo(() => listHomeUses(products), [products]);
  if (stoneUses.length === 0) return null;
  return (
    <Row
      role="group"
      aria-label={strings.home.uses}
      gap={isWide ? 'gutter' : 'xs'}
      align="stretch"
      isWrapping
    >
      {stoneUses.map((suitableUse) => (
        <PressableScale
          key={suitableUse}
          role="link"
          aria-label={strings.stoneUses[suitableUse]}
          onPress={() => router.navigate({ pathname: '/catalog', params: { suitableUse } })}
          style={[styles.link, isWide && styles.wideLink]}
        >
          <View style={styles.arch}>
            <StoneUseIcon stoneUse={suitableUse} size={26} />
          </View>
          <AppText variant={isWide ? 'strong' : 'micro'} align="center">
            {(!isWide && strings.home.shortUses[suitableUse]) || strings.stoneUses[suitableUse]}
          </AppText>
        </PressableScale>
      ))}
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    link: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
    wideLink: {
      flexBasis: 0,
      flexDirection: 'row',
      gap: spacing.gutter,
      padding: spacing.gutter,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    arch: {
      width: sizes.touchTarget,
      height: sizes.touchTarget + spacing.sm,
      paddingTop: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.xs,
      borderTopLeftRadius: sizes.touchTarget / 2,
      borderTopRightRadius: sizes.touchTarget / 2,
      backgroundColor: colors.tint,
    },
  });
