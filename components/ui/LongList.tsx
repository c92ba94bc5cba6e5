import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, Suspense } from 'react';

import { useLazyModule } from '@/hooks/useLazyModule';
import { createLazyModule } from '@/utils/lazyModule';

import { LoadingState } from './LoadingState';
import { SCROLL_PROPS } from './scrollProps';

type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Several screens share the library, so a static import would move it into the web app's start-up script. */
export const flashListModule = createLazyModule(() => import('@shopify/flash-list'));

function LoadedList<Item>(props: LongListProps<Item>) {
  const { FlashList } = useLazyModule(flashListModule);
  return <FlashList {...SCROLL_PROPS} {...props} />;
}

/** A FlashList whose code loads on demand. */
export function LongList<Item>(props: LongListProps<Item>) {
  return (
    <Suspense fallback={<LoadingState />}>
      <LoadedList {...props} />
    </Suspense>
  );
}
