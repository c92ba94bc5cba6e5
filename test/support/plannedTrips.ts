import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { findSegments } from '@/models/segments';
import { priceLeg } from '@/models/trips/legPricing';
import { addIsoDays } from '@/utils/dates';

import { buildLeg, buildTrip } from './savedData';

const DEFAULT_SETTINGS = { ...TRIP_DEFAULTS, startDate: '2027-03-05' };

/** Parses `day from>to [trains]`, where trains are joined by `+`, and `local` means no train with a surcharge. */
export function buildLegDraft(
  legText: string,
  { startDate = DEFAULT_SETTINGS.startDate, seat = 'reserved', operatorIds } = {},
) {
  const [day, journey, trains] = legText.split(' ');
  const [fromStationId, toStationId] = journey.split('>');
  const fields = { fromStationId, toStationId, seat, date: addIsoDays(startDate, Number(day) - 1) };
  const trainIds = trains === 'local' ? [] : trains?.split('+');
  const search = findSegments({ ...fields, traveller: 'adult', passClass: 'ordinary', trainIds, operatorIds });
  if (search.kind !== 'found') throw new Error(`No segment for legText "${legText}": ${search.kind}`);
  return { ...fields, kind: 'route', segmentId: search.choices[0].segment.id, isReturn: false };
}

/** Each of `legInputs` is a text for `buildLegDraft` or a leg draft. Returns the arguments of `findPlan`. */
export function buildPricedTrip(legInputs, { seat, operatorIds, ...overrides } = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const drafts = legInputs.map((input) =>
    typeof input === 'string' ? buildLegDraft(input, { startDate: settings.startDate, seat, operatorIds }) : input,
  );
  return [settings, drafts.map((draft) => priceLeg(draft, settings))];
}

/** Returns the saved data of the default trip with one leg for each of `legTexts`. */
export function buildSavedTrip(legTexts: string[], overrides = {}) {
  const legs = legTexts.map((legText, order) => buildLeg({ ...buildLegDraft(legText), order }));
  return { trips: [buildTrip({ ...DEFAULT_SETTINGS, ...overrides })], legs };
}
