export { QuickVerdictScreen as default } from '@/components/itinerary/lazyScreens';
