import { findGuide } from '@/models/content/survival';
import {
  buildToday,
  findMainVehicle,
  getVehicleFrequency,
  listRideTroubles,
  recordLegDetails,
} from '@/models/guidance';
import { findAdvice } from '@/test/models/plan/findAdvice';
import {
  buildChecklistTrip,
  buildTwoWeekTrip,
  changeLeg,
  changeTrip,
  readChecklist,
} from '@/test/support/checklistTrips';
import { buildPurchase } from '@/test/support/plannedTrips';
import { KYUSHU_TRIP } from '@/test/support/rideTrips';
import { buildLeg, buildOwnFareLeg } from '@/test/support/savedData';

import { findSegment } from '../guides';

const TRIP = buildTwoWeekTrip();
const NARA_DAY = '2027-03-11';
const TO_NARA = 6;
const FROM_NARA = 7;

function readDay(savedData, today, time = '08:00') {
  const { plan, items } = readChecklist(savedData, { today });
  return buildToday(plan, items, today, time);
}

const listEnds = (...input) => readDay(...input).remainingLegs.map(({ leg }) => leg.toStationId);

test.each([
  ['at first, all', TRIP, '08:00', ['nara', 'kyoto']],
  ['after the first is ridden, the second', changeLeg(TRIP, TO_NARA, { isRidden: true }), '08:00', ['kyoto']],
  ['after the last is ridden, none', changeLeg(TRIP, FROM_NARA, { isRidden: true }), '08:00', []],
  [
    'just after the first’s departure, all',
    changeLeg(TRIP, TO_NARA, { departureTime: '09:00' }),
    '09:30',
    ['nara', 'kyoto'],
  ],
  ['hours after its departure, the second', changeLeg(TRIP, TO_NARA, { departureTime: '09:00' }), '12:00', ['kyoto']],
])('the rides that remain are, %s', (_name, savedData, time, stationIds) => {
  expect(listEnds(savedData, NARA_DAY, time)).toEqual(stationIds);
});

test('a walk between two places is not a ride', () => {
  const end = { stationId: 'asakusa', name: 'Asakusa' };
  const legs = [buildOwnFareLeg({ from: end, to: end, fareYen: 0, date: '2027-03-05' })];
  expect(readDay({ ...buildChecklistTrip([]), legs }, '2027-03-05').hasRides).toBe(false);
});

test.each([
  ['2027-03-07', []],
  ['2027-03-08', [7]],
  ['2027-03-14', [1]],
  ['2027-03-15', []],
])('on %s, a 7-day pass from 8 March has %j days left', (today, dayCounts) => {
  expect(readDay(TRIP, today).validities.map(({ dayCount }) => dayCount)).toEqual(dayCounts);
});

test('a pass for any three days has two left after one day of use', () => {
  const segmentId = findSegment('hakata>kurokawa-onsen').id;
  const legs = [
    buildLeg({
      kind: 'route',
      segmentId,
      fromStationId: 'hakata',
      toStationId: 'kurokawa-onsen',
      seat: 'reserved',
      date: '2027-03-05',
    }),
  ];
  const savedData = { ...buildChecklistTrip([], { purchases: [buildPurchase('sunq-north')] }), legs };
  expect(readDay(savedData, '2027-03-06').validities[0].dayCount).toBe(2);
});

test('the day before a pass starts, tomorrow needs it bought, collected and its seat reserved', () => {
  const { tomorrowItems, tomorrowLeg } = readDay(TRIP, '2027-03-07');
  expect([tomorrowItems.map(({ kind }) => kind).sort(), tomorrowLeg.leg.toStationId]).toEqual([
    ['book', 'buy', 'collect'],
    'kanazawa',
  ]);
});

test.each([
  ['the first of two buses', ['1 takayama>shirakawa-go', '1 shirakawa-go>kanazawa'], 'shirakawa-go'],
  ['a long ride after a short one', ['1 shibuya>shinagawa', '1 shinagawa>kyoto'], 'kyoto'],
])('tomorrow’s ride is %s', (_name, legs, expectedStationId) => {
  const savedData = buildChecklistTrip(legs, { startDate: '2027-03-08' });
  expect(readDay(savedData, '2027-03-07').tomorrowLeg.leg.toStationId).toBe(expectedStationId);
});

test('a pass in use for days is not asked for, even if it was never ticked', () => {
  expect(readDay(TRIP, '2027-03-10').todayItems.map(({ kind }) => kind)).toEqual(['book']);
});

test.each([
  ['shinjuku>kyoto hikari', 'Hikari', { kind: 'daily', runsPerDay: 32 }],
  ['shinjuku>kawaguchiko fuji-excursion', 'Fuji Excursion', { kind: 'daily', runsPerDay: 4 }],
  ['shibuya>ginza', 'Ginza Line', { kind: 'frequent' }],
])('the main vehicle of %s is the %s', (journey, name, frequency) => {
  const vehicle = findMainVehicle(findSegment(journey));
  expect([vehicle.nameEn, getVehicleFrequency(vehicle)]).toEqual([name, frequency]);
});

describe('a leg’s own details', () => {
  const savedData = buildChecklistTrip(['1 tokyo>kyoto hikari']);

  test.each([
    [{ seatNumber: '12A' }, true],
    [{ departureTime: '09:03' }, false],
  ])('%j ticks its booking: %s', (details, isDone) => {
    const checklist = readChecklist(savedData);
    const { fields } = recordLegDetails({ trip: checklist.trip, legs: savedData.legs }, checklist, 'leg-0', details);
    expect(readChecklist(changeTrip(savedData, fields)).items[0].isDone).toBe(isDone);
  });

  test('keep the train of a recommended plan that is not the traveller’s own choice', () => {
    const {
      trips: [trip],
      legs,
    } = KYUSHU_TRIP;
    const findPlan = (tripLegs) => findAdvice(tripLegs, { ...trip, today: '2027-01-15' }).best;
    const plan = findPlan(legs);
    const edit = recordLegDetails({ trip, legs }, { plan, items: [] }, 'leg-0', { departureTime: '09:03' });
    expect(plan.legs[0].segment.id).not.toBe(legs[0].segmentId);
    expect(findPlan(edit.legs).legs[0].segment.id).toBe(plan.legs[0].segment.id);
  });
});

describe('when something goes wrong', () => {
  const troubles = readChecklist(TRIP).plan.legs.map(listRideTroubles);

  test('every guide offered is in the kit', () => {
    expect(troubles.flat().flatMap(({ guideIds }) => guideIds.filter((id) => !findGuide(id)))).toEqual([]);
  });

  test('a pass holder on a Hikari is offered the guides for the pass', () => {
    expect(troubles[8][0].guideIds).toEqual(expect.arrayContaining(['nozomi-with-pass', 'lost-rail-pass']));
  });

  test('a bus has no guide about gates', () => {
    expect(troubles[3][0].guideIds).not.toContain('gate-closed');
  });

  test('the seat belongs to the express, not to the connecting train', () => {
    const { plan } = readChecklist(
      changeLeg(buildChecklistTrip(['1 shinjuku>kyoto hikari']), 0, { seatNumber: '12A' }),
    );
    expect(listRideTroubles(plan.legs[0]).map(({ ride }) => ride.seat)).toEqual([undefined, '12A']);
  });
});
