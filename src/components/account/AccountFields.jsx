/** The fields that the account forms share. */
import { useState } from 'react';

import { strings } from '../../i18n';
import { FormTextField } from '../form';
import { RoundButton } from '../ui';

/** Props that make a field's return key move to the field `name` of `form`. */
export function createNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}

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

/** The name and the phone. `nextName` is the field that follows them. */
export function ContactFields({ form, nextName }) {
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
        {...(nextName && createNextFieldProps(form, nextName))}
      />
    </>
  );
}
