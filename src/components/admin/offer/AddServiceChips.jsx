/** Adds the delivery, another service of the price list, or one that staff name themselves. */
import { SERVICE_IDS, SERVICES } from '@marmar/domain';
import { useState } from 'react';

import { strings } from '../../../i18n';
import { formatUnitPrice } from '../../../i18n/lineText';
import { Sheet } from '../../sheet';
import { AppText, Caption, Card, Chip, MenuRow, Row } from '../../ui';

/** `onAdd` receives a service id, or undefined for a service that is not in the list. */
export function AddServiceChips({ servicePrices, onAdd }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const { addService, lineField, otherService } = strings.offerEditor;
  const renderChip = (label, onPress) => (
    <Chip label={label} aria-label={lineField(addService, label)} onPress={onPress} />
  );

  function renderService(serviceId) {
    const { label, unit } = SERVICES[serviceId];
    const unitPrice = servicePrices[serviceId];
    function addAndClose() {
      setIsListOpen(false);
      onAdd(serviceId);
    }
    return (
      <MenuRow key={serviceId} label={label} onPress={addAndClose}>
        <Caption>
          {unitPrice === undefined
            ? strings.listPrices.unpriced
            : formatUnitPrice({ unitPrice, unit })}
        </Caption>
      </MenuRow>
    );
  }

  return (
    <Row isWrapping style={{ rowGap: 0 }}>
      <AppText variant="label" color="primary">
        {addService}
      </AppText>
      <Row gap="xs" isWrapping style={{ flexShrink: 1 }}>
        {renderChip(SERVICES.supply_delivery.label, () => onAdd('supply_delivery'))}
        {renderChip(strings.offerLines.listedService, () => setIsListOpen(true))}
        {renderChip(otherService, onAdd)}
      </Row>
      {isListOpen && (
        <Sheet title={addService} onClose={() => setIsListOpen(false)}>
          <Card isDivided>{SERVICE_IDS.map(renderService)}</Card>
        </Sheet>
      )}
    </Row>
  );
}
