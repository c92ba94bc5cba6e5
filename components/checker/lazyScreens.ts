import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const CheckerScreen = createLazyScreen(async () => (await import('./CheckerScreen')).CheckerScreen);
export const RideScreen = createLazyScreen(async () => (await import('./RideScreen')).RideScreen);
