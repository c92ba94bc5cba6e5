import { Platform, Pressable, Switch } from 'react-native';

import { lightTheme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_COLOR = lightTheme.surface;

// react-native-web colours the thumb of an enabled switch through a separate prop.
const platformSwitchProps = Platform.select({ web: { activeThumbColor: THUMB_COLOR } });

/** A row for a ListCard. The whole row is the touch target; assistive technology operates the switch itself. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const theme = useTheme();
  const toggle = (
    // Stops a press on the switch from reaching the row, which would toggle the value a second time.
    <Pressable accessible={false} tabIndex={-1}>
      <Switch
        {...platformSwitchProps}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        thumbColor={THUMB_COLOR}
        trackColor={{ false: theme.borderStrong, true: theme.accent }}
        ios_backgroundColor={theme.borderStrong}
      />
    </Pressable>
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow title={label} subtitle={hint} trailing={toggle} />
    </Pressable>
  );
}
