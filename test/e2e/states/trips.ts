import { buildClassicTrip } from '@/test/support/classicTrip';

import type { ScreenState } from '../support/screenState';

// prettier-ignore
export const TRIPS_STATES: ScreenState[] = [
  { name: 'Trips, empty', url: '/', savedData: {}, text: 'No trips yet' },
  { name: 'Trips', url: '/', text: 'Buy the pass' },
  { name: 'Quick verdict, empty', url: '/quick', text: 'Start where you land' },
  { name: 'Quick verdict', url: '/quick', steps: ['Add Narita Airport', 'Add Tokyo', 'Add Kyoto'], text: 'for 1 adult' },
  { name: 'Trip detail', url: '/trips/trip-1', text: 'for 1 adult' },
  { name: 'Trip detail, plan in use', url: '/trips/family', steps: ['Use this plan'], text: 'Your plan, for' },
  { name: 'Trip detail, better plan', url: '/trips/trip-1', savedData: buildClassicTrip(undefined, { isPlanInUse: true }), text: 'Another plan saves' },
  { name: 'Trip detail, family', url: '/trips/family', text: 'for 4 adults' },
  { name: 'Trip detail, empty', url: '/trips/empty', text: 'No legs yet' },
  { name: 'Trip detail, unpriced', url: '/trips/unpriced', text: 'Choose a route again' },
  { name: 'Trip detail, deleted', url: '/trips/deleted', text: 'This trip is no longer here' },
  { name: 'Leg menu', url: '/trips/trip-1', steps: ['Options for Tokyo to Kyoto'], text: 'Move up' },
];
