/** Who sent a request, their notes, and the buttons that contact them. */
import { getRequestContact } from '@marmar/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWideRequestPane } from '../../../hooks/layout/useIsWideLayout';
import { useServerNow } from '../../../hooks/useNow';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { isolateLtr } from '../../../i18n/numbers';
import { createCustomerMessage } from '../../../utils/offer/createCustomerMessage';
import { ContactButtons } from '../../requests/ContactButtons';
import { AppText, Caption, Card, Column, Row, Tag } from '../../ui';
import { CustomerHistory } from './CustomerHistory';
import { DeliveryDetails } from './DeliveryDetails';

export function CustomerCard({ request }) {
  const styles = useThemedStyles(createStyles);
  const isWidePane = useIsWideRequestPane();
  const nowMs = useServerNow();
  const { number, guest, projectName, projectCity, contactMethod, notes } = request;
  const contact = getRequestContact(request);
  // The message prices every choice of the offer.
  const message = useMemo(
    () => getRequestContact(request) && createCustomerMessage(request, nowMs),
    [request, nowMs],
  );
  const {
    name = strings.staffRequest.deletedCustomer,
    company,
    city,
    phone,
    email,
  } = contact ?? {};
  const details = joinDetails([
    company,
    projectCity ?? city,
    contact && strings.staffRequest.prefers(strings.contactMethods[contactMethod]),
  ]);

  return (
    <Card>
      <Column gap="gutter" style={isWidePane && styles.wideSummary}>
        <Column isFlexible={isWidePane}>
          <Row>
            <AppText variant="strong" isVerbatim style={styles.name}>
              {name}
            </AppText>
            {guest && <Tag tone="muted" label={strings.staffRequest.guest} />}
          </Row>
          {Boolean(projectName) && <AppText isVerbatim>{projectName}</AppText>}
          <Caption isVerbatim>
            {contact ? details : strings.staffRequest.deletedCustomerHint}
          </Caption>
          <Row gap="md" isWrapping style={{ rowGap: 0 }}>
            {[phone, email].filter(Boolean).map((address) => (
              <Caption key={address} isVerbatim style={styles.address}>
                {isolateLtr(address)}
              </Caption>
            ))}
          </Row>
        </Column>
        {contact && (
          <ContactButtons
            whatsappPhone={phone}
            phone={phone}
            email={email}
            subject={strings.staffRequest.requestMessage(number)}
            body={message}
          />
        )}
      </Column>
      <DeliveryDetails request={request} />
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
      <CustomerHistory request={request} />
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    wideSummary: { flexDirection: 'row', alignItems: 'center' },
    name: { flexShrink: 1 },
    address: { maxWidth: '100%' },
    notes: {
      marginTop: spacing.xs,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      borderRadius: radii.sm,
      backgroundColor: colors.tint,
    },
  });
