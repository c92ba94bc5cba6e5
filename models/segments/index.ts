export { findPlaceSegments, findSegments, getSegment } from './findSegments';
export { listOperatorIds } from './queryFilters';
export { reverseSegmentId } from './returnJourney';
export { listTrainsBetween } from './trains';
export { listTravelHints } from './travelHints';
export { preparePricing, warmUp } from './warmUp';
