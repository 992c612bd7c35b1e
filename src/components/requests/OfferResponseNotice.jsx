/**
 * One of the customer's responses, with its comment. `offerText` names the offer that it answers.
 * Only a response that is in effect has a color.
 */
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { isResponseInEffect } from '../../utils/offer/describeOffer';
import { AppIcon, AppText, Caption, Column, Row } from '../ui';

export const DECISION_ICONS = {
  accepted: { name: 'checkmark-circle', color: 'success' },
  change_requested: { name: 'create-outline', color: 'warning' },
  declined: { name: 'close-circle', color: 'error' },
};

export function OfferResponseNotice({ request, response, offerText }) {
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const nowMs = useNow();
  if (!response) return null;
  const { decision, comment, at } = response;
  const isInEffect = isResponseInEffect(request, response);
  const icon = { ...DECISION_ICONS[decision], ...(!isInEffect && { color: 'muted' }) };
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: tones[icon.color] }]}>
      <AppIcon {...icon} />
      <Column isFlexible>
        <Row gap="none" justify="space-between" isWrapping>
          <AppText variant="strong" color={icon.color}>
            {strings.offer.decisions[decision]}
          </AppText>
          <Caption>{formatDateTime(at, nowMs)}</Caption>
        </Row>
        {decision === 'accepted' && !isInEffect && (
          <AppText variant="label">{strings.offer.acceptanceVoid}</AppText>
        )}
        <Caption>{offerText}</Caption>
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
