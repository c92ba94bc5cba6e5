import type { ReactElement } from 'react';

import { createLazyScreen } from '@/components/navigation/createLazyScreen';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { useStoreState } from '@/hooks/useStoreState';

import { UnavailableDataScreen } from './UnavailableDataScreen';

const CorruptDataScreen = createLazyScreen('CorruptDataScreen');

/** The routes of the root stack that work without saved data. A tab that needs it has a guard of its own. */
const UNGUARDED_ROUTE_NAME = /^(\(tabs\)|help\/.+|ride|nearby|sources|privacy|\+not-found)$/;

interface SavedDataGuardProps {
  isRoot?: boolean;
  children: ReactElement;
}

/** Renders a screen that needs the saved data or, while that is unavailable, the screen that says why. */
export function SavedDataGuard({ isRoot, children }: SavedDataGuardProps) {
  const { session } = useStoreState();
  if (session.kind === 'ready') return children;
  if (session.kind !== 'corrupt') return <UnavailableDataScreen cause={session.kind} isRoot={isRoot} />;
  return (
    // A browser that is offline may be unable to load the recovery code.
    <ErrorBoundary fallback={<UnavailableDataScreen cause="unreadable" isRoot={isRoot} />}>
      <CorruptDataScreen damagedText={session.text} isRoot={isRoot} />
    </ErrorBoundary>
  );
}

/** The root stack's `screenLayout`. It guards every route that is not listed above, so a new route is guarded. */
export function guardStackScreen({ route, children }: { route: { name: string }; children: ReactElement }) {
  return UNGUARDED_ROUTE_NAME.test(route.name) ? children : <SavedDataGuard>{children}</SavedDataGuard>;
}
