import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const CheckerScreen = createLazyScreen(async () => (await import('./screens')).CheckerScreen);
export const RideScreen = createLazyScreen(async () => (await import('./screens')).RideScreen);
export const ChecklistScreen = createLazyScreen(async () => (await import('./screens')).ChecklistScreen);
export const TodayCard = createLazyScreen(async () => (await import('./screens')).TodayCard, null);
export const LegBookingSheet = createLazyScreen(async () => (await import('./screens')).LegBookingSheet, null);
