import icAreaFiles from '@/assets/content/ic-areas';
import { listLineSections } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import { priceBaseFares } from '@/models/tariff/baseFare';

import { getTaxYen, priceForParty } from './sellers';
import { check, countPayingChildren, isFreeWithPasses } from './wallet';

function hasReader({ lines, stationIds = [], stationIdsByTrain = {} }, stationId, { trainId }) {
  const isOnLine = ({ lineId, stationIds: ends }) => {
    const line = getNetwork().lines.get(lineId);
    const sections = ends ? listLineSections(line, ...ends) : line.forwardSections;
    return sections.some((section) => section.fromStationId === stationId || section.toStationId === stationId);
  };
  return stationIds.includes(stationId) || stationIdsByTrain[trainId]?.includes(stationId) || lines.some(isOnLine);
}

/** A JR journey has to start and end in one area. */
function checkReaders(rides) {
  check(
    rides.every(({ service }) => service.kind !== 'shinkansen'),
    'An IC card does not pay for the shinkansen',
  );
  for (const { sections } of rides) {
    const { link, id } = sections[0].line;
    check(!link || link.icCards === 'accepted', `${id} takes no IC card`);
  }
  const jrRides = rides.filter(({ sections }) => sections[0].operator.group === 'jr');
  if (jrRides.length === 0) return;
  const [first, last] = [jrRides[0], jrRides.at(-1)];
  check(
    icAreaFiles.some(
      (area) => hasReader(area, first.fromStationId, first.service) && hasReader(area, last.toStationId, last.service),
    ),
    `${first.fromStationId} and ${last.toStationId} are not in one IC area`,
  );
}

/** Takes the fare of `hops` from everyone's card. The card remembers the journey just before, for a transfer discount. */
export function chargeIcCards(traveller, hops) {
  const { wallet, party } = traveller;
  const rides = [...new Set(hops.map((hop) => hop.ride))];
  checkReaders(rides);
  check(!isFreeWithPasses(wallet, hops), 'An IC card is charged for a ride on the pass');
  const headcount = { adultCount: party.adults, childCount: countPayingChildren(party, false) };
  const hasReservedSeat = hops.some(({ seat }) => seat && seat !== 'unreserved');
  check(headcount.childCount === countPayingChildren(party, hasReservedSeat), 'An under-six with a seat pays no fare');

  const continuesJourney = traveller.hops[traveller.hops.indexOf(hops[0]) - 1]?.ride === traveller.icRides.at(-1);
  const earlierRides = continuesJourney ? traveller.icRides : [];
  traveller.icRides = [...earlierRides, ...rides];
  const priceRides = (someRides, field) =>
    priceForParty(priceBaseFares, someRides, { date: hops[0].date }, headcount, field);
  const getAddedYen = (field) =>
    priceRides(traveller.icRides, field) - priceRides(earlierRides, field) + getTaxYen(rides, party);
  wallet.icYen += getAddedYen('icYen');
  wallet.icPaperYen += getAddedYen('yen');
  wallet.icFareCount += rides.length * (headcount.adultCount + headcount.childCount);
}
