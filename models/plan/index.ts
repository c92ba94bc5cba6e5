export { searchBestPlan } from './planner';
export { findAdvice, searchAdvice } from './searchAdvice';
