export { listComparedProducts } from './comparedProducts';
export { searchPlan } from './findPlan';
