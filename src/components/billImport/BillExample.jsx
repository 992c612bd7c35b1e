/** A small spreadsheet that shows what the import expects. */
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { AppText, Card, Row } from '../ui';

export function BillExample() {
  const styles = useThemedStyles(createStyles);
  return (
    <Card isDivided role="figure" aria-label={strings.billImport.exampleTitle} style={styles.table}>
      {strings.billImport.exampleRows.map((cells, rowIndex) => (
        <Row key={cells[0]} gap="none" style={rowIndex === 0 && styles.header}>
          {cells.map((cell) => (
            <AppText
              key={cell}
              variant={rowIndex === 0 ? 'label' : 'caption'}
              color={rowIndex === 0 ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.cell}
            >
              {isolateLtr(cell)}
            </AppText>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    table: { marginVertical: spacing.xs, borderRadius: radii.sm },
    header: { backgroundColor: colors.tint },
    cell: { flex: 1, paddingVertical: spacing.xs },
  });
