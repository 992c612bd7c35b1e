/** The company's WhatsApp, phone, email and address, from `settings/company`. */
import * as Clipboard from 'expo-clipboard';

import { IllustratedHeader } from '../../components/account/IllustratedHeader';
import { BrowsePrompt } from '../../components/catalog/BrowsePrompt';
import { AsyncContent, Card, MenuRow, RoundButton, Screen } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useOpenUrl } from '../../hooks/navigation/useOpenUrl';
import { useCompanyContact } from '../../hooks/useCompanySettings';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { createCallUrl, createEmailUrl, createWhatsAppUrl } from '../../utils/contactLinks';

const CHANNELS = [
  {
    method: 'whatsapp',
    field: 'whatsappPhone',
    icon: 'logo-whatsapp',
    createUrl: createWhatsAppUrl,
  },
  { method: 'call', field: 'phone', icon: 'call-outline', createUrl: createCallUrl },
  { method: 'email', field: 'email', icon: 'mail-outline', createUrl: createEmailUrl },
];

function CompanyContacts({ company }) {
  const openUrl = useOpenUrl();
  const { showToast } = useToast();
  const channels = CHANNELS.filter(({ field }) => company?.[field]);

  async function copyAddress() {
    if (await Clipboard.setStringAsync(company.address)) showToast(strings.contact.addressCopied);
  }

  if (channels.length === 0 && !company?.address) {
    return (
      <BrowsePrompt
        icon="chatbubbles-outline"
        title={strings.contact.emptyTitle}
        hint={strings.contact.emptyHint}
      />
    );
  }
  return (
    <>
      <IllustratedHeader headline={company.name} hint={strings.contact.hint} />
      <Card isDivided>
        {channels.map(({ method, field, icon, createUrl }) => (
          <MenuRow
            key={method}
            icon={icon}
            label={strings.contactMethods[method]}
            hint={isolateLtr(company[field])}
            onPress={() => openUrl(createUrl(company[field]))}
          />
        ))}
        {Boolean(company.address) && (
          <MenuRow icon="location-outline" label={strings.contact.address} hint={company.address}>
            <RoundButton
              icon="copy-outline"
              color="primary"
              label={strings.contact.copyAddress}
              onPress={copyAddress}
            />
          </MenuRow>
        )}
      </Card>
    </>
  );
}

export function ContactScreen() {
  const resource = useCompanyContact();
  return (
    <Screen title={strings.contact.title} backHref="/profile">
      <AsyncContent resource={resource}>
        {(company) => <CompanyContacts company={company} />}
      </AsyncContent>
    </Screen>
  );
}
