import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const PlanScreen = createLazyScreen(async () => (await import('./PlanScreen')).PlanScreen);
