import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const NewTripScreen = createLazyScreen(async () => (await import('./TripFormScreens')).NewTripScreen);
export const EditTripScreen = createLazyScreen(async () => (await import('./TripFormScreens')).EditTripScreen);
export const TripDetailScreen = createLazyScreen(async () => (await import('./TripDetailScreen')).TripDetailScreen);
