export { evaluatePlan } from './evaluation/evaluatePlan';
export { isSameStationWalk } from './ownFares';
export { addBoughtProduct, adoptPlan, applyFix, dropPlan, removePurchase } from './planEdits';
export { assessInSteps } from './verdict/assessTrip';
