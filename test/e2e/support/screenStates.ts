import type { Page } from '@playwright/test';

import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { buildOwnFareLeg, buildTrip, type SavedDataParts } from '@/test/support/savedData';

import { renameTrip, setStorageFault } from './storageFaults';
import { pickBackup, tapButton } from './tripScreens';

interface ScreenState {
  name: string;
  url: string;
  /** Defaults to `SAMPLE_DATA`. */
  savedData?: SavedDataParts | string;
  /** Run in order. A string taps the button of that name. */
  steps?: (string | ((page: Page) => Promise<unknown>))[];
  /** Visible once the state is reached. */
  text: string;
}

const classicTrip = buildClassicTrip(undefined, { allowsRerouting: false });
const familyTrip = buildClassicTrip([1, 3, 5, 6, 9], {
  id: 'family',
  name: 'Cherry blossom with the grandparents and all of the children',
  adults: 4,
  children: 2,
});

export const SAMPLE_DATA = {
  trips: [
    ...classicTrip.trips,
    ...familyTrip.trips,
    buildTrip({ id: 'empty', name: 'Autumn' }),
    buildTrip({ id: 'unpriced', name: 'Last year', startDate: '2027-03-05' }),
  ],
  legs: [
    ...classicTrip.legs,
    ...familyTrip.legs.map((leg) => ({ ...leg, tripId: 'family' })),
    buildOwnFareLeg({ id: 'bus', tripId: 'family', date: '2027-03-14' }),
    buildRouteLeg('tokyo~withdrawn-service~kyoto', 1, { tripId: 'unpriced' }),
  ],
  settings: { homeCurrency: 'EUR', rateToYen: 161.5 },
  starredPhraseIds: ['where-toilet'],
  guideProgress: { 'call-ambulance': [0] },
  recentPairs: [{ fromStationId: 'tokyo', toStationId: 'kyoto' }],
};

const CHECKER_URL = '/checker?from=tokyo&to=kyoto';

const fillSearch = (query: string) => (page: Page) => page.getByRole('searchbox').fill(query);

/** `result` is a position's coordinates, or the code of a GeolocationPositionError. */
const openNearby = (result) => async (page: Page) => {
  await page.evaluate(({ coords, code }) => {
    navigator.permissions.query = async () => ({ state: code === 1 ? 'denied' : 'granted' });
    navigator.geolocation.getCurrentPosition = (onPosition, onError) =>
      coords ? onPosition({ coords }) : onError({ code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 });
  }, result);
  await tapButton(page, 'Nearby station');
};

