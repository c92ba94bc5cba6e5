/** What passes and visitor tickets allow, read from their files without the app's coverage code. */
import areaFiles from '@/assets/content/passAreas';
import passFiles from '@/assets/content/passes';
import cityZoneFile from '@/assets/content/tariffs/jr/city-zones.json';
import visitorTicketFiles from '@/assets/content/visitorTickets';
import { listLineSections } from '@/models/content/lineSections';

export const CITY_ZONES = cityZoneFile.cities.flatMap((city) => city.zones);

export function findProductFile(productId) {
  const family = [...passFiles, ...visitorTicketFiles].find(({ products }) =>
    products.some(({ id }) => id === productId),
  );
  return { family, product: family.products.find(({ id }) => id === productId) };
}

/** Returns 1 if `section` runs along one of `stretches`, -1 if against it, and otherwise 0. */
export function getStretchDirection(stretches = [], section) {
  for (const { lineId, stationIds } of stretches) {
    if (lineId !== section.line.id) continue;
    if (listLineSections(section.line, stationIds[0], stationIds[1]).includes(section)) return 1;
    if (listLineSections(section.line, stationIds[1], stationIds[0]).includes(section)) return -1;
  }
  return 0;
}

export function isInArea(area, section) {
  if (!area || getStretchDirection(area.except, section) !== 0) return false;
  const { areaIds = [], operatorIds = [], lineIds = [], stretches } = area;
  return (
    operatorIds.includes(section.operator.id) ||
    lineIds.includes(section.line.id) ||
    getStretchDirection(stretches, section) !== 0 ||
    areaFiles.some((file) => areaIds.includes(file.id) && isInArea(file, section))
  );
}

/** On another company's track, the whole ride lies between named stations, and the leg goes on by the named branch. */
function isPassingThrough(area, hop) {
  const { ride, section, legSections } = hop;
  const isAllowed = ({ lineId, stationIds, onwardLineIds }) =>
    lineId === section.line.id &&
    [ride.fromStationId, ride.toStationId].every((stationId) => stationIds.includes(stationId)) &&
    (!onwardLineIds || legSections.some(({ line }) => onwardLineIds.includes(line.id)));
  return (
    (area.passThroughs ?? []).some(isAllowed) ||
    areaFiles.some((file) => area.areaIds?.includes(file.id) && isPassingThrough(file, hop))
  );
}

const isNozomi = ({ trainId }) => trainId === 'nozomi' || trainId === 'mizuho';

/** The issuers' rules that no pass file may override. */
function isBarred(pass, { section, service }) {
  return (
    (section.line.id === 'shinkansen-tokaido' && pass.scope !== 'national') ||
    (section.line.id === 'shinkansen-sanyo' && pass.id.startsWith('kyushu-')) ||
    (service.kind === 'shinkansen' && ['kansai-area', 'kansai-mini', 'fuji-shizuoka', 'hokkaido'].includes(pass.id)) ||
    (service.mode === 'highway_bus' && pass.scope === 'national')
  );
}

/** Says whether `pass` pays the base fare of `hop` any number of times. */
export function isUnlimitedOn(pass, hop) {
  if (isBarred(pass, hop) || pass.excludedTrainIds?.includes(hop.service.trainId)) return false;
  return (
    isInArea(pass.area, hop.section) ||
    isPassingThrough(pass.area, hop) ||
    (hop.isThroughTrain && isInArea(pass.throughTrainArea, hop.section))
  );
}

export function needsNozomiTicket(pass, { service }) {
  return pass.scope === 'national' && isNozomi(service);
}

const SEAT_RANKS = { unreserved: 0, reserved: 1, green: 2 };

export function includesSurcharge(family, { service, seat, section }) {
  if (family.trainIds) return family.trainIds.includes(service.trainId) && seat !== 'green';
  const { seat: highestSeat, onlyTrainIds, exceptTrainIds = [], isOutboundOnly } = family.surcharges;
  if (isOutboundOnly && getStretchDirection(family.roundTrip, section) < 0) return false;
  return (
    (onlyTrainIds?.includes(service.trainId) ?? true) &&
    !exceptTrainIds.includes(service.trainId) &&
    SEAT_RANKS[seat] <= SEAT_RANKS[highestSeat]
  );
}

export function isAtTicketEnd(end, stationId) {
  if (!end) return true;
  return (end.stationIds ?? CITY_ZONES.find(({ id }) => id === end.cityZoneId).stationIds).includes(stationId);
}

/** Returns the cheapest seller's price row on `date`. */
export function findLowestPrice({ prices }, date) {
  const latestRows = new Map();
  for (const row of prices.toSorted((first, second) => first.validFrom.localeCompare(second.validFrom))) {
    if (row.validFrom <= date) latestRows.set(row.seller, row);
  }
  return [...latestRows.values()].sort((first, second) => first.adultYen - second.adultYen)[0];
}
