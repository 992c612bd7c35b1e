/** The steps that a request has been through. `hint` appears under the current step. */
import { getStepName } from '@marmar/domain';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatDateTime, formatStatus } from '../../i18n/format';
import { AppIcon, AppText, Caption, Card, Column, Row } from '../ui';

const COMPLETED_ICON = { name: 'checkmark-circle', color: 'success' };
const CURRENT_ICON = { name: 'radio-button-on', color: 'primary' };
const FINAL_ICONS = {
  closed: COMPLETED_ICON,
  cancelled: { name: 'close-circle', color: 'error' },
  replaced: { name: 'swap-horizontal-outline', color: 'muted' },
};

function TimelineStep({ step, stepName, hint, isCurrent, getStaffName }) {
  const nowMs = useNow();
  const styles = useThemedStyles(createStyles);
  const icon = isCurrent ? (FINAL_ICONS[stepName] ?? CURRENT_ICON) : COMPLETED_ICON;
  return (
    <Row role="listitem" gap="gutter" align="stretch">
      <Column align="center">
        <AppIcon {...icon} />
        {!isCurrent && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={!isCurrent && styles.completedStep}>
        <Row justify="space-between" isWrapping style={styles.heading}>
          <AppText variant={isCurrent ? 'strong' : 'body'}>
            {formatStatus(stepName, Boolean(getStaffName))}
          </AppText>
          <Caption>{formatDateTime(step.at, nowMs)}</Caption>
        </Row>
        {isCurrent && <Caption>{hint}</Caption>}
        {getStaffName && step.byStaffId && (
          <Caption isVerbatim>
            {strings.staffRequest.changedBy(getStaffName(step.byStaffId))}
          </Caption>
        )}
      </Column>
    </Row>
  );
}

/** The staff view passes `getStaffName`, and shows who took each step. */
export function StatusTimeline({ request, hint, getStaffName }) {
  const { statusHistory } = request;
  return (
    <Card>
      <Column role="list" aria-label={strings.requests.timeline}>
        {statusHistory.map((step, index) => {
          const isCurrent = index === statusHistory.length - 1;
          const stepName = getStepName(request, index);
          return (
            <TimelineStep key={index} {...{ step, stepName, hint, isCurrent, getStaffName }} />
          );
        })}
      </Column>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    connector: { flex: 1, width: 2, borderRadius: radii.round, backgroundColor: colors.border },
    heading: { rowGap: 0 },
    completedStep: { paddingBottom: spacing.gutter },
  });
