import { buildChecklist } from '@/models/guidance';
import { evaluatePlan } from '@/models/trips';

import { buildLegDraft, buildPurchase } from './plannedTrips';
import { buildLeg, buildTrip } from './savedData';

/** Returns the saved data of a trip with a plan in use. It starts on Friday 5 March 2027, in the regular season. */
export function buildChecklistTrip(legTexts, { startDate = '2027-03-05', seat, ...fields } = {}) {
  const legs = legTexts.map((legText, order) =>
    buildLeg({ ...buildLegDraft(legText, { startDate, seat }), id: `leg-${order}`, order }),
  );
  return { trips: [buildTrip({ startDate, isPlanInUse: true, ...fields })], legs };
}

export function changeLeg({ trips, legs }, legIndex, changes) {
  return { trips, legs: legs.map((leg, index) => (index === legIndex ? { ...leg, ...changes } : leg)) };
}

export const changeTrip = ({ trips, legs }, changes) => ({ trips: [{ ...trips[0], ...changes }], legs });

export function readChecklist({ trips: [trip], legs }, { today = '2027-01-15', paysByIcCard = true } = {}) {
  const plan = evaluatePlan(legs, trip.purchases, { ...trip, today });
  return { trip, plan, items: buildChecklist(plan, trip, today, paysByIcCard) };
}

/** Two weeks from Narita and back, with a 7-day national pass from day 4 that is collected at Tokyo. */
export const buildTwoWeekTrip = (fields = {}) =>
  buildChecklistTrip(
    [
      '1 narita-airport-terminal-1>tokyo narita-express',
      '2 shibuya>asakusa',
      '4 tokyo>kanazawa kagayaki',
      '5 kanazawa>shirakawa-go',
      '5 shirakawa-go>kanazawa',
      '6 kanazawa>kyoto',
      '7 kyoto>nara local',
      '7 nara>kyoto local',
      '8 kyoto>hiroshima hikari+sakura',
      '9 hiroshima>shin-osaka sakura',
      '10 shin-osaka>odawara hikari',
      '12 odawara>shinjuku romancecar',
      '14 shinjuku>narita-airport-terminal-1 narita-express',
    ],
    { adults: 2, passStartDate: '2027-03-08', purchases: [buildPurchase('jrp-ord-7', 4)], ...fields },
  );
