/** Shows two versions of each part of a form in which they differ, side by side. */
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { StoneImage } from '../../catalog/StoneImage';
import { AppText, Caption, Card, Column, Row } from '../../ui';

// The card may sit in an action bar, which must leave room for the form.
const MAX_LIST_HEIGHT_RATIO = 0.25;

/** Returns the rows by key. Paths that read the same, such as a stone's id and name, share one. */
function describeDifferences(differences, describeValue) {
  const rows = differences.map(({ path, ownVersion, otherVersion }) => {
    const values = [ownVersion, otherVersion].map((version) => describeValue(version, path));
    return [JSON.stringify([path.slice(0, 2), values]), values];
  });
  return [...new Map(rows)];
}

function DifferenceRow({ values, versionLabels }) {
  const styles = useThemedStyles(createStyles);
  const label = values[0].label ?? values[1].label;
  return (
    <Column gap="xs">
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      <Row align="stretch">
        {values.map(({ text, imageKey }, index) => (
          <Column key={versionLabels[index]} isFlexible style={styles.value}>
            <Caption>{versionLabels[index]}</Caption>
            {imageKey ? (
              <StoneImage imageKey={imageKey} size={64} />
            ) : (
              <AppText variant="label" isVerbatim selectable style={styles.text}>
                {text}
              </AppText>
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/**
 * `differences` are `{ path, ownVersion, otherVersion }`, and `describeValue(version, path)` returns
 * `{ label, text, imageKey }`.
 */
export function DifferenceCard({
  title,
  titleEnd,
  differences,
  describeValue,
  versionLabels,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_RATIO;
  useAnnouncement(title);
  return (
    <Card role="alert" style={styles.card}>
      <Row>
        <AppText variant="strong" color="warning" style={styles.title}>
          {title}
        </AppText>
        {titleEnd}
      </Row>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        tabIndex={0}
        style={{ maxHeight }}
        contentContainerStyle={styles.list}
      >
        {describeDifferences(differences, describeValue).map(([key, values]) => (
          <DifferenceRow key={key} values={values} versionLabels={versionLabels} />
        ))}
      </ScrollView>
      {children}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing, tones }) =>
  StyleSheet.create({
    card: { backgroundColor: tones.warning, borderColor: colors.warning, padding: spacing.gutter },
    title: { flex: 1 },
    list: { gap: spacing.sm },
    value: {
      alignItems: 'flex-start',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.card,
    },
    text: { maxWidth: '100%' },
  });