// prettier-ignore
export const SCREEN_STATES: ScreenState[] = [
  { name: 'Trips, empty', url: '/', savedData: {}, text: 'No trips yet' },
  { name: 'Trips', url: '/', text: 'Buy the pass' },
  { name: 'Trip menu', url: '/', steps: ['Options for Spring'], text: 'Duplicate' },
  { name: 'Rename trip', url: '/', steps: [(page) => renameTrip(page, 'Spring', '')], text: 'Rename trip' },
  { name: 'Delete trip', url: '/', steps: ['Options for Spring', 'Delete'], text: 'Delete this trip?' },
  { name: 'New trip, invalid', url: '/trips/new', steps: ['Save trip'], text: 'Pass length' },
  { name: 'Edit trip', url: '/trips/family/edit', text: 'Pass length' },
  { name: 'Discard changes', url: '/trips/new', steps: ['More adults', 'Back'], text: 'Discard your changes?' },
  { name: 'Quick verdict, empty', url: '/quick', text: 'Start where you land' },
  { name: 'Quick verdict', url: '/quick', steps: ['Add Narita Airport', 'Add Tokyo', 'Add Kyoto'], text: 'cheaper plan' },
  { name: 'Trip detail', url: '/trips/trip-1', text: 'A cheaper plan' },
  { name: 'Trip detail, family', url: '/trips/family', text: 'A cheaper plan' },
  { name: 'Trip detail, empty', url: '/trips/empty', text: 'No legs yet' },
  { name: 'Trip detail, unpriced', url: '/trips/unpriced', text: 'Choose a route again' },
  { name: 'Trip detail, deleted', url: '/trips/deleted', text: 'This trip is no longer here' },
  { name: 'Leg menu', url: '/trips/trip-1', steps: ['Options for Tokyo to Kyoto'], text: 'Move up' },
  { name: 'Add leg, empty', url: '/trips/empty/legs/new', text: 'Return journey' },
  { name: 'Add leg', url: '/trips/empty/legs/new?from=tokyo&to=kyoto', steps: [(page) => page.getByRole('switch').tap()], text: 'The way back costs' },
  { name: 'Add leg, not covered', url: '/trips/empty/legs/new?from=kanazawa&to=shirakawa-go', text: 'covered yet' },
  { name: 'Edit leg, own fare', url: '/trips/family/legs/bus', steps: [(page) => page.getByLabel('Adult fare').fill('')], text: 'Your own fare' },
  { name: 'Verdict', url: '/trips/trip-1/verdict', text: 'A cheaper plan' },
  { name: 'Verdict, family', url: '/trips/family/verdict', text: 'A cheaper plan' },
  { name: 'Approximate fare', url: '/trips/trip-1/verdict', savedData: buildClassicTrip([400, 401]), steps: [(page) => page.getByLabel('Why is this approximate?').tap()], text: 'Why this fare is approximate' },
  { name: 'Verdict, empty', url: '/trips/empty/verdict', text: 'Add legs to see a verdict' },
  { name: 'Plan', url: '/trips/trip-1/plan', text: 'What to buy' },
  { name: 'Plan, family', url: '/trips/family/plan', text: 'What to buy' },
  { name: 'Plan, empty', url: '/trips/empty/plan', text: 'Add legs to see a plan' },
  { name: 'Compared products', url: '/trips/trip-1/plan', steps: [(page) => page.getByText('What was compared').tap()], text: 'Hakone Freepass' },
  { name: 'Stopover request', url: '/trips/trip-1/plan', steps: ['Ask for it in Japanese: Stopover ticket, Hiroshima to Tokyo'], text: 'Please point' },
  { name: 'Card checker, empty', url: '/checker', text: 'Which card works?' },
  { name: 'Card checker', url: CHECKER_URL, text: 'Recommended' },
  { name: 'Route filter', url: CHECKER_URL, steps: ['Filter: All trains'], text: 'Which trains?' },
  { name: 'Add to trip', url: CHECKER_URL, steps: [(page) => page.getByText('Add to trip').first().tap()], text: 'Add to which trip?' },
  { name: 'Station picker', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('fushimi inari')], text: 'Best matches' },
  { name: 'Station picker, no match', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('qwertyuiop')], text: 'No match' },
  { name: 'How to ride', url: '/ride?segmentId=kyoto~hikari-okayama~shin-osaka~sakura~hiroshima&children=1', text: 'Ask on the way' },
  { name: 'Nearby', url: '/checker', steps: [openNearby({ coords: { latitude: 35.7148, longitude: 139.7967 } })], text: 'Asakusa' },
  { name: 'Nearby, too far', url: '/checker', steps: [openNearby({ coords: { latitude: 51.5, longitude: 0 } })], text: 'No covered station' },
  { name: 'Nearby, denied', url: '/nearby', savedData: { wasLocationAsked: true }, text: 'see your location' },
  { name: 'Nearby, switched off', url: '/checker', steps: [openNearby({ code: 2 })], text: 'Location is switched off' },
  { name: 'Nearby, timeout', url: '/checker', steps: [openNearby({ code: 3 })], text: 'taking too long' },
  { name: 'Survival kit', url: '/kit', text: 'Starred phrases' },
  { name: 'Survival kit, results', url: '/kit', steps: [fillSearch('refund')], text: 'What to say' },
  { name: 'Survival kit, no match', url: '/kit', steps: [fillSearch('qwertyuiop')], text: 'No match' },
  { name: 'Category', url: '/help/categories/lost-ticket', text: 'What to say' },
  { name: 'Guide', url: '/help/guides/call-ambulance', text: 'Clear ticks' },
  { name: 'Phrase', url: '/help/phrases/entered-by-mistake', text: 'How to say it' },
  { name: 'Phrase with a station', url: '/help/phrases/train-stops-at', text: 'Hiroshima' },
  { name: 'Signs', url: '/help/signs', text: 'What is it about?' },
  { name: 'Emergency numbers', url: '/help/numbers', text: 'Call 119' },
  { name: 'Show to staff', url: '/help/numbers', steps: ['Ask someone to call 119', (page) => page.getByRole('radio').first().tap()], text: 'Please point' },
  { name: 'Settings', url: '/settings', text: 'Fare data' },
  { name: 'Currency picker', url: '/settings', steps: ['My currency: Euro'], text: 'US dollar' },
  { name: 'Import preview', url: '/settings', steps: [(page) => pickBackup(page, 'test/fixtures/backup-v1.json')], text: 'Add from this backup?' },
  { name: 'Import refused', url: '/settings', savedData: {}, steps: [(page) => pickBackup(page, 'assets/images/icon.png')], text: 'Nothing was imported' },
  { name: 'Data sources', url: '/sources', text: 'Check the price before you pay' },
  { name: 'Unknown link', url: '/not-found', text: 'There is no such page' },
  { name: 'Damaged data', url: '/', savedData: '{"trips":', text: 'Your saved data is damaged' },
  { name: 'Reset data', url: '/', savedData: '{"trips":', steps: ['Reset my data'], text: 'Reset your data?' },
  { name: 'Data from a newer version', url: '/', savedData: '{"formatVersion":999}', text: 'Update Tabifare' },
  { name: 'Unreadable storage', url: '/', steps: [(page) => setStorageFault(page, 'unreadable'), (page) => page.reload()], text: 'could not be opened' },
  { name: 'Full storage', url: '/', steps: [(page) => setStorageFault(page, 'full'), (page) => renameTrip(page, 'Spring', 'Summer')], text: 'Changes not saved' },
];
