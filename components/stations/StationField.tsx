import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { BilingualName } from '@/utils/i18n';

import { SignName } from './SignName';

interface StationFieldProps {
  label: string;
  /** Undefined until a station is chosen. */
  name?: string;
  /** Absent for a name that the traveller typed. */
  signName?: BilingualName;
  /** Given when `name` is a place whose station has another name. */
  stationName?: string;
  onPress: () => void;
}

/** A row for a card, which shows the chosen station and opens a picker. */
export function StationField({ label, name, signName, stationName, onPress }: StationFieldProps) {
  const theme = useTheme();
  const value = name ?? t`Choose a station`;
  return (
    <Touchable aria-label={t`${label}: ${value}`} onPress={onPress} style={styles.field}>
      <AppText variant="small" isMuted>
        {label}
      </AppText>
      <AppText variant="heading" color={name ? theme.ink : theme.accent}>
        {value}
      </AppText>
      {signName && <SignName name={signName} />}
      {stationName ? <AppText variant="caption" isMuted>{t`Stop: ${stationName}`}</AppText> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 68, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
