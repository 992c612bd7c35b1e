/** Moves the current offer's date forward, by default by the company's usual validity period. */
import {
  addCalendarDays,
  DEFAULT_OFFER_VALIDITY_DAYS,
  extendOfferSchema,
  getCairoDate,
} from '@marmar/domain';
import { useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useCompanySettings } from '../../../hooks/useCompanySettings';
import { useNow } from '../../../hooks/useNow';
import { useObservedAction } from '../../../hooks/useObservedAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { strings } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { FormDateField } from '../../form';
import { Sheet } from '../../sheet';
import { ErrorNotice, OnlineButton } from '../../ui';

function ExtensionSheet({ request: { id, offer }, validityDays, onClose }) {
  const { requestActionsApi } = useServices();
  const { showToast } = useToast();
  const today = getCairoDate(new Date(useNow()));
  const isExpired = offer.validUntil < today;
  const { control, handleSubmit } = useSchemaForm(extendOfferSchema, {
    requestId: id,
    validUntil: addCalendarDays(isExpired ? today : offer.validUntil, validityDays),
  });
  const extendAction = useObservedAction(requestActionsApi.extendOffer, {
    isStored: ({ validUntil }) => offer.validUntil === validUntil,
    onSuccess({ validUntil }) {
      showToast(strings.offerExtension.extended(formatDate(validUntil)));
      onClose();
    },
  });
  return (
    <Sheet
      title={strings.offerExtension.action}
      subtitle={strings.offerExtension.hint}
      onClose={onClose}
      footer={
        <OnlineButton
          label={strings.offerExtension.confirm}
          isLoading={extendAction.isPending}
          onPress={handleSubmit(extendAction.run)}
        />
      }
    >
      <FormDateField
        control={control}
        name="validUntil"
        label={strings.offerDocument.validUntil}
        minimumDate={isExpired ? today : addCalendarDays(offer.validUntil, 1)}
      />
      <ErrorNotice error={extendAction.error} />
    </Sheet>
  );
}

export function ExtendOfferButton({ request, style }) {
  const [isOpen, setIsOpen] = useState(false);
  const validityDays = useCompanySettings().data?.offerValidityDays ?? DEFAULT_OFFER_VALIDITY_DAYS;
  return (
    <>
      <OnlineButton
        variant="secondary"
        icon="calendar-outline"
        label={strings.offerExtension.action}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ExtensionSheet
          request={request}
          validityDays={validityDays}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
