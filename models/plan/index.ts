export { listComparedProducts } from './legacy/comparedProducts';
export { searchPlan } from './legacy/findPlan';
