/** Controls whose tap is replayed on the app's control that has the same accessible name. */
import { Column, Icon, Row, Text } from './primitives';
import { colors, radii, sizes, spacing } from './theme';

/** A tap replaces the waiting tap of its `tapGroup`. */
export function Control({ label, tapGroup = 'navigation', shareText, ...props }) {
  const attributes = {
    'aria-label': label,
    'data-tap-group': tapGroup,
    'data-share-text': shareText,
  };
  return <Column tag="button" attributes={attributes} alignItems="stretch" {...props} />;
}

export function RoundButton({ icon, ...props }) {
  return (
    <Control
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
      border={`1px solid ${colors.border}`}
      borderRadius={radii.round}
      background={colors.card}
      {...props}
    >
      <Icon name={icon} />
    </Control>
  );
}

export function TextButton({ icon, color = 'primary', isCompact = true, ...props }) {
  return (
    <Control
      minHeight={isCompact ? sizes.touchTarget : sizes.control}
      justifyContent="center"
      paddingInline={spacing.sm}
      {...props}
    >
      <Row justifyContent="center">
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text variant={isCompact ? 'label' : 'strong'} color={color}>
          {props.label}
        </Text>
      </Row>
    </Control>
  );
}
