export { listComparedProducts } from './legacy/comparedProducts';
export { searchPlan } from './legacy/findPlan';
export { searchBestPlan } from './planner';
export { findAdvice, searchAdvice } from './searchAdvice';
