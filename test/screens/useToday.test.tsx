import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { createTestServices } from '@/test/support/testServices';

function renderToday() {
  jest.useFakeTimers({ now: new Date('2027-01-15T23:58:00+09:00') });
  const services = createTestServices({ getNow: () => new Date() });
  return renderHook(useToday, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

test('the date changes at midnight in Japan while the screen stays open', () => {
  const { result } = renderToday();
  expect(result.current).toBe('2027-01-15');
  act(() => jest.advanceTimersByTime(3 * 60_000));
  expect(result.current).toBe('2027-01-16');
});

test('the date changes as soon as the app returns from a night in the background', () => {
  const { result } = renderToday();
  const [, notifyChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  jest.setSystemTime(new Date('2027-01-16T07:00:00+09:00'));
  act(() => notifyChange('active'));
  expect(result.current).toBe('2027-01-16');
});
