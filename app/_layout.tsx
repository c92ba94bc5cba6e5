import { CrashScreen } from '@/components/navigation/CrashScreen';

export { RootNavigator as default } from '@/components/navigation/RootNavigator';

export const unstable_settings = {
  // Puts the tabs beneath any screen that a link opens directly.
  anchor: '(tabs)',
  screenErrorBoundary: CrashScreen,
};
