import { View } from 'react-native';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useInputBoxStyle } from '@/hooks/useInputBoxStyle';
import { useTheme } from '@/hooks/useTheme';

import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { getInputFontStyle } from './textStyles';

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  border: 0,
  background: 'none',
};

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const theme = useTheme();
  const hasError = Boolean(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <View style={useInputBoxStyle(hasError)}>
        <input
          type="date"
          aria-label={fieldProps.label}
          aria-invalid={hasError}
          value={value}
          min={FIRST_TRAVEL_DATE}
          max={LAST_TRAVEL_DATE}
          onChange={(event) => onChange(event.target.value)}
          style={{
            ...inputStyle,
            ...getInputFontStyle(),
            color: theme.ink,
            colorScheme: theme.isDark ? 'dark' : 'light',
          }}
        />
      </View>
    </Field>
  );
}
