/** What a request says about installation, its date and its site. */
import { listDeliveryRows } from '../../../i18n/deliveryText';
import { AppIcon, AppText, Caption, Column, Row } from '../../ui';

export function DeliveryDetails({ request }) {
  return listDeliveryRows(request).map(({ icon, label, value, isVerbatim }) => (
    <Row key={label} align="flex-start">
      <AppIcon name={icon} size={18} color="primary" />
      <Caption>{label}</Caption>
      <Column isFlexible>
        <AppText variant="label" isVerbatim={isVerbatim} selectable>
          {value}
        </AppText>
      </Column>
    </Row>
  ));
}
