export { buildSegmentGuide, buildTripGuide } from './guides';
export { findUsableTicket, listHeldPurchases, listPasses } from './heldPasses';
export { labelSegment, rankWaysForPasses } from './passWays';
export { listBoardingQuestions } from './questions';
