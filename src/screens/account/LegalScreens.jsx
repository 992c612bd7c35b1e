/** The privacy policy and the terms of use. */
import { useRouter } from 'expo-router';

import { AppButton, AppText, Card, Screen, SectionHeader } from '../../components/ui';
import { strings } from '../../i18n';

function LegalDocument({ content: { title, summary, sections }, children }) {
  const router = useRouter();
  return (
    <Screen title={title} backHref="/profile">
      <AppText variant="strong" color="primary">
        {summary}
      </AppText>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="muted" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
      <AppButton
        variant="secondary"
        label={strings.contact.title}
        onPress={() => router.navigate('/contact')}
      />
      {children}
    </Screen>
  );
}

export function PrivacyPolicyScreen() {
  const router = useRouter();
  return (
    <LegalDocument content={strings.legal.privacy}>
      <AppButton
        variant="text"
        label={strings.account.deleteTitle}
        onPress={() => router.navigate('/account/delete')}
      />
    </LegalDocument>
  );
}

export function TermsOfUseScreen() {
  return <LegalDocument content={strings.legal.terms} />;
}
