import { buildChecklistTrip, buildTwoWeekTrip, changeLeg } from '@/test/support/checklistTrips';
import { buildPurchase } from '@/test/support/plannedTrips';
import { getRideUrl } from '@/test/support/rideTrips';

import type { ScreenState } from '../support/screenState';

const url = '/trips/trip-1/checklist';
const TWO_WEEKS = buildTwoWeekTrip();
const FAMILY_RIDE = buildChecklistTrip(['1 shinjuku>kyoto hikari'], {
  adults: 2,
  seatedInfants: 1,
  hasLargeSuitcase: true,
});
const UNDER_WAY = changeLeg(
  buildChecklistTrip(['1 shinjuku>kyoto hikari', '1 kyoto>nara local', '2 kyoto>hiroshima'], {
    startDate: '2027-01-15',
    purchases: [buildPurchase('jrp-ord-7', 1, { startDate: '2027-01-15', isBought: true })],
  }),
  0,
  { departureTime: '21:03', carNumber: '7', seatNumber: '12A', note: 'Buy a bento first' },
);

const tapRow = (title) => (page) => page.getByText(title, { exact: true }).tap();

// prettier-ignore
export const CHECKLIST_STATES: ScreenState[] = [
  { name: 'Checklist', url, savedData: TWO_WEEKS, text: 'Book first' },
  { name: 'Checklist, empty', url: '/trips/empty/checklist', text: 'Nothing to do yet' },
  { name: 'Checklist, a purchase', url, savedData: TWO_WEEKS, steps: [tapRow('Buy the Japan Rail Pass (Ordinary)')], text: 'Sales usually open' },
  { name: 'Checklist, a booking', url, savedData: FAMILY_RIDE, steps: [tapRow(/^Reserve .* to Kyoto/)], text: 'Advance fares' },
  { name: 'Checklist, a staff card over a booking', url, savedData: FAMILY_RIDE, steps: [tapRow(/^Reserve .* to Kyoto/), 'Show to staff'], text: 'Please point' },
  { name: 'Ticket office card', url, savedData: TWO_WEEKS, steps: ['Ticket office card'], text: 'For the JR ticket office' },
  { name: 'Today', url: '/', savedData: UNDER_WAY, text: 'Next ride' },
  { name: 'Time, seat and note', url: getRideUrl(1), savedData: UNDER_WAY, steps: ['Time, seat and note'], text: 'Departure time' },
  { name: 'Something went wrong', url: getRideUrl(0), savedData: UNDER_WAY, steps: ['Something went wrong'], text: 'On which ride?' },
];
