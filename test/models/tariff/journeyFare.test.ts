import * as fc from 'fast-check';

import { getNetwork } from '@/models/content/network';
import { listCandidateRoutes } from '@/models/segments/candidates';
import { mergeFares } from '@/models/tariff/fareResults';
import { listJourneys } from '@/models/tariff/journeys';
import { priceJrTicket } from '@/models/tariff/jr/fare';
import { priceJrJourney } from '@/models/tariff/jr/journeyFare';
import { getSuburbanAreas } from '@/models/tariff/jr/suburbanAreas';
import { buildJrTicket, splitJrTicket } from '@/models/tariff/jr/tickets';
import { isJrRide } from '@/models/tariff/rideGroups';
import { reverseRides } from '@/test/support/rides';

import { buildOptions } from './fares';

const junctionIds = [...getNetwork().stations.values()]
  .filter(({ lines }) => lines.filter(({ operatorId }) => operatorId.startsWith('jr-')).length > 3)
  .map(({ id }) => id);

test('a journey costs what its own tickets do, whichever journeys were priced before it', () => {
  const options = buildOptions();
  const pairArbitrary = fc.shuffledSubarray(junctionIds, { minLength: 2, maxLength: 2 });
  const journeys = fc
    .sample(pairArbitrary, { seed: 16, numRuns: 40 })
    .flatMap(([fromStationId, toStationId]) => listCandidateRoutes({ fromStationId, toStationId }))
    .flatMap(({ rides }) => [...listJourneys(rides), ...listJourneys(reverseRides(rides))])
    .filter(({ firstRide }) => isJrRide(firstRide));
  expect(journeys.length).toBeGreaterThan(100);
  for (const journey of journeys) {
    const ticketFares = splitJrTicket(buildJrTicket(journey)).map((ticket) => priceJrTicket(ticket, options));
    expect(priceJrJourney(journey, options)).toEqual(mergeFares(ticketFares));
  }
});

test('no section is in two suburban areas', () => {
  const sections = getSuburbanAreas().flatMap((area) => [...area.sections]);
  expect(new Set(sections).size).toBe(sections.length);
});
