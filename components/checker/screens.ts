// One chunk holds both screens, which keeps the components that they share out of the start-up script.
export { RideScreen } from '@/components/ride/RideScreen';

export { CheckerScreen } from './CheckerScreen';
