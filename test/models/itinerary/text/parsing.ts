import { parseItinerary } from '@/models/itinerary/text';

export const TODAY = '2027-01-09';

export const parse = (text, options = {}) => parseItinerary(text, { today: TODAY, ...options });

export const getChoiceId = ({ placeId, stationId }) => placeId ?? stationId;

/** Lists each stop as "day id". */
export const listStops = (text) => parse(text).stops.map(({ day, choice }) => `${day} ${getChoiceId(choice)}`);

export const findStop = (text, id) => parse(text).stops.find(({ choice }) => getChoiceId(choice) === id);
