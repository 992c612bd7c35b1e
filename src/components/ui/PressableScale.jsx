/** The base of every control: press feedback, a role, keyboard activation and the double-tap guard. */
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { FeedbackPressable } from './FeedbackPressable';

const KEY_HANDLED_ROLES = ['link', 'checkbox', 'radio', 'tab'];

export function PressableScale({
  role = 'button',
  isDisabled = false,
  onPress,
  ...pressableProps
}) {
  const handlePress = useGuardedPress(onPress, pressableProps['aria-label']);

  // react-native-web presses on Space only for the button role, and never on Enter for a link.
  function pressOnKey(event) {
    if (event.key !== (role === 'link' ? 'Enter' : ' ') || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  }

  return (
    <FeedbackPressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onKeyDown={KEY_HANDLED_ROLES.includes(role) ? pressOnKey : undefined}
      {...pressableProps}
    />
  );
}
