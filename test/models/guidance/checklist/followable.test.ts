import { buildChecklist, itemizeOwedFares, listOpenItems, tickItem } from '@/models/guidance';
import { findAdvice } from '@/test/models/plan/findAdvice';
import { buildTwoWeekTrip, readChecklist } from '@/test/support/checklistTrips';
import { buildLeg } from '@/test/support/savedData';

import { buildSeededTrip } from '../traveller/seededTrips';
import { listChecklistFaults } from './followChecklist';

const SEED_COUNT = Number(process.env.CHECKLIST_SEED_COUNT ?? 15);

describe.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'the best plan of seeded trip %d',
  (seed) => {
    const { legs, terms } = buildSeededTrip(seed);
    const trip = { ...terms, preference: seed % 2 ? 'lowest_price' : 'balanced', hasLargeSuitcase: seed % 3 === 0 };
    const plan = findAdvice(legs.map(buildLeg), trip).best;
    const items = buildChecklist(plan, trip, trip.today, true);

    test('has a checklist that can be followed from top to bottom', () => {
      expect(listChecklistFaults(items, plan, trip)).toEqual([]);
    });

    test('has nothing open once every item is ticked', () => {
      const tickedTrip = items.reduce(
        (current, item) => ({ ...current, ...tickItem(current, item, true).fields }),
        trip,
      );
      expect(listOpenItems(buildChecklist(plan, tickedTrip, trip.today, true)).map(({ key }) => key)).toEqual([]);
    });

    test('has no charge in two bookings', () => {
      const { paidBookings } = itemizeOwedFares(plan, { party: trip, paysByIcCard: false });
      const charges = paidBookings.flatMap(({ order }) => order.tickets.flatMap((ticket) => ticket.charges));
      expect(new Set(charges).size).toBe(charges.length);
    });
  },
);

test('the check rejects a list in reverse order', () => {
  const { items, plan, trip } = readChecklist(buildTwoWeekTrip());
  expect(listChecklistFaults([...items].reverse(), plan, trip).join()).toContain('collected before it is bought');
});
