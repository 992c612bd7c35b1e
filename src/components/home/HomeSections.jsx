/** What follows Home's categories. It is below the fold, so it loads deferred. */
import { useRouter } from 'expo-router';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { Card, Column, MenuRow } from '../ui';
import { ColorFamilyLinks } from './ColorFamilyLinks';
import { QuoteSteps } from './QuoteSteps';

export function HomeSections() {
  const router = useRouter();
  const { spacing } = useAppTheme();
  return (
    <Column gap="lg" style={{ marginTop: spacing.gutter }}>
      <ColorFamilyLinks />
      <Column gap="gutter">
        <QuoteSteps />
        <Card isPadded={false}>
          <MenuRow
            icon="chatbubbles-outline"
            label={strings.home.contactTitle}
            hint={strings.contact.hint}
            onPress={() => router.navigate('/contact')}
          />
        </Card>
      </Column>
    </Column>
  );
}
