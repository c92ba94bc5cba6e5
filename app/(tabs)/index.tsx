export { TripListScreen as default } from '@/components/trips/TripListScreen';
