/** Everything that staff change in a stone line, apart from its typed quantity and price. */
import { useState } from 'react';

import { useProduct } from '../../../context/CatalogContext';
import { useSimilarProducts } from '../../../hooks/catalog/useSimilarProducts';
import { useStoneLineActions } from '../../../hooks/offers/useStoneLineActions';
import { strings } from '../../../i18n';
import { formatMeasure } from '../../../i18n/format';
import { formatLineAspects, formatLineSize, formatLineTitle } from '../../../i18n/lineText';
import { parseLineQuantity } from '../../../utils/offer/previewDraft';
import { ProductPickerSheet } from '../../catalog/ProductPickerSheet';
import { StoneImage } from '../../catalog/StoneImage';
import { ChoiceField } from '../../form';
import { LineSheet } from '../../lines/LineSheet';
import { Sheet } from '../../sheet';
import { Card, ErrorNotice, MenuRow } from '../../ui';
import { StoneLineMenu } from './StoneLineMenu';

const STONE_PICKERS = {
  substitute: { title: strings.offerEditor.substitute, actionName: 'substituteStone' },
  alternative: { title: strings.offerLines.addAlternative, actionName: 'addAlternative' },
};

function SimilarStonePicker({ product, ...pickerProps }) {
  return <ProductPickerSheet suggestedProducts={useSimilarProducts(product)} {...pickerProps} />;
}

function BaseLineList({ actions }) {
  return (
    <Card isDivided>
      {actions.baseCandidates.map((line) => (
        <MenuRow
          key={line.id}
          label={formatLineTitle(line)}
          hint={formatLineAspects(parseLineQuantity(line), ['quantity', 'size'])}
          onPress={() => actions.applyChanges({ baseLineId: line.id, isOptional: undefined })}
        />
      ))}
    </Card>
  );
}

export function LineOptionsSheet({ editor, line, requestedLine, onClose }) {
  const product = useProduct(line.productId);
  const [stepName, setStepName] = useState(null);
  const actions = useStoneLineActions({ editor, line, requestedLine, onDone: onClose });
  const picker = STONE_PICKERS[stepName];
  const isChoosingBase = stepName === 'baseLine';

  function selectStone(stone) {
    setStepName(null);
    actions[picker.actionName](stone);
  }

  if (stepName === 'form') {
    return (
      <LineSheet
        product={product}
        initialLine={{ note: requestedLine?.note, ...parseLineQuantity(line) }}
        submitLabel={strings.cart.saveLine}
        onSubmit={actions.saveForm}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={formatLineTitle(line)}
      subtitle={isChoosingBase ? strings.offerLines.chooseBaseLine : formatLineSize(line)}
      headerStart={<StoneImage imageKey={product?.imageKeys[0]} size={48} />}
      onClose={onClose}
    >
      <ErrorNotice error={actions.error} />
      {!isChoosingBase && line.kind === 'item' && product?.active && (
        <ChoiceField
          label={strings.cart.thickness}
          options={product.thicknessesMm.map((value) => ({
            value,
            label: formatMeasure(value, 'mm'),
          }))}
          value={line.thicknessMm}
          onChange={(value) => value !== line.thicknessMm && actions.setThickness(value)}
        />
      )}
      {isChoosingBase ? (
        <BaseLineList actions={actions} />
      ) : (
        <StoneLineMenu
          {...{ line, product, actions }}
          isRequested={Boolean(requestedLine)}
          onOpen={setStepName}
        />
      )}
      {picker && (
        <SimilarStonePicker
          title={picker.title}
          product={product}
          onSelect={selectStone}
          onClose={() => setStepName(null)}
        />
      )}
    </Sheet>
  );
}
