/** The steps that a request has been through. `hint` appears under the current step. */
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { AppIcon, AppText, Card, Column, Row } from '../ui';

const COMPLETED_ICON = { name: 'checkmark-circle', color: 'success' };
const CURRENT_ICON = { name: 'radio-button-on', color: 'primary' };
const FINAL_ICONS = { closed: COMPLETED_ICON, cancelled: { name: 'close-circle', color: 'error' } };

function TimelineStep({ step, caption, isCurrent }) {
  const styles = useThemedStyles(createStyles);
  const icon = isCurrent ? (FINAL_ICONS[step.status] ?? CURRENT_ICON) : COMPLETED_ICON;
  return (
    <Row role="listitem" gap="gutter" align="stretch">
      <Column align="center">
        <AppIcon {...icon} />
        {!isCurrent && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={!isCurrent && styles.completedStep}>
        <Row gap="none" justify="space-between" isWrapping>
          <AppText variant={isCurrent ? 'strong' : 'body'}>{strings.status[step.status]}</AppText>
          <AppText variant="caption" color="muted">
            {formatDateTime(step.at)}
          </AppText>
        </Row>
        {Boolean(caption) && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function StatusTimeline({ request: { statusHistory }, hint }) {
  return (
    <Card>
      <Column role="list" aria-label={strings.requests.timeline}>
        {statusHistory.map((step, index) => {
          const isCurrent = index === statusHistory.length - 1;
          const isRevision =
            step.status === 'contacted' && statusHistory[index - 1]?.status === 'offer_sent';
          const caption = isRevision ? strings.requests.revisionStep : isCurrent && hint;
          return <TimelineStep key={index} step={step} caption={caption} isCurrent={isCurrent} />;
        })}
      </Column>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    connector: { flex: 1, width: 2, borderRadius: radii.round, backgroundColor: colors.border },
    completedStep: { paddingBottom: spacing.gutter },
  });
