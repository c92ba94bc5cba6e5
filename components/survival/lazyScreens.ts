import { createLazyScreen } from '@/components/navigation/createLazyScreen';

export const CategoryScreen = createLazyScreen(async () => (await import('./screens')).CategoryScreen);
export const GuideScreen = createLazyScreen(async () => (await import('./screens')).GuideScreen);
export const KitScreen = createLazyScreen(async () => (await import('./screens')).KitScreen);
export const NumbersScreen = createLazyScreen(async () => (await import('./screens')).NumbersScreen);
export const PhraseScreen = createLazyScreen(async () => (await import('./screens')).PhraseScreen);
export const SignsScreen = createLazyScreen(async () => (await import('./screens')).SignsScreen);

// Several features show the staff card, which puts it in the start-up script. This part of it loads on demand.
export const ResponseChoices = createLazyScreen(async () => (await import('./screens')).ResponseChoices);
