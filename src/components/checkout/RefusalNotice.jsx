/** Why a send was refused. A limit also offers the other ways to send: an account, and WhatsApp. */
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useCartList } from '../../context/QuoteCartContext';
import { useOpenUrl } from '../../hooks/navigation/useOpenUrl';
import { useCompanyContact } from '../../hooks/useCompanySettings';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatLineDetails, formatLineTitle } from '../../i18n/lineText';
import { createWhatsAppUrl } from '../../utils/contactLinks';
import { AppButton, ErrorNotice, Row } from '../ui';

const LIMIT_CODES = ['rate-limited', 'guest-request-limit'];

const createMessage = (lines) =>
  [
    strings.sendLimit.message,
    ...lines.map((line) => joinDetails([formatLineTitle(line), formatLineDetails(line)])),
  ].join('\n');

function LimitActions() {
  const router = useRouter();
  const openUrl = useOpenUrl();
  const { user } = useAccount();
  const lines = useCartList((list) => list.lines);
  const whatsappPhone = useCompanyContact().data?.whatsappPhone;
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };
  return (
    <Row isWrapping>
      {!user && (
        <AppButton
          {...buttonProps}
          icon="person-outline"
          label={strings.sendLimit.signIn}
          onPress={() => router.navigate('/account/sign-in?returnTo=/checkout')}
        />
      )}
      {whatsappPhone && (
        <AppButton
          {...buttonProps}
          icon="logo-whatsapp"
          label={strings.sendLimit.whatsapp}
          onPress={() => openUrl(createWhatsAppUrl(whatsappPhone, createMessage(lines)))}
        />
      )}
    </Row>
  );
}

export function RefusalNotice({ errorCode }) {
  return (
    <>
      <ErrorNotice error={errorCode} />
      {LIMIT_CODES.includes(errorCode) && <LimitActions />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
