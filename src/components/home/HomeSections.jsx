/** What follows Home's categories. It is below the fold, so it loads deferred. */
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { Card, Column, MenuRow, Row } from '../ui';
import { ColorFamilyLinks } from './ColorFamilyLinks';
import { QuoteSteps } from './QuoteSteps';

export function HomeSections() {
  const router = useRouter();
  const styles = useThemedStyles(createStyles);
  return (
    <Column gap="lg" style={styles.sections}>
      <ColorFamilyLinks />
      <Column gap="gutter">
        <QuoteSteps />
        <Row gap="gutter" align="stretch" isWrapping>
          <Card isPadded={false} style={styles.shortcut}>
            <MenuRow
              icon="document-text-outline"
              label={strings.home.importTitle}
              hint={strings.home.importHint}
              onPress={() => router.navigate('/import')}
            />
          </Card>
          <Card isPadded={false} style={styles.shortcut}>
            <MenuRow
              icon="chatbubbles-outline"
              label={strings.home.contactTitle}
              hint={strings.contact.hint}
              onPress={() => router.navigate('/contact')}
            />
          </Card>
        </Row>
      </Column>
    </Column>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    sections: { marginTop: spacing.gutter },
    shortcut: { flexGrow: 1, flexBasis: 280 },
  });
