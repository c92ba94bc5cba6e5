import { getStation } from '@/models/content/network';
import { minBy } from '@/utils/collections';
import { getDistanceKm } from '@/utils/distance';

import { listCandidates } from './candidates';
import { getDistanceCost } from './costs';
import { createChoice, findPlace } from './places';
import { getProminence, MAJOR_PLACE_PROMINENCE, WELL_KNOWN_PROMINENCE } from './prominence';
import type { Candidate, PlaceChoice } from './types';

export interface ResolvedName {
  choice: PlaceChoice;
  /** True when `choice` is a guess that the traveller should check. */
  isApproximate: boolean;
}

/** The cheapest reading of the names up to one candidate. */
interface Path {
  index: number;
  candidate: Candidate;
  cost: number;
  previous: Path | undefined;
}

/** A guess at anything but a major place needs a neighbouring name this close. */
const MAX_GUESS_DISTANCES_KM = { wellKnown: 150, other: 30 };
/** Further than this from its neighbours, a little-known station may be the namesake of a place that is not held. */
const MAX_CERTAIN_DISTANCE_KM = 300;

function listReadings(name: string | PlaceChoice): Candidate[] {
  if (typeof name !== 'string') {
    const station = getStation(name.stationId);
    return [{ target: findPlace(name.placeId) ?? station, station, cost: 0, quality: 'exact' }];
  }
  const candidates = listCandidates(name, 'complete');
  const exactCandidates = candidates.filter(({ quality }) => quality === 'exact');
  return exactCandidates.length > 0 ? exactCandidates : candidates;
}

function isPlausible({ target, quality }: Candidate, neighbours: readonly Candidate[]): boolean {
  const prominence = getProminence(target);
  if (quality === 'exact' || prominence >= MAJOR_PLACE_PROMINENCE) return true;
  const isWellKnown = prominence >= WELL_KNOWN_PROMINENCE;
  if (neighbours.length === 0) return isWellKnown;
  const maxDistanceKm = MAX_GUESS_DISTANCES_KM[isWellKnown ? 'wellKnown' : 'other'];
  return neighbours.some((other) => getDistanceKm(other.target, target) <= maxDistanceKm);
}

/** Each move costs its distance and the matches at both its ends. */
function extendPaths(paths: readonly Path[], index: number, candidate: Candidate): Path {
  const getCost = (path: Path) =>
    path.cost + path.candidate.cost + getDistanceCost(path.candidate.target, candidate.target) + candidate.cost;
  const previous = minBy(paths, getCost);
  return { index, candidate, cost: previous ? getCost(previous) : 0, previous };
}

/** Chooses one candidate of each non-empty list, by the Viterbi algorithm. */
export function chooseCandidates(readings: readonly Candidate[][]): (Candidate | undefined)[] {
  let paths: Path[] = [];
  readings.forEach((candidates, index) => {
    const neighbours = [...(readings[index - 1] ?? []), ...(readings[index + 1] ?? [])];
    const plausibleCandidates = candidates.filter((candidate) => isPlausible(candidate, neighbours));
    if (plausibleCandidates.length > 0)
      paths = plausibleCandidates.map((candidate) => extendPaths(paths, index, candidate));
  });

  const chosenCandidates: (Candidate | undefined)[] = [];
  for (let path = minBy(paths, ({ cost }) => cost); path; path = path.previous) {
    chosenCandidates[path.index] = path.candidate;
  }
  return chosenCandidates;
}

function isCertain({ target, quality }: Candidate, neighbours: readonly Candidate[]): boolean {
  if (quality !== 'exact') return false;
  if (neighbours.length === 0 || getProminence(target) >= WELL_KNOWN_PROMINENCE) return true;
  return neighbours.some((other) => getDistanceKm(other.target, target) <= MAX_CERTAIN_DISTANCE_KM);
}

/**
 * Resolves the typed names of a trip, in travel order, choosing among namesakes by their neighbours. A `PlaceChoice`
 * is a stop that is already settled. The result has an entry for each name: null if it is not covered.
 */
export function resolveNames(names: readonly (string | PlaceChoice)[]): (ResolvedName | null)[] {
  // A leg usually starts where the last one ended, and that stop must count once.
  const distinctNames: (string | PlaceChoice)[] = [];
  const distinctIndexes = names.map((name) => {
    if (name !== distinctNames.at(-1)) distinctNames.push(name);
    return distinctNames.length - 1;
  });
  const candidates = chooseCandidates(distinctNames.map(listReadings));
  return distinctIndexes.map((index) => {
    const candidate = candidates[index];
    if (!candidate) return null;
    const neighbours = [candidates[index - 1], candidates[index + 1]].filter((other) => other !== undefined);
    const isApproximate = typeof distinctNames[index] === 'string' && !isCertain(candidate, neighbours);
    return { choice: createChoice(candidate.target, candidate.station), isApproximate };
  });
}
