import { type ComponentType, createElement, memo, type ReactNode, Suspense } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';
import { useLazyModule } from '@/hooks/useLazyModule';
import { useLocale } from '@/hooks/useLocale';
import { createLazyModule } from '@/utils/lazyModule';

/**
 * Returns a screen whose code loads on demand. Unlike `React.lazy`, it renders without suspending once `preload` has
 * resolved, so a preloaded screen opens in the same frame as the tap.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = <LoadingState />,
) {
  const screenModule = createLazyModule(importScreen);

  function LoadedScreen(props: Props) {
    return createElement(useLazyModule(screenModule), props);
  }

  function LazyScreen(props: Props) {
    useLocale();
    // A phone's tab bar mounts every tab at launch.
    if (!useHasBeenFocused()) return null;
    return (
      <Suspense fallback={fallback}>
        <LoadedScreen {...props} />
      </Suspense>
    );
  }

  // A route renders again when it is returned to, with the same parameters.
  return Object.assign(memo(LazyScreen), { preload: screenModule.load });
}
