import { fillSearch, type ScreenState } from '../support/screenState';

// prettier-ignore
export const KIT_STATES: ScreenState[] = [
  { name: 'Survival kit', url: '/kit', text: 'Starred phrases' },
  { name: 'Survival kit, results', url: '/kit', steps: [fillSearch('refund')], text: 'Can I get a refund' },
  { name: 'Survival kit, no match', url: '/kit', steps: [fillSearch('qwertyuiop')], text: 'No match' },
  { name: 'Category', url: '/help/categories/lost-ticket', text: 'What to say' },
  { name: 'Guide', url: '/help/guides/call-ambulance', text: 'Clear ticks' },
  { name: 'Guide, with damaged data', url: '/help/guides/gate-closed', savedData: '{"trips":', steps: [(page) => page.getByRole('checkbox').first().tap()], text: 'Ticks are not saved' },
  { name: 'Phrase', url: '/help/phrases/entered-by-mistake', text: 'How to say it' },
  { name: 'Phrase with a station', url: '/help/phrases/train-stops-at', text: 'Hiroshima' },
  { name: 'Signs', url: '/help/signs', text: 'What is it about?' },
  { name: 'Emergency numbers', url: '/help/numbers', text: 'Call 119' },
  { name: 'Show to staff', url: '/help/numbers', steps: ['Ask someone to call 119', (page) => page.getByRole('radio').first().tap()], text: 'Please point' },
  { name: 'Show to staff, a question', url: '/help/phrases/lost-ticket', steps: ['Show to staff', (page) => page.getByRole('radio').first().tap()], text: 'I got on at' },
  { name: 'Phrase with a seat', url: '/help/phrases/my-seat?car=7', text: 'Seat number' },
  { name: 'Phrase, station prompt', url: '/help/phrases/boarded-at', steps: ['Choose a station', fillSearch('Ueno')], text: 'Or pick a station' },
  { name: 'Phrase, text prompt', url: '/help/phrases/my-seat', steps: ['Fill in the blank'], text: 'Continue' },
];
