import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface StationFieldProps {
  label: string;
  /** Undefined until a station is chosen. */
  name?: string;
  nameJa?: string;
  onPress: () => void;
}

const PLACEHOLDER = 'Choose a station';

/** A row for a card, which shows the chosen station and opens a picker. */
export function StationField({ label, name, nameJa, onPress }: StationFieldProps) {
  const theme = useTheme();
  return (
    <Touchable aria-label={`${label}: ${name ?? PLACEHOLDER}`} onPress={onPress} style={styles.field}>
      <AppText variant="small" isMuted>
        {label}
      </AppText>
      <AppText variant="heading" color={name ? theme.ink : theme.accent}>
        {name ?? PLACEHOLDER}
      </AppText>
      {nameJa ? (
        <AppText variant="caption" isMuted isJapanese>
          {nameJa}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 68, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
