export { findSegments, getSegment } from './findSegments';
export { listOperatorIds } from './queryFilters';
export { reverseSegmentId } from './segmentId';
export { listTrainsBetween } from './trains';
export { listWarmUpTasks } from './warmUp';
