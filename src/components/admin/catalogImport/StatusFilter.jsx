/** The preview's row count per status. Pressing a count lists those rows. */
import { StyleSheet } from 'react-native';

import { useIsSingleColumn } from '../../../hooks/layout/useIsSingleColumn';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { formatNumber } from '../../../i18n/numbers';
import { AppText, Card, Row } from '../../ui';

export const STATUS_TONES = {
  new: 'success',
  changed: 'info',
  invalid: 'error',
  unchanged: 'muted',
};

export function StatusFilter({ rowsByStatus, selectedStatus, onSelect }) {
  const styles = useThemedStyles(createStyles);
  const isSingleColumn = useIsSingleColumn();
  return (
    <Row role="radiogroup" aria-label={strings.common.rowStatus} align="stretch" isWrapping>
      {Object.entries(STATUS_TONES).map(([status, tone]) => {
        const rowCount = rowsByStatus[status].length;
        const label = strings.catalogImport.statuses[status];
        return (
          <Card
            key={status}
            role="radio"
            aria-label={strings.common.withCount(label, rowCount)}
            aria-checked={status === selectedStatus}
            isSelected={status === selectedStatus}
            isPadded={false}
            onPress={() => onSelect(status)}
            style={[styles.option, isSingleColumn && styles.halfWidth]}
          >
            <AppText variant="heading" align="center" color={rowCount > 0 ? tone : 'muted'}>
              {formatNumber(rowCount)}
            </AppText>
            <AppText variant="caption" align="center">
              {label}
            </AppText>
          </Card>
        );
      })}
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    option: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
    halfWidth: { minWidth: '40%' },
  });
