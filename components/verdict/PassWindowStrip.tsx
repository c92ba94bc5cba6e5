import type { PricedLeg, TripSettings } from '@/models/trips/types';
import { getPassWindow } from '@/utils/tripDates';

import { DayStrip } from './DayStrip';

export function PassWindowStrip({ settings, legs }: { settings: TripSettings; legs: readonly PricedLeg[] }) {
  return (
    <DayStrip
      legDates={legs.map(({ leg }) => leg.date)}
      bands={[{ ...getPassWindow(settings), label: `${settings.passDays}-day pass`, tone: 'positive' }]}
    />
  );
}
