import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { buildSegmentGuide } from '@/models/guidance';

import { findSegment } from '../guides';

export function guideJourney(journey, { date, seat, passId, hasLargeSuitcase, ...party } = {}) {
  const options = { party: { ...TRIP_DEFAULTS, ...party }, paysByIcCard: true, hasLargeSuitcase };
  return buildSegmentGuide(findSegment(journey, { date, seat }), passId ? [passId] : [], options);
}

export const getBooking = (journey, options) => guideJourney(journey, options).bookings[0];
