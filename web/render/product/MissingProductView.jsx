/** The page of an archived `product`, or of an unknown id when it is null. */
import { strings } from '../../../src/i18n';
import { describeMissingProduct } from '../../../src/i18n/productDetailText';
import { TextButton } from '../controls';
import { Column, Icon, Text } from '../primitives';
import { Screen } from '../surfaces';
import { colors, radii, spacing, tones } from '../theme';
import { BackButton } from './actions';

export function MissingProductView({ product }) {
  const { icon, title, hint } = describeMissingProduct(product);
  return (
    <Screen width="form" header={<BackButton />}>
      <Column
        tag="main"
        flex={1}
        alignItems="center"
        justifyContent={product ? 'flex-start' : 'center'}
        gap={spacing.sm}
        margin={`${spacing.xs}px 0 ${spacing.md + spacing.gutter}px`}
        padding={spacing.xl}
        textAlign="center"
      >
        <Column
          marginBottom={spacing.sm}
          padding={28}
          borderRadius={radii.round}
          background={tones.primary}
        >
          <Icon name={icon} size={40} color="primary" />
        </Column>
        <Text tag="h1" variant="heading">
          {title}
        </Text>
        <Text color="muted">{hint}</Text>
        <TextButton
          label={strings.common.browseCatalog}
          color="onPrimary"
          isCompact={false}
          minWidth={200}
          marginTop={spacing.md}
          borderRadius={radii.md}
          background={colors.primary}
        />
      </Column>
    </Screen>
  );
}
