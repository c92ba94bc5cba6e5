export { searchBestPlan } from './planner';
export { searchAdvice } from './searchAdvice';
