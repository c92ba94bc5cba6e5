import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const NearbyScreen = createLazyScreen(async () => (await import('./NearbyScreen')).NearbyScreen);
