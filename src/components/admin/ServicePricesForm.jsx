/** The form over `settings/pricing`: the service price list and the discount threshold. */
import { pricingSettingsSchema, SERVICE_IDS, SERVICES } from '@marmar/domain';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useRevisionedForm } from '../../hooks/catalogAdmin/useRevisionedForm';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { strings } from '../../i18n';
import { isolateLtr } from '../../i18n/numbers';
import { convertToTextFields } from '../../utils/convertToTextFields';
import { FormTextField, useUnsavedChangesGuard } from '../form';
import { ActionBar, AppText, Caption, Column, Notice, Row } from '../ui';
import { FormSection } from './editing/FormSection';
import { SaveControls } from './editing/SaveControls';
import { SettingsScreen } from './editing/SettingsScreen';

const texts = strings.servicePrices;
const FIELD_LABELS = { servicePrices: texts.title, discountThresholdPercent: texts.threshold };

const describeValue = (values, [field, serviceId]) => ({
  label: SERVICES[serviceId]?.label ?? FIELD_LABELS[field],
});

function NumberRow({ hint, ...fieldProps }) {
  const isStacked = useIsSingleColumn();
  return (
    <Row isWrapping={isStacked}>
      <Column isFlexible>
        <AppText>{fieldProps.label}</AppText>
        <Caption>{hint}</Caption>
      </Column>
      <FormTextField
        {...fieldProps}
        kind="decimal"
        isLabelHidden
        style={isStacked ? styles.stackedField : styles.field}
      />
    </Row>
  );
}

export function ServicePricesForm({ storedSettings }) {
  const { adminApi } = useServices();
  const { showToast } = useToast();
  const form = useRevisionedForm({
    schema: pricingSettingsSchema,
    storedValues: {
      servicePrices: convertToTextFields(storedSettings.servicePrices, SERVICE_IDS),
      discountThresholdPercent: String(storedSettings.discountThresholdPercent),
      revision: storedSettings.revision,
    },
    save: (settings, expectedRevision) =>
      adminApi.savePricingSettings({ settings, expectedRevision }),
  });
  const { confirmationDialog } = useUnsavedChangesGuard(form.isDirty);

  return (
    <SettingsScreen
      title={texts.title}
      footer={
        <ActionBar>
          <SaveControls
            form={form}
            fieldLabels={FIELD_LABELS}
            describeValue={describeValue}
            onSaved={() => showToast(texts.saved)}
          />
        </ActionBar>
      }
    >
      <Notice icon="lock-closed-outline" message={texts.hint} />
      {Object.entries(texts.groups).map(([group, title]) => (
        <FormSection key={group} title={title}>
          {SERVICE_IDS.filter((id) => SERVICES[id].group === group).map((id) => (
            <NumberRow
              key={id}
              control={form.control}
              name={`servicePrices.${id}`}
              label={SERVICES[id].label}
              hint={texts.perUnit(isolateLtr(strings.units[SERVICES[id].unit]))}
              placeholder={strings.listPrices.unpriced}
              suffix={strings.common.currency}
            />
          ))}
        </FormSection>
      ))}
      <FormSection title={texts.threshold} hint={texts.thresholdHint}>
        <NumberRow
          control={form.control}
          name="discountThresholdPercent"
          label={texts.thresholdLabel}
          suffix="%"
        />
      </FormSection>
      {confirmationDialog}
    </SettingsScreen>
  );
}

const styles = StyleSheet.create({ field: { width: 148 }, stackedField: { width: '100%' } });
