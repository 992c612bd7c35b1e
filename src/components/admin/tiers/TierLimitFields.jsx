/** The three price limits, and the number of products that each tier's range holds. */
import { PRICE_TIERS } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { strings } from '../../../i18n';
import { formatProductCount } from '../../../i18n/format';
import { PriceTier } from '../../catalog/PriceTier';
import { FormTextField } from '../../form';
import { Caption, Card, Column, Heading, Row } from '../../ui';

export function TierLimitFields({ control, tierCounts }) {
  return (
    <Card>
      <Column>
        <Heading>{strings.tierProposal.limits}</Heading>
        <Caption>{strings.tierProposal.hint}</Caption>
      </Column>
      <Row isWrapping align="flex-start">
        {PRICE_TIERS.slice(0, -1).map((priceTier, index) => (
          <Column key={priceTier} style={styles.field}>
            <FormTextField
              control={control}
              name={`limits.${index}`}
              kind="decimal"
              label={strings.tierProposal.limitLabel(strings.priceTiers[priceTier])}
            />
          </Column>
        ))}
      </Row>
      <Row isWrapping>
        {tierCounts.map(({ priceTier, productCount }) => (
          <Row key={priceTier} style={styles.count}>
            <PriceTier priceTier={priceTier} />
            <Caption>{formatProductCount(productCount)}</Caption>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 76 },
  count: { flexGrow: 1, flexBasis: 144 },
});
