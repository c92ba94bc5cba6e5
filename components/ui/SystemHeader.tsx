import { useNavigation } from 'expo-router';
import { Component, type ReactNode, Suspense, useLayoutEffect, useState } from 'react';

import { Row } from './Layout';
import type { ScreenHeaderProps } from './ScreenHeader';

class ActionsErrorBoundary extends Component<{ onError: (error: Error) => void; children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/** Puts `title` and `actions` in the phone's own navigation bar. */
export function SystemHeader({ title, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const [actionsError, setActionsError] = useState<Error | null>(null);

  useLayoutEffect(() => {
    const renderActions = () => (
      <ActionsErrorBoundary onError={setActionsError}>
        <Suspense>
          <Row gap="xs">{actions}</Row>
        </Suspense>
      </ActionsErrorBoundary>
    );
    navigation.setOptions({ title, headerRight: actions ? renderActions : undefined });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, actions]);

  // The navigator renders `actions`, so their error is thrown again here, where it replaces only this screen.
  if (actionsError) throw actionsError;
  return null;
}
