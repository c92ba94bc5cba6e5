import { searchAdvice } from '@/models/plan';
import { runTask } from '@/utils/task';

export const findAdvice = (legs, terms) => runTask(searchAdvice(legs, terms));
