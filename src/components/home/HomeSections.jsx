/** What follows Home's categories. It is below the fold, so it mounts after the first frame. */
import { useRouter } from 'expo-router';
import { useDeferredValue } from 'react';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { Card, Column, MenuRow } from '../ui';
import { ColorFamilyLinks } from './ColorFamilyLinks';
import { QuoteSteps } from './QuoteSteps';

export function HomeSections() {
  const router = useRouter();
  const { spacing } = useAppTheme();
  const isFirstFrame = useDeferredValue(false, true);
  if (isFirstFrame) return null;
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
