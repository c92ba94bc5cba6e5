import { findSegments } from '@/models/segments';

export const OPTIONS = { date: '2027-03-05', seat: 'reserved', traveller: 'adult' } as const;

export const NARITA = 'narita-airport-terminal-1';
export const HANEDA = 'haneda-airport-terminal-3';

export function searchSegments(fromStationId, toStationId, overrides = {}) {
  return findSegments({ fromStationId, toStationId, ...OPTIONS, ...overrides });
}

export function listChoices(fromStationId, toStationId, overrides = {}) {
  const search = searchSegments(fromStationId, toStationId, overrides);
  if (search.kind !== 'found')
    throw new Error(`Search from "${fromStationId}" to "${toStationId}" gave ${search.kind}`);
  return search.choices;
}

export function listSegments(fromStationId, toStationId, overrides = {}) {
  return listChoices(fromStationId, toStationId, overrides).map((choice) => choice.segment);
}

export function getRecommended(fromStationId, toStationId, overrides = {}) {
  return listSegments(fromStationId, toStationId, overrides)[0];
}

export function listTrainIds(segment) {
  return segment.route.rides.flatMap((ride) => (ride.isThrough ? [] : (ride.service.trainId ?? [])));
}

export function listServiceIds(segment) {
  return segment.route.rides.map((ride) => ride.service.id);
}
