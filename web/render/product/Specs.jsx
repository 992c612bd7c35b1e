import { strings } from '../../../src/i18n';
import { listTableSpecs } from '../../../src/i18n/productDetailText';
import { formatAvailability } from '../../../src/i18n/productText';
import { TextButton } from '../controls';
import { Column, Icon, Row, Text } from '../primitives';
import { DividedCard, Tag } from '../surfaces';
import { radii, spacing, tones } from '../theme';
import { Guidance, SpecRow } from './Guidance';

/** `children` precede the spec table, and `scenes` follows it. */
export function Specs({ product, scenes, children }) {
  return (
    <Column gap={spacing.gutter} attributes={{ 'data-awaits-fonts': '' }}>
      <Row>
        <Text tag="h1" variant="title" flex={1}>
          {product.nameAr}
        </Text>
        <Tag label={formatAvailability(product)} tone={product.inStock ? 'success' : 'warning'} />
      </Row>
      {Boolean(product.description) && <Text color="muted">{product.description}</Text>}
      {children}
      <DividedCard>
        {listTableSpecs(product).map(({ label, value }) => (
          <SpecRow key={label} label={label} value={value} />
        ))}
      </DividedCard>
      {scenes}
      <Guidance product={product} />
      <Row paddingInline={spacing.gutter} borderRadius={radii.md} background={tones.primary}>
        <Icon name="layers-outline" size={20} color="primary" />
        <Text variant="caption" flex={1} paddingBlock={spacing.sm}>
          {strings.samples.prompt}
        </Text>
        <TextButton label={strings.samples.add} tapGroup="sample" />
      </Row>
    </Column>
  );
}
