export type { CityZone } from '@/models/content/schemas/jrFares';
