/** The three steps to an offer, for a visitor who expects to see prices. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { AppText, Caption, Column, Row, SectionHeader } from '../ui';

const MARKER_WIDTH = 36;

export function QuoteSteps() {
  const styles = useThemedStyles(createStyles);
  return (
    <Column gap="md" style={styles.panel}>
      <SectionHeader title={strings.home.stepsTitle} />
      <Row gap="md" isWrapping>
        {strings.home.steps.map(({ title, hint }, index) => (
          <Row key={title} gap="gutter" style={styles.step}>
            <View style={styles.marker}>
              <AppText
                variant="heading"
                color="onPrimary"
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </AppText>
            </View>
            <Column isFlexible>
              <AppText variant="strong">{title}</AppText>
              <Caption>{hint}</Caption>
            </Column>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    panel: {
      padding: spacing.md + spacing.xs,
      borderRadius: radii.xl,
      backgroundColor: colors.tint,
    },
    step: { flexGrow: 1, flexBasis: 210 },
    marker: {
      width: MARKER_WIDTH,
      height: sizes.control,
      justifyContent: 'center',
      borderRadius: radii.xs,
      borderTopLeftRadius: MARKER_WIDTH / 2,
      borderTopRightRadius: MARKER_WIDTH / 2,
      backgroundColor: colors.primary,
    },
  });
