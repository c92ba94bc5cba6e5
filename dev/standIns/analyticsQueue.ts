import type { AnalyticsEvent, Services } from '@/utils/ports';

export const ANALYTICS_QUEUE_KEY = 'tabifare-dev:analytics-queue';

const MAX_EVENT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

interface QueuedEvent {
  event: AnalyticsEvent;
  timestampMs: number;
}

/** Appends events to a persisted queue. It has no endpoint, so a flush only drops the expired events. */
export function createAnalyticsQueue({ storage, getNow }: Pick<Services, 'storage' | 'getNow'>) {
  const pendingEvents: QueuedEvent[] = [];
  let lastFlush = Promise.resolve();

  async function writeQueue() {
    const storedEvents: QueuedEvent[] = JSON.parse((await storage.getItem(ANALYTICS_QUEUE_KEY)) ?? '[]');
    const oldestTimestampMs = getNow().getTime() - MAX_EVENT_AGE_MS;
    const events = [...storedEvents, ...pendingEvents.splice(0)];
    const currentEvents = events.filter(({ timestampMs }) => timestampMs >= oldestTimestampMs);
    await storage.setItem(ANALYTICS_QUEUE_KEY, JSON.stringify(currentEvents));
  }

  function flushEvents(): Promise<void> {
    lastFlush = lastFlush.then(writeQueue).catch((error) => console.warn('Analytics queue flush failed', error));
    return lastFlush;
  }

  function track(event: AnalyticsEvent) {
    pendingEvents.push({ event, timestampMs: getNow().getTime() });
    void flushEvents();
  }

  return { track, flushEvents };
}
