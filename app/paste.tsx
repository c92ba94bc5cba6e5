export { PasteScreen as default } from '@/components/itinerary/lazyScreens';
