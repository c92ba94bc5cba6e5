import { type ComponentProps, type ComponentType, createElement, memo, type ReactNode, Suspense } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';
import { useLazyModule } from '@/hooks/useLazyModule';
import { useCatalog } from '@/hooks/useLocale';
import { createLazyModule } from '@/utils/lazyModule';
import { waitForPaint } from '@/utils/scheduling';

export type Screens = typeof import('@/components/screens');

export const screensModule = createLazyModule(async () => {
  // The trip cards ask for it in the first screen's render, whose frame it must not delay.
  await waitForPaint();
  return import('@/components/screens');
});

/**
 * Returns the export `name` of components/screens.ts, which loads on demand. Unlike `React.lazy`, it renders without
 * suspending once that has been preloaded, so a screen opens in the same frame as the tap.
 */
export function createLazyScreen<Name extends keyof Screens>(name: Name, fallback: ReactNode = <LoadingState />) {
  type Props = ComponentProps<Screens[Name]> & object;

  function LoadedScreen(props: Props) {
    useCatalog('screens');
    return createElement(useLazyModule(screensModule)[name] as ComponentType<Props>, props);
  }

  function LazyScreen(props: Props) {
    // A phone's tab bar mounts every tab at launch.
    if (!useHasBeenFocused()) return null;
    return <Suspense fallback={fallback}>{createElement(LoadedScreen, props)}</Suspense>;
  }

  // A route renders again when it is returned to, with the same parameters.
  return memo(LazyScreen);
}
