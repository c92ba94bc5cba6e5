// One chunk holds all that words the steps and bookings of a ride, which keeps that wording out of the start-up script.
export { ChecklistScreen } from '@/components/checklist/ChecklistScreen';
export { RideScreen } from '@/components/ride/RideScreen';
export { LegBookingSheet } from '@/components/today/LegBookingSheet';
export { TodayCard } from '@/components/today/TodayCard';

export { CheckerScreen } from './CheckerScreen';
