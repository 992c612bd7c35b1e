/** The invitation to browse or to import a bill, over a black stone from the catalog when it has one. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useAppTheme } from '../../context/ThemeContext';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { MAX_HERO_ASPECT_RATIO } from '../../theme/layoutMetrics';
import { findHeroImageKey } from '../../utils/homeContent';
import { StoneImage } from '../catalog/StoneImage';
import { AppButton, AppText, PressableScale, Row } from '../ui';

export function HomeHero({ onBrowse, onImport }) {
  const { colors, maxWidths } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWideLayout();
  const imageKey = useCatalog(findHeroImageKey);
  const minHeight = Math.min(useWindowDimensions().width, maxWidths.wide) / MAX_HERO_ASPECT_RATIO;
  return (
    <View style={[styles.hero, isWide && styles.wideHero, { minHeight }]}>
      {Boolean(imageKey) && (
        <StoneImage
          imageKey={imageKey}
          rendition="zoom"
          hasFallbackIcon={false}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      )}
      <LinearGradient
        colors={[colors.imageScrimEnd, colors.imageScrim]}
        start={[0, 0]}
        end={[0.8, 0]}
        style={StyleSheet.absoluteFill}
      />
      <AppText variant={isWide ? 'body' : 'caption'} color="onImageAccent">
        {strings.home.heroEyebrow}
      </AppText>
      <AppText variant={isWide ? 'hero' : 'title'} color="onImage">
        {strings.home.heroTitle}
      </AppText>
      {isWide && <AppText color="onImage">{strings.home.heroHint}</AppText>}
      <Row isWrapping style={styles.actions}>
        <AppButton
          variant="onImage"
          isCompact={!isWide}
          label={strings.common.browseCatalog}
          onPress={onBrowse}
        />
        <PressableScale
          aria-label={strings.home.importTitle}
          onPress={onImport}
          style={[styles.importButton, isWide && styles.wideImportButton]}
        >
          <AppText variant={isWide ? 'strong' : 'label'} color="onImage">
            {strings.home.importTitle}
          </AppText>
        </PressableScale>
      </Row>
    </View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    hero: {
      justifyContent: 'center',
      padding: spacing.md + spacing.xs,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
      backgroundColor: colors.imageBackdrop,
    },
    wideHero: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
    image: { backgroundColor: colors.imageBackdrop },
    actions: { marginTop: spacing.sm },
    importButton: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.onImage,
      backgroundColor: colors.backdrop,
    },
    wideImportButton: { minHeight: sizes.control, paddingHorizontal: spacing.md },
  });
