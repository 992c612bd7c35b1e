/** Adds stone lines to the draft, through the line form or from a bill of quantities. */
import { createSkirtingLine } from '@marmar/domain';
import { useState } from 'react';

import { useAppTheme } from '../../../context/ThemeContext';
import { strings } from '../../../i18n';
import { createStoneLines } from '../../../utils/offer/draftLines';
import { ProductPickerSheet } from '../../catalog/ProductPickerSheet';
import { LineSheet } from '../../lines/LineSheet';
import { AppButton, AppText, Column, Row } from '../../ui';
import { BillSheet } from './BillSheet';

export function AddStoneButtons({ editor, isFirst }) {
  const { spacing } = useAppTheme();
  // `{ name, product? }`, or null.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const buttonProps = isFirst ? { variant: 'secondary' } : { variant: 'text', isCompact: true };

  async function addLines(formLines) {
    await editor.addStones(formLines.filter(Boolean).flatMap((line) => createStoneLines(line)));
    closeSheet();
  }

  return (
    <Column gap="gutter" style={{ padding: isFirst ? spacing.lg : spacing.xs }}>
      {isFirst && (
        <AppText color="muted" align="center">
          {strings.offerLines.emptyHint}
        </AppText>
      )}
      <Row isWrapping justify={isFirst ? 'center' : 'flex-start'}>
        <AppButton
          {...buttonProps}
          icon="add"
          label={strings.offerLines.addStone}
          onPress={() => setSheet({ name: 'stone' })}
        />
        <AppButton
          {...buttonProps}
          icon="clipboard-outline"
          label={strings.offerLines.pasteBill}
          onPress={() => setSheet({ name: 'bill' })}
        />
      </Row>
      {sheet?.name === 'stone' && (
        <ProductPickerSheet
          title={strings.lines.chooseStone}
          onSelect={(product) => setSheet({ name: 'line', product })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'line' && (
        <LineSheet
          product={sheet.product}
          initialLine={{ productId: sheet.product.id }}
          isNew
          hasSkirtingOption
          submitLabel={strings.offerLines.addToOffer}
          onSubmit={(...lines) => addLines([...lines, ...lines.map(createSkirtingLine)])}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'bill' && <BillSheet onSubmit={addLines} onClose={closeSheet} />}
    </Column>
  );
}
