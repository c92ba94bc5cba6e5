import { buildClassicTrip } from '@/test/support/classicTrip';
import { buildSavedItinerary, GRAND_TOUR } from '@/test/support/itineraries';

import type { ScreenState } from '../support/screenState';

const grandTour = buildSavedItinerary(GRAND_TOUR);

const readText = (text) => [(page) => page.getByLabel('Your itinerary').fill(text), 'Read my itinerary'];

// prettier-ignore
export const TRIPS_STATES: ScreenState[] = [
  { name: 'Trips, empty', url: '/', savedData: {}, text: 'No trips yet' },
  { name: 'Trips', url: '/', text: 'Buy the pass' },
  { name: 'Quick verdict, empty', url: '/quick', text: 'Start where you land' },
  { name: 'Quick verdict', url: '/quick', steps: ['Add Narita Airport', 'Add Tokyo', 'Add Kyoto'], text: 'for 1 adult' },
  { name: 'Add stops', url: '/quick', steps: ['Add Osaka', 'Search for another stop', (page) => page.getByRole('dialog').getByText('Kyoto', { exact: true }).first().tap()], text: 'Make it a day trip' },
  { name: 'Paste, empty', url: '/paste', text: 'never stored' },
  { name: 'Paste, no places', url: '/paste', steps: readText('Buy socks and an adaptor'), text: 'We found no places' },
  { name: 'Paste, ambiguous date', url: '/paste', steps: readText('4/5 Tokyo 3 nights, then Kyoto 2 nights'), text: 'can be read two ways' },
  { name: 'Pasted itinerary', url: '/paste', steps: readText('Day 1-3: Tokyo, maybe Nikko\nDay 4: Kyoto\nDay 5: Kinkakuji\nDay 6: Hiroshma'), text: 'to check' },
  { name: 'Edit days', url: '/trips/trip-1/days', savedData: grandTour, text: 'Back to Tokyo' },
  { name: 'Stop menu', url: '/trips/trip-1/days', savedData: grandTour, steps: ['Senso-ji'], text: 'Stay overnight here' },
  { name: 'Mode menu', url: '/trips/trip-1/days', steps: [(page) => page.getByRole('button', { name: /^Narita Express/ }).tap()], text: 'How will you travel?' },
  { name: 'Trip detail, folded', url: '/trips/trip-1', savedData: grandTour, text: 'for 1 adult' },
  { name: 'Change this and save', url: '/trips/trip-1', savedData: buildSavedItinerary(['osaka: -', 'hiroshima: - | - | - | - | -', 'osaka']), steps: [(page) => page.getByText(/^A change saves/).tap()], text: 'Move 1 night to Osaka' },
  { name: 'Trip detail', url: '/trips/trip-1', text: 'for 1 adult' },
  { name: 'Trip detail, plan in use', url: '/trips/family', steps: ['Use this plan'], text: 'Your plan, for' },
  { name: 'Trip detail, better plan', url: '/trips/trip-1', savedData: buildClassicTrip(undefined, { isPlanInUse: true }), text: 'Another plan saves' },
  { name: 'Trip detail, family', url: '/trips/family', text: 'for 4 adults' },
  { name: 'Trip detail, empty', url: '/trips/empty', text: 'No legs yet' },
  { name: 'Trip detail, unpriced', url: '/trips/unpriced', text: 'Choose a route again' },
  { name: 'Trip detail, deleted', url: '/trips/deleted', text: 'This trip is no longer here' },
  { name: 'Leg menu', url: '/trips/trip-1', steps: ['Options for Tokyo to Kyoto'], text: 'Move up' },
];
