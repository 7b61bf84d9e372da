import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../ui/icon-button';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

type FormPasswordFieldProps<Values extends FieldValues> = FormTextFieldProps<Values> & {
  autoComplete: 'current-password' | 'new-password';
  testID: string;
};

export function FormPasswordField<Values extends FieldValues>(
  props: FormPasswordFieldProps<Values>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconSize={20}
          color="secondaryText"
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
          testID={`${props.testID}.reveal`}
        />
      }
    />
  );
}
