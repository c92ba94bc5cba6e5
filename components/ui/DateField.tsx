import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { FIRST_TRAVEL_DATE, LAST_TRAVEL_DATE } from '@/constants/dataVersion';
import { useInputBoxStyle } from '@/hooks/useInputBoxStyle';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, toIsoDate } from '@/utils/dates';
import { i18n } from '@/utils/i18n';

import { AppText } from './AppText';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const theme = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedDate = formatDate(value, 'full');

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: Date) {
    // Android shows a dialog that confirms once. The inline iOS calendar also reports each change of month.
    if (Platform.OS === 'android') setIsPickerOpen(false);
    onChange(toIsoDate(date));
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${formattedDate}`}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={useInputBoxStyle(Boolean(fieldProps.error))}
      >
        <Icon glyph={CalendarDays} color={theme.inkMuted} />
        <AppText>{formattedDate}</AppText>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value)}
          minimumDate={parseISO(FIRST_TRAVEL_DATE)}
          maximumDate={parseISO(LAST_TRAVEL_DATE)}
          locale={i18n.locale}
          accentColor={theme.accent}
          onValueChange={(_event, date) => selectDate(date)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
