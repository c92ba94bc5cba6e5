import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/utils/ports';

// The fonts and the saved data load before anything is drawn. The first `Screen` hides the splash screen.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
