import { t } from '@lingui/core/macro';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';

/** Most loads end sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 400;

export function LoadingState({ message }: { message?: string }) {
  const theme = useTheme();
  const [isSpinning, setIsSpinning] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSpinning(true);
      // A slow launch shows the spinner rather than a splash screen that seems stuck.
      SplashScreen.hide();
    }, SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="md" style={styles.container}>
      {isSpinning && <ActivityIndicator aria-label={message ?? t`Loading`} size="large" color={theme.accent} />}
      {message ? (
        <AppText isMuted isCentered>
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});
