export { evaluatePlan } from './evaluation/evaluatePlan';
export { evaluateSegment } from './evaluation/evaluateSegment';
export { isSameStationWalk } from './ownFares';
export { addBoughtProduct, adoptPlan, applyFix, dropPlan, removePurchase, setBought } from './planEdits';
export { assessInSteps, assessTrip } from './verdict/assessTrip';
