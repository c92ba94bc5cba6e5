import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/utils/ports';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
