export { parseItinerary } from './parseItinerary';
