/** All text in the app: typography, start alignment and the digit preference. */
import { Children, memo } from 'react';
import { Text } from 'react-native';

import { usePreferences } from '../../context/PreferencesContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { convertToArabicDigits } from '../../i18n/numbers';
import { mapToStyles } from '../../theme/mapToStyles';
import { textAlignments, verbatimTextStyle } from '../../theme/textDirection';

const localizeChild = (child) =>
  typeof child === 'string' || typeof child === 'number'
    ? convertToArabicDigits(String(child))
    : child;

/** `color` names a theme color. `isVerbatim` marks text that a user typed, which is never altered. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  isVerbatim = false,
  style,
  children,
  ...textProps
}) {
  const styles = useThemedStyles(createStyles);
  const { hasArabicDigits } = usePreferences();
  return (
    <Text
      dir="rtl"
      maxFontSizeMultiplier={2}
      style={[
        styles.variants[variant],
        styles.colors[color],
        styles.alignments[align],
        isVerbatim && verbatimTextStyle,
        style,
      ]}
      {...textProps}
    >
      {hasArabicDigits && !isVerbatim ? Children.map(children, localizeChild) : children}
    </Text>
  );
});

/** Small, muted text. Renders nothing when `children` is empty. */
export function Caption(textProps) {
  return textProps.children ? <AppText variant="caption" color="muted" {...textProps} /> : null;
}

/** A second-level heading. */
export function Heading(textProps) {
  return <AppText role="heading" aria-level={2} variant="heading" {...textProps} />;
}

const createStyles = (theme) => ({
  variants: mapToStyles(theme.typography, (typography) => ({
    ...typography,
    writingDirection: 'rtl',
  })),
  colors: mapToStyles(theme.colors, (color) => ({ color })),
  alignments: mapToStyles(textAlignments, (textAlign) => ({ textAlign })),
});
