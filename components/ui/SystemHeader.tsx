import { useNavigation } from 'expo-router';
import { Suspense, useLayoutEffect } from 'react';

import { Row } from './Layout';
import type { ScreenHeaderProps } from './ScreenHeader';

/** Puts `title` and `actions` in the phone's own navigation bar. */
export function SystemHeader({ title, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const renderActions = () => (
      <Row gap="xs">
        <Suspense>{actions}</Suspense>
      </Row>
    );
    navigation.setOptions({ title, headerRight: actions ? renderActions : undefined });
  }, [navigation, title, actions]);
  return null;
}
