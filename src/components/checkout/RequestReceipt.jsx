/** The confirmation that a request arrived, with its number. */
import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '../../context/CatalogContext';
import { useToast } from '../../context/ToastContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { findColorImageKey } from '../../utils/findColorImageKey';
import { StoneImage } from '../catalog/StoneImage';
import { AppIcon, AppText, Caption, Card, Column, RoundButton, Row } from '../ui';

const BADGE_SIZE = 72;

export function RequestReceipt({ number }) {
  const styles = useThemedStyles(createStyles);
  const { showToast } = useToast();
  const imageKey = useCatalog(({ products }) => findColorImageKey(products, 'green'));

  async function copyNumber() {
    if (await Clipboard.setStringAsync(number)) showToast(strings.checkout.numberCopied);
  }

  return (
    <Card isPadded={false}>
      <StoneImage
        imageKey={imageKey}
        rendition="zoom"
        hasFallbackIcon={false}
        style={styles.banner}
      />
      <View style={styles.badge}>
        <AppIcon name="checkmark" size={36} color="onPrimary" />
      </View>
      <Column style={styles.message}>
        <AppText role="heading" variant="title" align="center">
          {strings.checkout.successTitle}
        </AppText>
        <Caption align="center">{strings.checkout.successHint}</Caption>
      </Column>
      <Row isWrapping justify="space-between" style={styles.number}>
        <Column>
          <Caption>{strings.checkout.requestNumber}</Caption>
          <AppText variant="display" color="primary" selectable>
            {number}
          </AppText>
        </Column>
        <RoundButton
          icon="copy-outline"
          color="primary"
          label={strings.checkout.copyNumber}
          onPress={copyNumber}
        />
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing, tones }) =>
  StyleSheet.create({
    banner: { height: 96, backgroundColor: tones.success },
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      marginTop: -BADGE_SIZE / 2,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: spacing.xs,
      borderColor: colors.card,
      backgroundColor: colors.success,
    },
    message: { paddingHorizontal: spacing.md },
    number: {
      margin: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.tint,
    },
  });
