import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';

export function LoadingState({ message }: { message?: string }) {
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator aria-label={message ?? 'Loading'} size="large" color={useTheme().accent} />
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
