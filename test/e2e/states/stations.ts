import { fillSearch, type ScreenState } from '../support/screenState';

const CHECKER_URL = '/checker?from=tokyo&to=kyoto';

// prettier-ignore
export const STATIONS_STATES: ScreenState[] = [
  { name: 'Station picker', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('fushimi inari')], text: 'Best matches' },
  { name: 'Station picker, last stretch', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('ishigaki')], text: 'is not in the fare' },
  { name: 'Station picker, similar names', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('Kushiro Zoo')], text: 'Similar names' },
  { name: 'Station picker, not covered', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('qwertyuiop')], text: 'Not covered' },
];
