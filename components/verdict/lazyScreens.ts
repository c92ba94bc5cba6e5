import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const VerdictScreen = createLazyScreen(async () => (await import('./VerdictScreen')).VerdictScreen);
