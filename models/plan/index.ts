export { estimateBestPlan, searchBestPlan } from './planner';
export { findAdvice, searchAdvice } from './searchAdvice';
export { listProductGroups as listComparedProducts } from '@/models/passes';
