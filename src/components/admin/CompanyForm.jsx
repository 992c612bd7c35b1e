/** The form over `settings/company`, which is null until it is first saved. */
import { companySettingsSchema, DEFAULT_OFFER_VALIDITY_DAYS } from '@marmar/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useImageUploads } from '../../hooks/catalogAdmin/useImageUploads';
import { useRevisionedForm } from '../../hooks/catalogAdmin/useRevisionedForm';
import { strings } from '../../i18n';
import { LIGHT_THEME } from '../../theme/tokens';
import { convertToTextFields } from '../../utils/convertToTextFields';
import { StoneImage } from '../catalog/StoneImage';
import { FieldRow, FormTextField, useUnsavedChangesGuard } from '../form';
import { ActionBar } from '../ui';
import { FormSection } from './editing/FormSection';
import { SaveControls } from './editing/SaveControls';
import { SettingsScreen } from './editing/SettingsScreen';
import { SingleImageField } from './editing/SingleImageField';

const INITIAL_SETTINGS = {
  revision: 0,
  vatPercent: 14,
  offerValidityDays: DEFAULT_OFFER_VALIDITY_DAYS,
};

const FIELD_LABELS = {
  name: strings.companyAdmin.name,
  logoImageKey: strings.companyAdmin.logo,
  phone: strings.companyAdmin.phone,
  whatsappPhone: strings.contactMethods.whatsapp,
  email: strings.common.fields.email,
  address: strings.contact.address,
  taxNumber: strings.offerDocument.taxNumber,
  vatPercent: strings.companyAdmin.vatPercent,
  offerValidityDays: strings.companyAdmin.offerValidityDays,
  offerTerms: strings.companyAdmin.offerTerms,
};

const createFormValues = (settings) => ({
  ...convertToTextFields(settings, Object.keys(FIELD_LABELS)),
  revision: settings.revision,
});

const describeValue = ({ logoImageKey }, [field]) =>
  field === 'logoImageKey' ? { imageKey: logoImageKey } : {};

export function CompanyForm({ storedSettings }) {
  const { adminApi } = useServices();
  const { showToast } = useToast();
  const form = useRevisionedForm({
    schema: companySettingsSchema,
    storedValues: createFormValues(storedSettings ?? INITIAL_SETTINGS),
    save: (settings, expectedRevision) =>
      adminApi.saveCompanySettings({ settings, expectedRevision }),
  });
  const logoImageKey = useWatch({ control: form.control, name: 'logoImageKey' });
  const setLogoImageKey = (key) => form.setValue('logoImageKey', key, { shouldDirty: true });
  const uploads = useImageUploads(setLogoImageKey);
  const { confirmationDialog } = useUnsavedChangesGuard(form.isDirty || !uploads.isSettled);
  const bindField = (name) => ({ control: form.control, name, label: FIELD_LABELS[name] });

  return (
    <SettingsScreen
      title={strings.dashboard.company}
      footer={
        <ActionBar>
          <SaveControls
            form={form}
            fieldLabels={FIELD_LABELS}
            describeValue={describeValue}
            uploads={uploads}
            onSaved={() => showToast(strings.companyAdmin.saved)}
          />
        </ActionBar>
      }
    >
      <FormSection title={strings.companyAdmin.identity} hint={strings.companyAdmin.identityHint}>
        <FormTextField {...bindField('name')} />
        <SingleImageField
          label={FIELD_LABELS.logoImageKey}
          hint={strings.companyAdmin.logoHint}
          hasImage={Boolean(logoImageKey)}
          uploads={uploads}
          onRemove={() => setLogoImageKey('')}
        >
          <StoneImage
            imageKey={logoImageKey}
            label={FIELD_LABELS.logoImageKey}
            size={88}
            contentFit="contain"
            style={Boolean(logoImageKey) && styles.logo}
          />
        </SingleImageField>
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

// The logo is printed on white, so its preview is white in both themes.
const styles = StyleSheet.create({ logo: { backgroundColor: LIGHT_THEME.colors.card } });
