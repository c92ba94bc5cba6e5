import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const QuickVerdictScreen = createLazyScreen(
  async () => (await import('./QuickVerdictScreen')).QuickVerdictScreen,
);
