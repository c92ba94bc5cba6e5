import { screen, within } from 'expo-router/testing-library';

import { places } from '@/models/content/loader/places';
import { buildClassicTrip, buildRouteLeg } from '@/test/support/classicTrip';
import { renderApp } from '@/test/support/renderApp';
import { buildOwnFareLeg } from '@/test/support/savedData';
import { pickDate, turnSwitchOn } from '@/test/support/formEvents';
import { pressControl, pressElement, pressFirstControl, typeText } from '@/test/support/userEvents';

const TOKYO_TO_KYOTO = 'new?from=tokyo&to=kyoto';

/** Renders `/legs/{path}` of a trip from 5 March 2027, and returns a function that saves and lists the stored legs. */
async function renderEditor(path, legs = [], tripOverrides = {}) {
  const savedData = { ...buildClassicTrip([], tripOverrides), legs };
  const { readSavedData } = await renderApp({ url: `/trips/trip-1/legs/${path}`, savedData });
  return async function saveLeg() {
    await pressControl('Save leg');
    return (await readSavedData()).legsByTripId['trip-1'];
  };
}

async function pickDay(stripLabel, name) {
  const day = within(screen.getByLabelText(stripLabel)).getByRole('radio', { name });
  await pressElement(day);
}

async function typeDestination(name) {
  await pressControl(/^To: /);
  await typeText('Search stations', name);
  await pressControl(/^Use “/);
}

async function pickStation(fieldLabel, name) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await typeText('Search stations', name);
  await pressFirstControl(new RegExp(`^${name}`));
}

