/** The base of every control: press feedback, a role and keyboard activation. */
import { FeedbackPressable } from './FeedbackPressable';

const KEY_HANDLED_ROLES = ['link', 'checkbox', 'radio', 'tab'];

export function PressableScale({ role = 'button', isDisabled = false, ...pressableProps }) {
  // react-native-web presses on Space only for the button role, and never on Enter for a link.
  function pressOnKey(event) {
    if (event.key !== (role === 'link' ? 'Enter' : ' ') || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) pressableProps.onPress?.(event);
  }

  return (
    <FeedbackPressable
      role={role}
      disabled={isDisabled}
      onKeyDown={KEY_HANDLED_ROLES.includes(role) ? pressOnKey : undefined}
      {...pressableProps}
    />
  );
}
