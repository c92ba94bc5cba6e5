export { judgeTrip } from './judgement';
export { priceLeg } from './legPricing';
export { buildQuickTrip, suggestTripName } from './quickTrip';
export { createStop } from './stops';
export { getUncoveredYen } from './legacyVerdict';
