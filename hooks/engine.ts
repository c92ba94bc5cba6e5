// The models that read bundled rail content. Screens reach them only through useEngine(), which loads this on demand.
export * from '@/models/content';
export * from '@/models/passes';
export * from '@/models/segments';
export * from '@/models/trips';
export * from '@/models/guidance';
export * from '@/models/plan';
export * from '@/models/itinerary';
