import { ChoiceChip } from './ChoiceChip';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled radio group for a few short options. */
export function ChoiceField<Value>({ options, getLabel, value, onChange, ...fieldProps }: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} isWrapping>
        {options.map((option) => (
          <ChoiceChip
            key={getLabel(option)}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            isGrowing
          />
        ))}
      </Row>
    </Field>
  );
}
