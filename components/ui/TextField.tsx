import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
