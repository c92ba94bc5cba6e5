import { buildClassicTrip } from '@/test/support/classicTrip';

import type { ScreenState } from '../support/screenState';

// prettier-ignore
export const PLAN_STATES: ScreenState[] = [
  { name: 'Verdict', url: '/trips/trip-1/verdict', text: 'Your best buy' },
  { name: 'Verdict, family', url: '/trips/family/verdict', text: 'Your best buy' },
  { name: 'Approximate fare', url: '/trips/trip-1/plan', savedData: buildClassicTrip([400, 401]), steps: [(page) => page.getByLabel('Why is this approximate?').tap()], text: 'Why this fare is approximate' },
  { name: 'Verdict, empty', url: '/trips/empty/verdict', text: 'Add legs to see a verdict' },
  { name: 'Plan', url: '/trips/trip-1/plan', text: 'What to buy' },
  { name: 'Plan, family', url: '/trips/family/plan', text: 'What to buy' },
  { name: 'Plan, empty', url: '/trips/empty/plan', text: 'Add legs to see a verdict' },
  { name: 'Runner-up', url: '/trips/family/plan', steps: [(page) => page.getByText('The national pass', { exact: true }).first().tap()], text: 'The whole trip' },
  { name: 'Pass already held', url: '/trips/trip-1/plan', steps: ['I already have a pass', 'JR East Pass'], text: 'First day of use' },
  { name: 'Compared products', url: '/trips/trip-1/plan', steps: [(page) => page.getByText('What was compared').tap()], text: 'Hakone Freepass' },
  { name: 'Stopover request', url: '/trips/trip-1/plan', steps: [(page) => page.getByText('Show at the ticket office').first().tap()], text: 'Please point' },
  { name: 'Stopover request, its meaning', url: '/trips/trip-1/plan', steps: [(page) => page.getByText('Show at the ticket office').first().tap(), 'What this says'], text: 'I will break the journey' },
];
