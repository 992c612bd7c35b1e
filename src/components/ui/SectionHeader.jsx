/** A section title with an optional text `action`, which takes AppButton's props. */
import { AppButton } from './AppButton';
import { Heading } from './AppText';
import { Column, Row } from './Layout';

export function SectionHeader({ title, action }) {
  return (
    <Row>
      <Column isFlexible>
        <Heading>{title}</Heading>
      </Column>
      {action && <AppButton variant="text" isCompact {...action} />}
    </Row>
  );
}