describe('a new leg', () => {
  test('starts where the last leg ended, on its date', async () => {
    await renderEditor('new', buildClassicTrip([1, 3]).legs);
    expect(screen.getByRole('button', { name: 'From: Kyoto' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sun 7 Mar' })).toBeChecked();
  });

  test('leaves a city from its usual station after arriving at another station', async () => {
    const legs = [buildRouteLeg('tokyo~nozomi~shin-osaka', 1, { toPlaceId: 'osaka' })];
    const saveLeg = await renderEditor('new?to=nara', legs);
    expect((await saveLeg())[1]).toMatchObject({ fromStationId: 'osaka', fromPlaceId: 'osaka' });
  });

  test('has a Green seat on a Green trip', async () => {
    const saveLeg = await renderEditor(TOKYO_TO_KYOTO, [], { passClass: 'green' });
    expect(await saveLeg()).toMatchObject([{ seat: 'green' }]);
  });

  test('stores the picked route and day', async () => {
    const saveLeg = await renderEditor(TOKYO_TO_KYOTO);
    await pressControl(/Fastest/, 'radio');
    await pickDay('Date', 'Sun 7 Mar');
    expect(await saveLeg()).toMatchObject([{ segmentId: 'tokyo~nozomi~kyoto', date: '2027-03-07' }]);
  });

  test('stores a way from another station of a chosen place', async () => {
    const saveLeg = await renderEditor('new?from=osaka&fromPlaceId=osaka&to=hiroshima');
    await pressElement(screen.getByText('Nozomi'));
    expect(await saveLeg()).toMatchObject([{ segmentId: 'shin-osaka~nozomi~hiroshima', fromPlaceId: 'osaka' }]);
  });

  test('takes the first route of a filter', async () => {
    const saveLeg = await renderEditor(TOKYO_TO_KYOTO);
    await pressControl(/Fastest/, 'radio');
    await pressControl(/^Filter/);
    await pressControl('Kodama', 'radio');
    expect(await saveLeg()).toMatchObject([{ segmentId: expect.stringContaining('kodama') }]);
  });

  test('offers no unreserved seat on the Narita Express', async () => {
    await renderEditor('new?from=narita-airport-terminal-1&to=tokyo&seat=unreserved');
    expect(screen.queryByRole('radio', { name: 'Unreserved' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Reserved' })).toBeChecked();
  });

  test('outside the pass window is flagged and can be saved', async () => {
    const saveLeg = await renderEditor(TOKYO_TO_KYOTO);
    await pressControl('Another date');
    await pickDate('Another date', '2027-03-12');
    expect(screen.getByText('Outside the pass window')).toBeOnTheScreen();
    expect(await saveLeg()).toMatchObject([{ date: '2027-03-12' }]);
  });

  test('claims no pass on a trip whose plan in use has none', async () => {
    await renderEditor(TOKYO_TO_KYOTO, [], { isPlanInUse: true });
    expect(screen.getByText('Ways to go')).toBeOnTheScreen();
    expect(screen.queryByText(/Pass covers|Days on the pass/, { includeHiddenElements: true })).toBeNull();
  });

  test('cannot have the same station twice', async () => {
    await renderEditor('new?from=tokyo&to=tokyo');
    expect(screen.getByText(/From and To are the same/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save leg' })).toBeDisabled();
  });

  test('ignores a link’s route between other stations', async () => {
    const saveLeg = await renderEditor(`${TOKYO_TO_KYOTO}&segmentId=hiroshima~sakura~shin-osaka`);
    expect(await saveLeg()).toMatchObject([{ fromStationId: 'tokyo', toStationId: 'kyoto' }]);
  });

  test('lists the way that a link names first', async () => {
    await renderEditor(`${TOKYO_TO_KYOTO}&segmentId=tokyo~nozomi~kyoto`);
    const [firstWay] = within(screen.getByLabelText('Ways to go')).getAllByRole('radio');
    expect(firstWay).toHaveTextContent(/Nozomi/);
    expect(firstWay).toBeChecked();
  });

  test('stores the chosen place, at the other end on the return', async () => {
    const saveLeg = await renderEditor('new?from=kyoto&to=inari&toPlaceId=fushimi-inari-shrine');
    await turnSwitchOn('Return journey');
    expect(await saveLeg()).toMatchObject([
      { toPlaceId: 'fushimi-inari-shrine' },
      { fromPlaceId: 'fushimi-inari-shrine' },
    ]);
  });

  test('starts at the place where the last leg ended', async () => {
    const lastLeg = buildOwnFareLeg({
      date: '2027-03-05',
      to: { stationId: 'inari', name: 'Fushimi Inari' },
      toPlaceId: 'fushimi-inari-shrine',
    });
    const saveLeg = await renderEditor('new?to=kyoto', [lastLeg]);
    expect((await saveLeg())[1]).toMatchObject({ kind: 'route', fromPlaceId: 'fushimi-inari-shrine' });
  });

  test('is refused as the 201st, and the form is kept', async () => {
    const saveLeg = await renderEditor(
      TOKYO_TO_KYOTO,
      Array.from({ length: 200 }, () => buildOwnFareLeg()),
    );
    expect(await saveLeg()).toHaveLength(200);
    expect(screen.getByText(/A trip can have up to 200 legs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To: Kyoto' })).toBeOnTheScreen();
  });
});

describe('a return journey', () => {
  test('is a mirrored leg with a date of its own', async () => {
    const saveLeg = await renderEditor(`${TOKYO_TO_KYOTO}&segmentId=tokyo~nozomi~kyoto`);
    await turnSwitchOn('Return journey');
    await pickDay('Return date', 'Tue 9 Mar');
    expect(await saveLeg()).toMatchObject([
      { segmentId: 'tokyo~nozomi~kyoto', date: '2027-03-05', isReturn: false },
      { segmentId: 'kyoto~nozomi~tokyo', date: '2027-03-09', isReturn: true },
    ]);
  });

  test('from Miyajima is priced without the visitor tax', async () => {
    await renderEditor('new?from=miyajimaguchi-pier&to=miyajima-pier');
    await turnSwitchOn('Return journey');
    expect(screen.getByText('The way back costs ¥200.')).toBeOnTheScreen();
  });

  test('on the same day moves with the outbound date', async () => {
    const saveLeg = await renderEditor(TOKYO_TO_KYOTO);
    await turnSwitchOn('Return journey');
    await pickDay('Date', 'Tue 9 Mar');
    await pickDay('Date', 'Sun 7 Mar');
    expect(await saveLeg()).toMatchObject([{ date: '2027-03-07' }, { date: '2027-03-07' }]);
  });

  test('cannot precede the outbound leg', async () => {
    const saveLeg = await renderEditor(TOKYO_TO_KYOTO);
    await pickDay('Date', 'Sun 7 Mar');
    await turnSwitchOn('Return journey');
    await pickDay('Return date', 'Sat 6 Mar');
    expect(await saveLeg()).toEqual([]);
    expect(screen.getByText('The return cannot be before the journey out.')).toBeOnTheScreen();
  });
});

describe('a chosen Nozomi', () => {
  test('is kept when From changes', async () => {
    const saveLeg = await renderEditor(`${TOKYO_TO_KYOTO}&segmentId=tokyo~nozomi~kyoto`);
    await pickStation('From', 'Shinagawa');
    expect(await saveLeg()).toMatchObject([{ segmentId: 'shinagawa~nozomi~kyoto' }]);
  });

  test('is kept when the stations are swapped', async () => {
    const saveLeg = await renderEditor(`${TOKYO_TO_KYOTO}&segmentId=tokyo~nozomi~kyoto`);
    await pressControl('Swap stations');
    expect(await saveLeg()).toMatchObject([{ segmentId: 'kyoto~nozomi~tokyo' }]);
  });

  test('is dropped with a notice where it does not run', async () => {
    await renderEditor(`${TOKYO_TO_KYOTO}&segmentId=tokyo~nozomi~kyoto`);
    await pickStation('From', 'Tsuruga');
    expect(screen.getByText(/^The Nozomi does not fit this journey/)).toBeOnTheScreen();
  });
});

describe('a saved leg with a return', () => {
  const outbound = buildRouteLeg('tokyo~hikari-okayama~kyoto', 1);
  const inbound = buildRouteLeg('kyoto~nozomi~tokyo', 3, { isReturn: true, note: 'Buy lunch' });

  test('shows the return with its date', async () => {
    await renderEditor(outbound.id, [outbound, inbound]);
    expect(within(screen.getByLabelText('Return date')).getByRole('radio', { name: 'Sun 7 Mar' })).toBeChecked();
  });

  test('moves that return, with its own train, and adds no other', async () => {
    const saveLeg = await renderEditor(outbound.id, [outbound, inbound]);
    await pickDay('Return date', 'Tue 9 Mar');
    expect(await saveLeg()).toEqual([outbound, { ...inbound, date: '2027-03-09' }]);
  });

  test('gives the return its new station', async () => {
    const saveLeg = await renderEditor(outbound.id, [outbound, inbound]);
    await pickStation('From', 'Shinagawa');
    expect((await saveLeg())[1]).toMatchObject({ id: inbound.id, toStationId: 'shinagawa', note: 'Buy lunch' });
  });

  test('deletes the return when the switch is turned off, with Undo', async () => {
    const saveLeg = await renderEditor(outbound.id, [outbound, inbound]);
    await pressElement(screen.getByText('Return journey'));
    expect(await saveLeg()).toEqual([outbound]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('offers no return for the return itself', async () => {
    await renderEditor(inbound.id, [outbound, inbound]);
    expect(screen.getByRole('button', { name: 'From: Kyoto' })).toBeOnTheScreen();
    expect(screen.queryByText('Return journey')).toBeNull();
  });
});

test('the fare of a last stretch becomes a leg of its own in each direction', async () => {
  // Any such place north of Tokyo will do. Which ones they are changes as buses are added to the content.
  const place = places.find(({ onward, lat }) => onward === 'bus' && lat > 37);
  const saveLeg = await renderEditor(`new?from=tokyo&to=${place.stationIds[0]}&toPlaceId=${place.id}`);
  await pressFirstControl('Enter the fare myself');
  await typeText(/^Fare in yen between/, '720');
  await turnSwitchOn('Return journey');
  expect((await saveLeg()).map((leg) => [leg.kind, leg.fareYen, leg.fromPlaceId, leg.toPlaceId])).toEqual([
    ['route', undefined, undefined, undefined],
    ['own_fare', 720, undefined, place.id],
    ['own_fare', 720, place.id, undefined],
    ['route', undefined, undefined, undefined],
  ]);
});

describe('an own fare', () => {
  test('is stored for a destination without fares', async () => {
    const saveLeg = await renderEditor('new?from=tokyo&to=naha-airport', [], { children: 1 });
    await pressControl('Enter the fare myself');
    await typeText('Adult fare in yen', '2,800');
    await typeText('Child fare in yen', '１４００');
    expect(await saveLeg()).toMatchObject([
      {
        kind: 'own_fare',
        to: { stationId: 'naha-airport' },
        fareYen: 2800,
        childFareYen: 1400,
        isCoveredByPass: false,
      },
    ]);
  });

  test('is one tap from a flight hint', async () => {
    const saveLeg = await renderEditor('new?from=tokyo&to=naha-airport');
    await pressControl('Enter a flight instead');
    await typeText('Adult fare in yen', '12000');
    expect(await saveLeg()).toMatchObject([{ kind: 'own_fare', mode: 'flight', fareYen: 12000 }]);
  });

  test('opens with the adult fare focused', async () => {
    await renderEditor(TOKYO_TO_KYOTO);
    await pressControl('Enter the fare myself');
    expect(screen.getByLabelText('Adult fare in yen')).toHaveProp('autoFocus', true);
  });

  test('is stored for a bus within one city', async () => {
    const saveLeg = await renderEditor('new?from=kyoto&to=kyoto');
    await pressControl('Enter the fare myself');
    await typeText('Adult fare in yen', '230');
    await pressControl('Bus', 'radio');
    expect(screen.queryByText(/From and To are the same/)).toBeNull();
    expect(await saveLeg()).toMatchObject([{ mode: 'bus', fareYen: 230 }]);
  });

  test('that was never entered may stay blank', async () => {
    const leg = buildOwnFareLeg({ date: '2027-03-05', mode: 'flight', fareYen: null });
    const saveLeg = await renderEditor(leg.id, [leg]);
    await pickDay('Date', 'Sat 6 Mar');
    expect(await saveLeg()).toEqual([{ ...leg, date: '2027-03-06' }]);
  });

  test('is stored for a typed name', async () => {
    const saveLeg = await renderEditor('new?from=kyoto');
    await typeDestination('Our guesthouse');
    await typeText('Adult fare in yen', '230');
    await turnSwitchOn('The Japan Rail Pass covers it');
    expect(await saveLeg()).toMatchObject([
      { to: { stationId: null, name: 'Our guesthouse' }, fareYen: 230, isCoveredByPass: true },
    ]);
  });

  test.each([
    ['a blank fare', 'Adult fare in yen', '', 'Enter the fare in yen, such as 1,200.'],
    ['a blank name', 'Destination', '', 'Enter the name of the place.'],
    ['a 61-character name', 'Destination', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('rejects %s', async (_name, label, text, expectedMessage) => {
    const leg = buildOwnFareLeg();
    const saveLeg = await renderEditor(leg.id, [leg]);
    await typeText(label, text);
    expect(await saveLeg()).toEqual([leg]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('swaps typed names in their fields', async () => {
    const leg = buildOwnFareLeg();
    await renderEditor(leg.id, [leg]);
    await pressControl('Swap stations');
    expect(screen.getByLabelText('Starting point')).toHaveDisplayValue('Shirakawa-go');
  });

  test('is not discarded without a question', async () => {
    const leg = buildOwnFareLeg();
    await renderEditor(leg.id, [leg]);
    await typeText('Adult fare in yen', '3000');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved leg', () => {
  test('keeps a route that the search does not offer', async () => {
    const leg = buildRouteLeg('tokyo~nozomi~nagoya~hikari-okayama~kyoto', 1, { isReturn: true });
    const saveLeg = await renderEditor(leg.id, [leg]);
    await pickDay('Date', 'Sat 6 Mar');
    expect(await saveLeg()).toEqual([{ ...leg, date: '2027-03-06' }]);
  });

  test('whose route is gone says so and takes the recommended one', async () => {
    const leg = buildRouteLeg('tokyo~withdrawn-train~kyoto', 1);
    const saveLeg = await renderEditor(leg.id, [leg]);
    expect(screen.getByText(/no longer offered/)).toBeOnTheScreen();
    expect(await saveLeg()).toMatchObject([{ id: leg.id, segmentId: expect.stringContaining('hikari') }]);
  });

  test('is left unchanged when its return would be the 201st leg', async () => {
    const legs = Array.from({ length: 200 }, () => buildOwnFareLeg());
    const saveLeg = await renderEditor(legs[0].id, legs);
    await typeText('Adult fare in yen', '1');
    await turnSwitchOn('Return journey');
    expect((await saveLeg())[0]).toEqual(legs[0]);
    expect(screen.getByText(/A trip can have up to 200 legs/)).toBeOnTheScreen();
  });

  test('says when its bus does not run on its day', async () => {
    const leg = buildRouteLeg('hirayu-onsen~local.hirayu-onsen-kamikochi-bus~kamikochi', 1);
    await renderEditor(leg.id, [leg]);
    expect(screen.getAllByText(/runs on this route only from/).length).toBeGreaterThan(0);
    expect(screen.getByRole('button', { name: 'Save leg' })).toBeEnabled();
  });

  test('that is too old to price names the dates that can be', async () => {
    const leg = buildRouteLeg('tokyo~nozomi~kyoto', 1, { date: '2017-02-05' });
    await renderEditor(leg.id, [leg], { startDate: '2017-02-05' });
    expect(screen.getByText(/^Choose a date from/)).toBeOnTheScreen();
  });

  test('that was deleted is reported', async () => {
    await renderEditor('deleted');
    expect(screen.getByText('This leg is no longer here')).toBeOnTheScreen();
  });
});
