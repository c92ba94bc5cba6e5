/*
 * A document is one kind of ticket or pass, held for the whole party. A hop is the track between two adjacent stations,
 * on one service and in one seat.
 */
import { sumTenthsKm } from '@/models/content/lineSections';

import { getStretchDirection, isInArea, isUnlimitedOn } from './products';

export function check(condition, message) {
  if (!condition) throw new Error(message);
}

export function createWallet() {
  /** `documents` maps what the steps call each item to the document that was sold for it. */
  return { documents: new Map(), onwardTicket: null, paperYen: 0, icYen: 0, icPaperYen: 0, icFareCount: 0 };
}

export function takeOut(wallet, item) {
  const document = wallet.documents.get(item);
  check(document, `The steps use a ${item.kind} that was never bought or collected`);
  check(!document.isGone, `The steps use a ${item.kind} that a gate has kept`);
  return document;
}

export const listDocuments = (wallet) => [...wallet.documents.values()].filter((document) => !document.isGone);

const isValidOn = ({ firstDate, lastDate }, date) => firstDate <= date && date <= lastDate;

/** A ticket holds on either way between the ends of one of these, and for doubling back at one that has equal ends. */
const FREE_ROUTE_ENDS = [
  'osaka tennoji',
  'omi-shiotsu yamashina',
  'akabane nippori',
  // The trains by way of Oku do not stop at Nippori.
  'akabane ueno',
  'akabane omiya-saitama',
  'shinagawa tsurumi',
  'mori onuma',
  'kaitaichi mihara',
  ...['yamashina', 'kanayama', 'shiojiri', 'nishi-kokura', 'higashi-kanagawa', 'utazu'].map((id) => `${id} ${id}`),
];

/** Osaka and Shin-Kobe are on parallel lines. By the ends of a hop on one: the stations around it on the other. */
const PARALLEL_STATION_IDS = {
  'osaka shin-osaka': ['shin-kobe', 'shin-osaka'],
  'nishi-akashi shin-kobe': ['nishi-akashi', 'osaka'],
};

/** A shinkansen and the old line beside it count as one, so `hop` may lie between two stations of the ticket's route. */
function isAlongStopoverTicket({ stationIds, sections, usedIndex, originZoneIds, destinationZoneIds }, hop) {
  const { section, legSections } = hop;
  const isInZone = (zoneIds) => zoneIds.includes(section.fromStationId) && zoneIds.includes(section.toStationId);
  if ((usedIndex === 0 && isInZone(originZoneIds)) || isInZone(destinationZoneIds)) return true;
  if (stationIds.includes(section.fromStationId, usedIndex + 1) && destinationZoneIds.includes(section.toStationId))
    return true;
  const parallelIds = PARALLEL_STATION_IDS[[section.fromStationId, section.toStationId].sort().join(' ')];
  if (parallelIds?.every((id) => stationIds.includes(id, usedIndex))) return true;

  const hopIndex = legSections.indexOf(section);
  const startIndex = legSections.findLastIndex(
    (other, index) => index <= hopIndex && stationIds.includes(other.fromStationId),
  );
  const endIndex = legSections.findIndex((other, index) => index >= hopIndex && stationIds.includes(other.toStationId));
  if (startIndex < 0 || endIndex < 0) return false;
  const fromIndex = stationIds.indexOf(legSections[startIndex].fromStationId, usedIndex);
  const toIndex = stationIds.indexOf(legSections[endIndex].toStationId, fromIndex);
  const riddenTenthsKm = sumTenthsKm(legSections.slice(startIndex, endIndex + 1));
  if (fromIndex < 0 || toIndex < 0) return false;
  const ends = [stationIds[fromIndex], stationIds[toIndex]].sort().join(' ');
  return FREE_ROUTE_ENDS.includes(ends) || sumTenthsKm(sections.slice(fromIndex, toIndex)) === riddenTenthsKm;
}

export function paysBaseFare(document, hop) {
  if (!isValidOn(document, hop.date)) return false;
  switch (document.kind) {
    case 'fare':
      return document.sections.includes(hop.section);
    case 'stopover_ticket':
      return hop.section.operator.group === 'jr'
        ? isAlongStopoverTicket(document, hop)
        : document.sections.includes(hop.section);
    case 'visitor_ticket':
      return isInArea(document.family.area, hop.section);
    case 'pass':
      return isUnlimitedOn(document.family, hop) || getStretchDirection(document.family.roundTrip, hop.section) !== 0;
    default:
      return false;
  }
}

/** Says whether the passes in the wallet would pay the base fare of every one of `hops`, with nothing used up. */
export function isFreeWithPasses(wallet, hops, isEnough = (_pass, _hop) => true) {
  const passes = listDocuments(wallet).filter(({ kind }) => kind === 'pass');
  return hops.every((hop) =>
    passes.some((pass) => isValidOn(pass, hop.date) && isUnlimitedOn(pass.family, hop) && isEnough(pass.family, hop)),
  );
}

/** Each ticket holder takes two under-sixes free, unless they have a reserved seat of their own. */
export function countPayingChildren({ adults, children, infants, seatedInfants }, hasReservedSeat) {
  const unseatedCount = hasReservedSeat ? infants : infants + seatedInfants;
  const freeCount = Math.min(unseatedCount, 2 * (adults + children));
  return children + infants + seatedInfants - freeCount;
}
