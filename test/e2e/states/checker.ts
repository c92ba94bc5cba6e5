import { getRideUrl, KYUSHU_TRIP, STOPOVER_TRIP } from '@/test/support/rideTrips';

import type { ScreenState } from '../support/screenState';

const CHECKER_URL = '/checker?from=tokyo&to=kyoto';
const BUS_URL = '/ride?segmentId=kanazawa~local.shirakawa-go-kanazawa-bus~shirakawa-go';

// prettier-ignore
export const CHECKER_STATES: ScreenState[] = [
  { name: 'Card checker, empty', url: '/checker', text: 'Which card works?' },
  { name: 'Card checker', url: CHECKER_URL, text: 'Recommended' },
  { name: 'Card checker, across the sea', url: '/checker?from=tokyo&to=naha-airport', text: 'Flight:' },
  { name: 'Card checker, out of season', url: '/checker?from=takayama&to=kamikochi', text: 'Not running on this day' },
  { name: 'Card checker, by bus', url: '/checker?from=kyoto&to=shirakawa-go', text: 'booking required' },
  { name: 'Route filter', url: CHECKER_URL, steps: ['Filter: All ways'], text: 'Which ways?' },
  { name: 'Add to trip', url: CHECKER_URL, steps: [(page) => page.getByText('Add to trip').first().tap()], text: 'Add to which trip?' },
  { name: 'How to ride', url: '/ride?segmentId=kyoto~hikari-okayama~shin-osaka~sakura~hiroshima&children=1', text: 'Ask on the way' },
  { name: 'Pass picker', url: CHECKER_URL, steps: [(page) => page.getByText('My pass').tap()], text: 'JR regional passes' },
  { name: 'How to ride, fare', url: `${BUS_URL}&adults=2`, steps: [(page) => page.getByText('The fare', { exact: true }).tap()], text: 'One adult' },
  { name: 'How to ride, highway bus', url: BUS_URL, text: 'You must book a seat' },
  { name: 'How to ride, stopover ticket', url: getRideUrl(0), savedData: STOPOVER_TRIP, text: 'Keep the stopover ticket' },
  { name: 'How to ride, recommended plan', url: getRideUrl(0), savedData: KYUSHU_TRIP, text: 'Following the recommended plan' },
];
