import type { ScreenState } from '../support/screenState';
import { renameTrip } from '../support/storageFaults';

// prettier-ignore
export const FORMS_STATES: ScreenState[] = [
  { name: 'Trip menu', url: '/', steps: ['Options for Spring'], text: 'Duplicate' },
  { name: 'Rename trip', url: '/', steps: [(page) => renameTrip(page, 'Spring', '')], text: 'Rename trip' },
  { name: 'Delete trip', url: '/', steps: ['Options for Spring', 'Delete'], text: 'Delete this trip?' },
  { name: 'New trip, invalid', url: '/trips/new', steps: ['Save trip'], text: 'Pass length' },
  { name: 'Edit trip', url: '/trips/family/edit', text: 'Pass length' },
  { name: 'New trip, under-sixes and a past date', url: '/trips/new', steps: ['Add children under 6', (page) => page.getByLabel('Start date').fill('2027-01-01')], text: 'This date has passed' },
  { name: 'Discard changes', url: '/trips/new', steps: ['More adults', 'Back'], text: 'Discard your changes?' },
  { name: 'Add leg, empty', url: '/trips/empty/legs/new', text: 'Return journey' },
  { name: 'Add leg', url: '/trips/empty/legs/new?from=tokyo&to=kyoto', steps: [(page) => page.getByRole('switch').tap()], text: 'The way back costs' },
  { name: 'Add leg, not covered', url: '/trips/empty/legs/new?from=tokyo&to=naha-airport', text: 'covered yet' },
  { name: 'Edit leg, own fare', url: '/trips/family/legs/bus', steps: [(page) => page.getByLabel('Adult fare').fill('')], text: 'Your own fare' },
];
