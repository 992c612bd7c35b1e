/** The customer's latest response to an offer, with its comment, or nothing. */
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDateTime, joinDetails } from '../../i18n/format';
import { getCurrentDecision } from '../../utils/offer/describeOffer';
import { AppIcon, AppText, Caption, Column, Row } from '../ui';

export const DECISION_ICONS = {
  accepted: { name: 'checkmark-circle', color: 'success' },
  change_requested: { name: 'create-outline', color: 'warning' },
  declined: { name: 'close-circle', color: 'error' },
};

export function OfferResponseNotice({ request }) {
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  if (!request.offerResponse) return null;
  const { decision, comment, at } = request.offerResponse;
  const icon = DECISION_ICONS[decision];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: tones[icon.color] }]}>
      <AppIcon {...icon} />
      <Column isFlexible>
        <Row gap="none" justify="space-between" isWrapping>
          <AppText variant="strong" color={icon.color}>
            {strings.offer.decisions[decision]}
          </AppText>
          <Caption>
            {joinDetails([
              !getCurrentDecision(request) && strings.offer.earlierOfferResponse,
              formatDateTime(at),
            ])}
          </Caption>
        </Row>
        {Boolean(comment) && (
          <AppText variant="caption" isVerbatim>
            {comment}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    notice: { padding: spacing.gutter, borderRadius: radii.md },
  });
