/** A section title with an optional text `action`, which takes AppButton's props. */
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function SectionHeader({ title, action }) {
  return (
    <Row>
      <Column isFlexible>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
      </Column>
      {action && <AppButton variant="text" isCompact {...action} />}
    </Row>
  );
}
