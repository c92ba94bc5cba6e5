import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const NewLegScreen = createLazyScreen(async () => (await import('./LegEditorScreens')).NewLegScreen);
export const EditLegScreen = createLazyScreen(async () => (await import('./LegEditorScreens')).EditLegScreen);
