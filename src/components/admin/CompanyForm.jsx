/** The form over `settings/company`, which is null until it is first saved. */
import { companySettingsSchema, DEFAULT_OFFER_VALIDITY_DAYS } from '@marmar/domain';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useRevisionedForm } from '../../hooks/catalogAdmin/useRevisionedForm';
import { strings } from '../../i18n';
import { convertToTextFields } from '../../utils/convertToTextFields';
import { FieldRow, FormTextField, useUnsavedChangesGuard } from '../form';
import { ActionBar } from '../ui';
import { FormSection } from './editing/FormSection';
import { SaveControls } from './editing/SaveControls';
import { SettingsScreen } from './editing/SettingsScreen';

const INITIAL_SETTINGS = {
  revision: 0,
  vatPercent: 14,
  offerValidityDays: DEFAULT_OFFER_VALIDITY_DAYS,
};

const FIELD_LABELS = {
  name: strings.companyAdmin.name,
  phone: strings.companyAdmin.phone,
  whatsappPhone: strings.contactMethods.whatsapp,
  email: strings.common.fields.email,
  address: strings.companyAdmin.address,
  taxNumber: strings.companyAdmin.taxNumber,
  vatPercent: strings.companyAdmin.vatPercent,
  offerValidityDays: strings.companyAdmin.offerValidityDays,
  offerTerms: strings.companyAdmin.offerTerms,
};

const createFormValues = (settings) => ({
  ...convertToTextFields(settings, Object.keys(FIELD_LABELS)),
  revision: settings.revision,
});

export function CompanyForm({ storedSettings }) {
  const { adminApi } = useServices();
  const { showToast } = useToast();
  const form = useRevisionedForm({
    schema: companySettingsSchema,
    storedValues: createFormValues(storedSettings ?? INITIAL_SETTINGS),
    save: (settings, expectedRevision) =>
      adminApi.saveCompanySettings({ settings, expectedRevision }),
  });
  const { confirmationDialog } = useUnsavedChangesGuard(form.isDirty);
  const bindField = (name) => ({ control: form.control, name, label: FIELD_LABELS[name] });

  return (
    <SettingsScreen
      title={strings.dashboard.company}
      footer={
        <ActionBar>
          <SaveControls
            form={form}
            fieldLabels={FIELD_LABELS}
            onSaved={() => showToast(strings.companyAdmin.saved)}
          />
        </ActionBar>
      }
    >
      <FormSection title={strings.companyAdmin.identity} hint={strings.companyAdmin.identityHint}>
        <FormTextField {...bindField('name')} />
        <FormTextField {...bindField('phone')} kind="phone" isOptional />
        <FormTextField {...bindField('whatsappPhone')} kind="phone" isOptional />
        <FormTextField {...bindField('email')} kind="email" isOptional />
        <FormTextField {...bindField('address')} isOptional multiline />
        <FormTextField {...bindField('taxNumber')} isOptional />
      </FormSection>
      <FormSection title={strings.companyAdmin.offers} hint={strings.companyAdmin.offersHint}>
        <FieldRow>
          <FormTextField {...bindField('vatPercent')} kind="decimal" suffix="%" />
          <FormTextField
            {...bindField('offerValidityDays')}
            kind="integer"
            suffix={strings.counts.day.other}
          />
        </FieldRow>
        <FormTextField
          {...bindField('offerTerms')}
          hint={strings.companyAdmin.offerTermsHint}
          isOptional
          multiline
          rows={5}
        />
      </FormSection>
      {confirmationDialog}
    </SettingsScreen>
  );
}
