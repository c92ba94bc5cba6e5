import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const PrivacyScreen = createLazyScreen(async () => (await import('./PrivacyScreen')).PrivacyScreen);
