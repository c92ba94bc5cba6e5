import { MAX_TICKS_PER_TRIP } from '@/constants/limits';
import { applyTicks, buildTripGuide, tickItem } from '@/models/guidance';
import {
  buildChecklistTrip,
  buildTwoWeekTrip,
  changeLeg,
  changeTrip,
  readChecklist,
} from '@/test/support/checklistTrips';

const isKind = (kind) => (item) => item.kind === kind;

function tick(savedData, isTarget, isDone = true) {
  const { trip, items } = readChecklist(savedData);
  return changeTrip(savedData, tickItem(trip, items.find(isTarget), isDone).fields);
}

function listStates(savedData, kind = 'book', options) {
  const items = readChecklist(savedData, options).items.filter(isKind(kind));
  return items.map(({ isDone, hasChanged }) =>
    [isDone ? 'done' : 'open', hasChanged && 'changed'].filter(Boolean).join(' '),
  );
}

describe('the tick of Tokyo to Kyoto on day 2', () => {
  const ticked = tick(buildChecklistTrip(['2 tokyo>kyoto hikari']), isKind('book'));
  const { checklistTicks } = ticked.trips[0];
  const withLegs = (legTexts) => buildChecklistTrip(legTexts, { checklistTicks });

  test.each([
    ['a new name', changeTrip(ticked, { name: 'Autumn' })],
    ['a note', changeLeg(ticked, 0, { note: 'Window' })],
    ['a new leg id, as after a backup', changeLeg(ticked, 0, { id: 'imported' })],
    ['a leg added before it', withLegs(['1 shibuya>ginza', '2 tokyo>kyoto hikari'])],
    ['a connecting train added to its leg', withLegs(['2 kanda>kyoto hikari'])],
    ['"no" to the suitcase question', changeTrip(ticked, { hasLargeSuitcase: false })],
  ])('survives %s', (_name, savedData) => {
    expect(listStates(savedData)).toEqual(['done']);
  });

  test.each([
    ['another day', withLegs(['3 tokyo>kyoto hikari'])],
    ['another train', withLegs(['2 tokyo>kyoto nozomi'])],
    ['another destination', withLegs(['2 tokyo>shin-osaka hikari'])],
    ['another class', changeLeg(ticked, 0, { seat: 'green' })],
    ['another traveller', changeTrip(ticked, { adults: 2 })],
    ['a large suitcase', changeTrip(ticked, { hasLargeSuitcase: true })],
  ])('says that it changed after %s', (_name, savedData) => {
    expect(listStates(savedData)).toEqual(['open changed']);
  });

  test('stays with its day when the same ride is added on an earlier one', () => {
    expect(listStates(withLegs(['1 tokyo>kyoto hikari', '2 tokyo>kyoto hikari']))).toEqual(['open', 'done']);
  });

  test('is replaced when the moved item is ticked again', () => {
    const [trip] = tick(withLegs(['3 tokyo>kyoto hikari']), isKind('book')).trips;
    expect(Object.keys(trip.checklistTicks)).toHaveLength(1);
  });

  test('is read from the text that this release stores', () => {
    const storedTicks = { 'book|tokyo|kyoto|2027-03-06': 'hikari,kyoto,reserved,false||1+0' };
    expect(listStates(changeTrip(ticked, { checklistTicks: storedTicks }))).toEqual(['done']);
  });

  test('turns the leg’s buy step into a booked one', () => {
    const { plan, trip, items } = readChecklist(ticked);
    const { steps, bookings } = applyTicks(buildTripGuide(plan, 0, trip, { paysByIcCard: true }), items);
    expect([steps.filter(isKind('buy')).map(({ isBooked }) => isBooked), bookings]).toEqual([[true], []]);
  });
});

test('a tick survives switching from an IC card to paper', () => {
  const ticked = tick(buildChecklistTrip(['1 narita-airport-terminal-1>tokyo narita-express']), isKind('book'));
  expect(listStates(ticked, 'book', { paysByIcCard: false })).toEqual(['done']);
});

test('a trip keeps no more ticks than a backup can hold', () => {
  const checklistTicks = Object.fromEntries(
    Array.from({ length: MAX_TICKS_PER_TRIP }, (_, index) => [`old-${index}`, '']),
  );
  const ticked = tick(buildChecklistTrip(['1 tokyo>kyoto hikari'], { checklistTicks }), isKind('book'));
  expect([Object.keys(ticked.trips[0].checklistTicks).length, listStates(ticked)]).toEqual([
    MAX_TICKS_PER_TRIP,
    ['done'],
  ]);
});

describe('a purchase', () => {
  const savedData = buildTwoWeekTrip();
  const isBought = ({ trips }) => trips[0].purchases[0].isBought;

  test('is bought once its item is ticked', () => {
    expect(isBought(tick(savedData, isKind('buy')))).toBe(true);
  });

  test('that is bought has its item ticked', () => {
    const purchases = savedData.trips[0].purchases.map((purchase) => ({ ...purchase, isBought: true }));
    expect(listStates(changeTrip(savedData, { purchases }), 'buy')).toEqual(['done']);
  });

  test('is bought once it is collected', () => {
    expect(isBought(tick(savedData, isKind('collect')))).toBe(true);
  });

  test('is no longer collected once it is not bought', () => {
    expect(listStates(tick(tick(savedData, isKind('collect')), isKind('buy'), false), 'collect')).toEqual(['open']);
  });

  test('stays bought, and says that it changed, when the party grows', () => {
    expect(listStates(changeTrip(tick(savedData, isKind('buy')), { adults: 3 }), 'buy')).toEqual(['done changed']);
  });
});
