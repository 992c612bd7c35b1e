/** Who sent a request, their notes, and the buttons that contact them. */
import { getRequestContact } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useIsWideRequestPane } from '../../../hooks/useIsWideLayout';
import { useNow } from '../../../hooks/useNow';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { isolateLtr } from '../../../i18n/numbers';
import { createCustomerMessage } from '../../../utils/offer/createCustomerMessage';
import { ContactButtons } from '../../requests/ContactButtons';
import { AppText, Card, Column, Row, Tag } from '../../ui';

export function CustomerCard({ request }) {
  const styles = useThemedStyles(createStyles);
  const isWidePane = useIsWideRequestPane();
  const nowMs = useNow();
  const { number, guest, projectName, projectCity, contactMethod, notes } = request;
  const contact = getRequestContact(request);
  const {
    name = strings.staffRequest.deletedCustomer,
    company,
    city,
    phone,
    email,
  } = contact ?? {};
  const detailLines = [
    [
      company,
      projectCity ?? city,
      contact && strings.staffRequest.prefers(strings.contactMethods[contactMethod]),
    ],
    [phone, email].filter(Boolean).map(isolateLtr),
  ].map(joinDetails);

  return (
    <Card>
      <Column gap="gutter" style={isWidePane && styles.wideSummary}>
        <Column isFlexible={isWidePane}>
          <Row>
            <AppText variant="strong" isVerbatim style={styles.name}>
              {joinDetails([name, projectName])}
            </AppText>
            {guest && <Tag tone="muted" label={strings.staffRequest.guest} />}
          </Row>
          {detailLines.filter(Boolean).map((text) => (
            <AppText key={text} variant="caption" color="muted" isVerbatim>
              {text}
            </AppText>
          ))}
        </Column>
        {contact && (
          <ContactButtons
            whatsappPhone={phone}
            phone={phone}
            email={email}
            subject={strings.staffRequest.requestMessage(number)}
            body={createCustomerMessage(request, nowMs)}
          />
        )}
      </Column>
      {Boolean(notes) && (
        <Column style={styles.notes}>
          <AppText variant="micro" color="primary">
            {strings.staffRequest.customerNotes}
          </AppText>
          <AppText variant="caption" isVerbatim selectable>
            {notes}
          </AppText>
        </Column>
      )}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    wideSummary: { flexDirection: 'row', alignItems: 'center' },
    name: { flexShrink: 1 },
    notes: {
      marginTop: spacing.xs,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
  });
