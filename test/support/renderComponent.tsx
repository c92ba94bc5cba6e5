import { renderRouter } from 'expo-router/testing-library';

import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext } from '@/hooks/useServices';

import { FakeAlertHost } from './native/alerts';
import { advanceTime } from './renderApp';
import { createTestServices } from './testServices';

/** Renders `element` as the only route, with stand-in services and no store. It enables Jest's fake timers. */
export async function renderComponent(element) {
  const services = createTestServices();
  const IndexRoute = () => (
    <ServicesContext value={services}>
      <ToastHost>{element}</ToastHost>
      <FakeAlertHost />
    </ServicesContext>
  );
  const view = renderRouter({ index: IndexRoute });
  await advanceTime();
  return { ...view, services };
}
