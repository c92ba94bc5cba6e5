import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const SettingsScreen = createLazyScreen(async () => (await import('./SettingsScreen')).SettingsScreen);
export const SourcesScreen = createLazyScreen(async () => (await import('./SourcesScreen')).SourcesScreen);
