/** The company's contact channels, with the request's number filled in. */
import { useCompanyContact } from '../../hooks/useCompanySettings';
import { strings } from '../../i18n';
import { AppText, Card } from '../ui';
import { ContactButtons } from './ContactButtons';

export function RequestContactCard({ request }) {
  const { whatsappPhone, phone, email } = useCompanyContact().data ?? {};
  if (!whatsappPhone && !phone && !email) return null;
  return (
    <Card>
      <AppText variant="strong">{strings.requests.contactTitle}</AppText>
      <ContactButtons
        {...{ whatsappPhone, phone, email }}
        subject={strings.requests.contactMessage(request.number)}
      />
    </Card>
  );
}
