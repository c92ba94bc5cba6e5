import type { ScreenState } from '../support/screenState';

const CHECKER_URL = '/checker?from=tokyo&to=kyoto';

// prettier-ignore
export const CHECKER_STATES: ScreenState[] = [
  { name: 'Card checker, empty', url: '/checker', text: 'Which card works?' },
  { name: 'Card checker', url: CHECKER_URL, text: 'Recommended' },
  { name: 'Route filter', url: CHECKER_URL, steps: ['Filter: All trains'], text: 'Which trains?' },
  { name: 'Add to trip', url: CHECKER_URL, steps: [(page) => page.getByText('Add to trip').first().tap()], text: 'Add to which trip?' },
  { name: 'How to ride', url: '/ride?segmentId=kyoto~hikari-okayama~shin-osaka~sakura~hiroshima&children=1', text: 'Ask on the way' },
];
