/** WhatsApp, call and email buttons for the channels that are given, with the texts filled in. */
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/navigation/useOpenUrl';
import { strings } from '../../i18n';
import { createCallUrl, createEmailUrl, createWhatsAppUrl } from '../../utils/contactLinks';
import { AppButton, Row } from '../ui';

export function ContactButtons({ whatsappPhone, phone, email, subject, body }) {
  const openUrl = useOpenUrl();
  const channels = [
    whatsappPhone && {
      icon: 'logo-whatsapp',
      label: strings.contactMethods.whatsapp,
      url: createWhatsAppUrl(whatsappPhone, body ?? subject),
    },
    phone && { icon: 'call-outline', label: strings.requests.call, url: createCallUrl(phone) },
    email && {
      icon: 'mail-outline',
      label: strings.requests.email,
      url: createEmailUrl(email, subject, body),
    },
  ].filter(Boolean);
  return (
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
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
