/** The editable lines of a list, in one card for each purpose. */
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { formatLineCount } from '../../i18n/format';
import { groupByKey } from '../../utils/groupByKey';
import { Caption, Card, Column, Heading, Row } from '../ui';
import { CartLine } from './CartLine';

// More than a screen holds. The other lines mount after the first frame.
const FIRST_FRAME_LINE_COUNT = 6;

export function CartLineGroups({ lines }) {
  const styles = useThemedStyles(createStyles);
  const groups = groupByKey(lines, (line) => strings.purposes[line.purpose] ?? '');
  const mountedLineCount = useDeferredValue(Infinity, FIRST_FRAME_LINE_COUNT);
  const mountedLines = [...groups.values()].flat().slice(0, mountedLineCount);
  const isMounted = (line) => mountedLines.includes(line);
  return [...groups].map(([purposeText, groupLines]) => (
    <Column key={purposeText} gap="xs">
      {/* A single line needs no heading, since its title begins with the purpose. */}
      {purposeText !== '' && groupLines.length > 1 && (
        <Row style={styles.heading}>
          <Heading variant="label" color="primary">
            {purposeText}
          </Heading>
          <Caption>{formatLineCount(groupLines.length)}</Caption>
        </Row>
      )}
      <Card isDivided role="list" aria-label={purposeText || strings.requests.lines}>
        {groupLines.filter(isMounted).map((line) => (
          <CartLine key={line.id} line={line} />
        ))}
      </Card>
    </Column>
  ));
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ heading: { paddingHorizontal: spacing.gutter } });
