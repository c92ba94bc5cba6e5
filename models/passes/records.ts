export type * from '@/models/plan/legacy/records';
