/** A file's icon, name and size. `children` follow them. */
import { MEGABYTE, stripInvisibleControls } from '@marmar/domain';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatMeasure, joinDetails } from '../../i18n/format';
import { isolateText } from '../../i18n/numbers';
import { AppIcon, AppText, Caption, Column, Row } from '../ui';

const ICONS_BY_NAME_PATTERN = [
  [/\.(jpe?g|png|webp|hei[cf])$/i, 'image-outline'],
  [/\.(xlsx?|ods)$/i, 'grid-outline'],
  [/\.dwg$/i, 'layers-outline'],
];

const getFileIcon = (fileName) =>
  ICONS_BY_NAME_PATTERN.find(([pattern]) => pattern.test(fileName))?.[1] ?? 'document-text-outline';

function formatByteCount(byteCount) {
  return byteCount < MEGABYTE
    ? formatMeasure(Math.ceil(byteCount / 1024), 'KB')
    : formatMeasure(Math.ceil((byteCount / MEGABYTE) * 10) / 10, 'MB');
}

export function FileSummary({ file: { fileName, byteCount }, detail, tone = 'primary', children }) {
  const { tones } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Row gap="gutter" align="flex-start" isFlexible>
      <View style={[styles.icon, { backgroundColor: tones[tone] }]}>
        <AppIcon name={getFileIcon(fileName)} color={tone} />
      </View>
      <Column gap="xs" isFlexible>
        <Column>
          <AppText variant="label" isVerbatim>
            {isolateText(stripInvisibleControls(fileName))}
          </AppText>
          <Caption>{joinDetails([byteCount > 0 && formatByteCount(byteCount), detail])}</Caption>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const createStyles = ({ radii, sizes }) =>
  StyleSheet.create({
    icon: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
    },
  });
