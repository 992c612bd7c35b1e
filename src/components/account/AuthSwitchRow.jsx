/** A question and the text button that answers it, such as "No account? Register". */
import { AppButton, AppText, Row } from '../ui';

export function AuthSwitchRow({ prompt, ...buttonProps }) {
  return (
    <Row gap="none" justify="center" isWrapping>
      <AppText color="muted">{prompt}</AppText>
      <AppButton variant="text" {...buttonProps} />
    </Row>
  );
}
