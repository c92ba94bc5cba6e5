import { fireEvent, screen } from 'expo-router/testing-library';

import { createMemoryStorage } from '@/test/support/memoryStorage';
import { renderApp } from '@/test/support/renderApp';

test('Retry opens the app after a failed read', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
  await renderApp({ url: '/missing', services: { storage } });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('There is no such page')).toBeOnTheScreen();
});
