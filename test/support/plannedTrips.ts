import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { findProduct } from '@/models/passes';
import { findSegments } from '@/models/segments';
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
  const search = findSegments({ ...fields, traveller: 'adult', trainIds, operatorIds });
  if (search.kind !== 'found') throw new Error(`No segment for legText "${legText}": ${search.kind}`);
  return { ...fields, kind: 'route', segmentId: search.choices[0].segment.id, isReturn: false };
}

/** Each of `legInputs` is a text for `buildLegDraft` or a leg draft. Returns the arguments of `findAdvice`. */
export function buildPlanInput(legInputs, { seat, operatorIds, ...overrides } = {}) {
  const terms = { ...DEFAULT_SETTINGS, today: '2027-02-20', ...overrides };
  const drafts = legInputs.map((input) =>
    typeof input === 'string' ? buildLegDraft(input, { startDate: terms.startDate, seat, operatorIds }) : input,
  );
  return [drafts, terms];
}

const getTripDate = (dayNumber: number) => addIsoDays(DEFAULT_SETTINGS.startDate, dayNumber - 1);

/** Builds the purchase of a pass or visitor ticket that starts on the 1-based `dayNumber` of the default trip. */
export function buildPurchase(productId: string, dayNumber = 1, overrides = {}) {
  const kind = findProduct(productId)?.kind ?? 'pass';
  return { kind, productId, startDate: getTripDate(dayNumber), isBought: false, ...overrides };
}

/** Builds the purchase of one JR ticket for the legs `legTexts`, from the day of the first. */
export function buildStopoverPurchase(legTexts: string[], overrides = {}) {
  const legs = legTexts.map((legText) => buildLegDraft(legText));
  const segmentIds = legs.map(({ segmentId }) => segmentId);
  return { kind: 'stopover_ticket', segmentIds, startDate: legs[0].date, isBought: false, ...overrides };
}

/** Returns the saved data of the default trip with one leg for each of `legTexts`. */
export function buildSavedTrip(legTexts: string[], overrides = {}) {
  const legs = legTexts.map((legText, order) => buildLeg({ ...buildLegDraft(legText), order }));
  return { trips: [buildTrip({ ...DEFAULT_SETTINGS, ...overrides })], legs };
}
