import { ANALYTICS_QUEUE_KEY, createAnalyticsQueue } from '@/dev/standIns/analyticsQueue';
import { createMemoryStorage } from '@/test/support/memoryStorage';

async function trackAt(storage, instant: string, name) {
  const queue = createAnalyticsQueue({ storage, getNow: () => new Date(instant) });
  queue.track({ name });
  await queue.flushEvents();
}

test.each([
  ['kept for 7 days', '2027-01-08T00:00:00Z', ['card_checked', 'guide_opened']],
  ['dropped after 7 days', '2027-01-08T00:00:01Z', ['guide_opened']],
])('a queued event is %s', async (_name, instant, expectedNames) => {
  const storage = createMemoryStorage();
  await trackAt(storage, '2027-01-01T00:00:00Z', 'card_checked');
  await trackAt(storage, instant, 'guide_opened');
  expect(JSON.parse(storage.items.get(ANALYTICS_QUEUE_KEY)).map(({ event }) => event.name)).toEqual(expectedNames);
});
