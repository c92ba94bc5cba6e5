import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';

import { preloadApp } from '@/components/navigation/preload';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/utils/ports';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  useEffect(() => {
    void preloadApp();
  }, []);

  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
