import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

export function FormEmailField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
