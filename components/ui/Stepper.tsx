import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useInputBoxStyle } from '@/hooks/useInputBoxStyle';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** What is counted, for the buttons' accessible names: "Fewer adults", "More adults". */
  noun: string;
  value: number;
  /** The displayed value, such as "2 adults". */
  valueLabel: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ noun, value, valueLabel, min, max, onChange }: StepperProps) {
  return (
    <View style={[useInputBoxStyle(), styles.stepper]}>
      <IconButton icon={Minus} label={`Fewer ${noun}`} disabled={value <= min} onPress={() => onChange(value - 1)} />
      <AppText variant="label" aria-live="polite" isCentered style={styles.value}>
        {valueLabel}
      </AppText>
      <IconButton icon={Plus} label={`More ${noun}`} disabled={value >= max} onPress={() => onChange(value + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, minHeight: 0, paddingHorizontal: 0, maxWidth: '100%' },
  value: { flexGrow: 1, minWidth: 56 },
});
