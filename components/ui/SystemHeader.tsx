import { useNavigation } from 'expo-router/react-navigation';
import { Suspense, useLayoutEffect } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { Row } from './Layout';
import type { ScreenHeaderProps } from './ScreenHeader';

/** Puts `title` and `actions` in the phone's own navigation bar. */
export function SystemHeader({ title, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    // The navigator renders `actions`, so without these boundaries their error or wait would replace every screen.
    const renderActions = () => (
      <ErrorBoundary fallback={null}>
        <Suspense>
          <Row gap="xs">{actions}</Row>
        </Suspense>
      </ErrorBoundary>
    );
    navigation.setOptions({ title, headerRight: actions ? renderActions : undefined });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, actions]);

  return null;
}
