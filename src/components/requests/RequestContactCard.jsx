/** The company's contact channels, with the request's number filled in. */
import { StyleSheet } from 'react-native';

import { useCompanySettings } from '../../hooks/useCompanySettings';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { strings } from '../../i18n';
import { createCallUrl, createEmailUrl, createWhatsAppUrl } from '../../utils/contactLinks';
import { AppButton, AppText, Card, Row } from '../ui';

export function RequestContactCard({ request }) {
  const openUrl = useOpenUrl();
  const { whatsappPhone, phone, email } = useCompanySettings().data ?? {};
  const message = strings.requests.contactMessage(request.number);
  const channels = [
    whatsappPhone && {
      icon: 'logo-whatsapp',
      label: strings.contactMethods.whatsapp,
      url: createWhatsAppUrl(whatsappPhone, message),
    },
    phone && { icon: 'call-outline', label: strings.requests.call, url: createCallUrl(phone) },
    email && {
      icon: 'mail-outline',
      label: strings.requests.email,
      url: createEmailUrl(email, message),
    },
  ].filter(Boolean);
  if (channels.length === 0) return null;
  return (
    <Card>
      <AppText variant="strong">{strings.requests.contactTitle}</AppText>
      <Row isWrapping>
        {channels.map(({ url, ...buttonProps }) => (
          <AppButton
            key={url}
            variant="secondary"
            isCompact
            onPress={() => openUrl(url)}
            style={styles.button}
            {...buttonProps}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
