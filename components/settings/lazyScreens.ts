import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const SettingsScreen = createLazyScreen(async () => (await import('./screens')).SettingsScreen);
export const CorruptDataScreen = createLazyScreen(async () => (await import('./screens')).CorruptDataScreen);
export const SourcesScreen = createLazyScreen(async () => (await import('./SourcesScreen')).SourcesScreen);
