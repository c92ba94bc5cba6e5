import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { findPlace } from '@/models/content';
import { buildItinerary, createPlaceStop, createStop, editItinerary } from '@/models/itinerary';
import { getDayNumber } from '@/utils/tripDates';

import { buildLeg, buildTrip } from './savedData';

export const ITINERARY_TERMS = { ...TRIP_DEFAULTS, startDate: '2027-03-05', today: '2027-01-15' };

/** 15 days, 8 bases and 38 legs. */
export const GRAND_TOUR = [
  'narita-airport',
  'tokyo: - | senso-ji tokyo-skytree akihabara | meiji-shrine shibuya-crossing teamlab-planets',
  'hakone: owakudani',
  'kanazawa: - | kenroku-en',
  'takayama: -',
  'kyoto: gion | kinkaku-ji arashiyama | fushimi-inari-shrine byodo-in todai-ji',
  'hiroshima: hiroshima-peace-memorial-park',
  'miyajima: -',
  'himeji',
  'osaka: dotonbori | osaka-castle kaiyukan',
  'kansai-airport',
];

/** `id` is a place's or else a station's. */
export function buildStop(id: string) {
  const place = findPlace(id);
  return place ? createPlaceStop(place) : createStop({ stationId: id });
}

/** Parses `base: visits | visits`, with one list of visits for each night, where `-` is a free day. */
function parseStay(stayText: string) {
  const [baseId, daysText] = stayText.split(': ');
  const days = daysText?.split(' | ').map((dayText) => (dayText === '-' ? [] : dayText.split(' ').map(buildStop)));
  return { base: buildStop(baseId), days: days ?? [] };
}

/** The inverse of `parseStay`. */
export function formatStays({ stays }): string[] {
  const getId = ({ placeId, stationId, name }) => placeId ?? stationId ?? name;
  return stays.map(({ base, days }) => {
    const daysText = days.map((visits) => visits.map(getId).join(' ') || '-').join(' | ');
    return daysText ? `${getId(base)}: ${daysText}` : getId(base);
  });
}

/** Formats each leg as `day from>to`. */
export function formatLegs(itinerary): string[] {
  return itinerary.legs.map((leg) => {
    const dayNumber = getDayNumber(itinerary, leg.date);
    return `${dayNumber} ${leg.fromPlaceId ?? leg.fromStationId}>${leg.toPlaceId ?? leg.toStationId}`;
  });
}

/** Applies `edit` to the first stop with the place or station `id`. */
export function editStop(itinerary, id: string, edit) {
  const stops = itinerary.stays.flatMap(({ base, days }) => [base, ...days.flat()]);
  return editItinerary(itinerary, { ...edit, stop: stops.find((stop) => (stop.placeId ?? stop.stationId) === id) });
}

export function parseStays(stayTexts: string[], settings = {}) {
  return buildItinerary(stayTexts.map(parseStay), { ...ITINERARY_TERMS, ...settings });
}

/** Returns the saved data of the default trip with the legs of `stayTexts`. */
export function buildSavedItinerary(stayTexts: string[], tripOverrides = {}) {
  const trip = buildTrip({ startDate: ITINERARY_TERMS.startDate, ...tripOverrides });
  return { trips: [trip], legs: parseStays(stayTexts, trip).legs.map((leg) => buildLeg({ ...leg, tripId: trip.id })) };
}
