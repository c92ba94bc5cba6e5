import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useInputBoxStyle } from '@/hooks/useInputBoxStyle';
import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';

interface StepperProps {
  /** The buttons' accessible names, such as "Fewer adults" and "More adults". */
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  /** The displayed value, such as "2 adults". */
  valueLabel: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ decreaseLabel, increaseLabel, value, valueLabel, min, max, onChange }: StepperProps) {
  const { playHaptic } = useServices();

  function changeValue(step: number) {
    playHaptic('selection');
    onChange(value + step);
  }

  return (
    <View style={[useInputBoxStyle(), styles.stepper]}>
      <IconButton icon={Minus} label={decreaseLabel} disabled={value <= min} onPress={() => changeValue(-1)} />
      <LiveRegion text={valueLabel} style={styles.value}>
        <AppText variant="label" isCentered>
          {valueLabel}
        </AppText>
      </LiveRegion>
      <IconButton icon={Plus} label={increaseLabel} disabled={value >= max} onPress={() => changeValue(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, minHeight: 0, paddingHorizontal: 0, maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 56 },
});
