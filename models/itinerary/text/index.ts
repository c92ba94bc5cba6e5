export { MAX_PASTED_TEXT_LENGTH, parseItinerary } from './parseItinerary';
export { prepareItineraryParser } from './prepareParser';
