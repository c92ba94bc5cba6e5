import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const QuickVerdictScreen = createLazyScreen(async () => (await import('./screens')).QuickVerdictScreen);
export const PasteScreen = createLazyScreen(async () => (await import('./screens')).PasteScreen);
export const EditDaysScreen = createLazyScreen(async () => (await import('./screens')).EditDaysScreen);
