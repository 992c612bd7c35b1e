/** What few lines need, behind one row: the finish, the edge and alternative stones. */
import { listLineProductIds, MAX_ALTERNATIVES } from '@marmar/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { strings } from '../../i18n';
import { formatLineAspects } from '../../i18n/lineText';
import { AppButton, ErrorNotice, Row } from '../ui';
import { AlternativeList } from './AlternativeList';
import { AlternativePickerSheet } from './AlternativePickerSheet';
import { EdgeField, FinishField } from './FinishingFields';

function listThicknessesMm({ mode, thicknessMm, stairs }) {
  const texts = new Set([thicknessMm, mode === 'stairs' && stairs.riserThicknessMm]);
  return [...texts].filter(Boolean).map(Number);
}

export function LineOptionFields({ form: { control }, values, product }) {
  // A worktop's edge is among its own fields.
  const hasEdge = values.mode !== 'worktop';
  const hasFinishing = Boolean(values.finish || (hasEdge && values.edgeProfile));
  const [isExpanded, setIsExpanded] = useState(hasFinishing);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'alternativeProductIds' });
  const finishingLabel = hasEdge ? strings.lines.finishAndEdge : strings.lines.finish;

  function addAlternative({ id }) {
    field.onChange([...field.value, id]);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Row isWrapping gap="none" justify="space-between">
        <AppButton
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            hasFinishing && !isExpanded ? formatLineAspects(values, ['finishing']) : finishingLabel
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {field.value.length < MAX_ALTERNATIVES && (
          <AppButton
            variant="text"
            isCompact
            icon="add"
            label={strings.lines.addAlternative}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Row>
      <AlternativeList
        productIds={field.value}
        onRemove={(productId) => field.onChange(field.value.filter((id) => id !== productId))}
      />
      <ErrorNotice error={fieldState.error?.message} />
      {isExpanded && hasEdge && <EdgeField control={control} />}
      {isExpanded && <FinishField control={control} product={product} />}
      {isPickerOpen && (
        <AlternativePickerSheet
          product={product}
          excludedIds={listLineProductIds(values)}
          thicknessesMm={listThicknessesMm(values)}
          onSelect={addAlternative}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
