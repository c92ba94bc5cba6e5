import { fillSearch, type ScreenState } from '../support/screenState';

const CHECKER_URL = '/checker?from=tokyo&to=kyoto';

// prettier-ignore
export const STATIONS_STATES: ScreenState[] = [
  { name: 'Station picker', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('fushimi inari')], text: 'Best matches' },
  { name: 'Station picker, no match', url: CHECKER_URL, steps: ['To: Kyoto', fillSearch('qwertyuiop')], text: 'No match' },
];
