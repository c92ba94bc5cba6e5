export { searchAdvice } from './searchAdvice';
