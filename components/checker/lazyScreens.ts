import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const CheckerScreen = createLazyScreen(async () => (await import('./screens')).CheckerScreen);
export const RideScreen = createLazyScreen(async () => (await import('./screens')).RideScreen);
