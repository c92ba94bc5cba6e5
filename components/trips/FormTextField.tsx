import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '@/components/ui/Field';
import type { InputProps } from '@/components/ui/Input';
import { TextField } from '@/components/ui/TextField';

import { describeInputError } from './inputErrorText';

interface FormTextFieldProps<Values extends FieldValues, Output> extends FieldProps, InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField that is bound to the form field `name`, and shows its validation error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={describeInputError(fieldState.error)}
    />
  );
}
