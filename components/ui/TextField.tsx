import { View } from 'react-native';

import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={useInputBoxStyle(Boolean(error))}>
        <Input aria-label={label} aria-invalid={Boolean(error)} {...inputProps} />
      </View>
    </Field>
  );
}
