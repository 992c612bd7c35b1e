/** The fields that the account forms share. */
import { useState } from 'react';

import { strings } from '../../i18n';
import { createNextFieldProps, FormTextField } from '../form';
import { RoundButton } from '../ui';

export function EmailField(fieldProps) {
  return (
    <FormTextField name="email" kind="email" label={strings.common.fields.email} {...fieldProps} />
  );
}

export function PasswordField(fieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      kind="password"
      label={strings.account.password}
      autoComplete="current-password"
      enterKeyHint="done"
      secureTextEntry={!isVisible}
      endElement={
        <RoundButton
          variant="plain"
          color="muted"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? strings.account.hidePassword : strings.account.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

/** The name and the phone. `phoneProps` sets what the phone's return key does. */
export function ContactFields({ form, phoneProps }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={strings.common.fields.name}
        autoComplete="name"
        {...createNextFieldProps(form, 'phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        kind="phone"
        label={strings.common.fields.phone}
        {...phoneProps}
      />
    </>
  );
}

/** The company and the city. `cityProps` sets what the city's return key does. */
export function CompanyFields({ form, cityProps }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="company"
        label={strings.common.fields.company}
        isOptional
        {...createNextFieldProps(form, 'city')}
      />
      <FormTextField
        control={form.control}
        name="city"
        label={strings.common.fields.city}
        isOptional
        {...cityProps}
      />
    </>
  );
}
