import { getStation } from '@/models/content/network';
import type { Line, Section } from '@/models/content/types';
import { sliceRide } from '@/models/routing/rides';
import type { Ride, Route } from '@/models/routing/types';
import { getRequired } from '@/utils/collections';
import { getOrInsert, memoizeByIdentity, memoizeByValue } from '@/utils/lazy';

import { getStretchEndIds, getValidityLookup, listLinePasses, type Validity } from './areas';
import type { Pass } from './types';

/** The passes that hold on some track. Equal maps are one instance, so `===` works. */
type Validities = ReadonlyMap<Pass, Validity>;

/** Part of a ride that every pass covers whole or not at all: its `sections.slice(startIndex, endIndex)`. */
export interface Span {
  rideIndex: number;
  startIndex: number;
  endIndex: number;
  validities: Validities;
  hasSurcharge: boolean;
}

/** Bounded by the bundled areas. */
const validitiesByKey = new Map<string, Validities>();

/** `passes` are in the order of the catalog. */
function internValidities(passes: Iterable<Pass>, getValidity: (pass: Pass) => Validity | undefined): Validities {
  const validities = new Map<Pass, Validity>();
  let key = '';
  for (const pass of passes) {
    const validity = getValidity(pass);
    if (!validity) continue;
    validities.set(pass, validity);
    key += `${pass.id} ${validity},`;
  }
  if (!validitiesByKey.has(key)) validitiesByKey.set(key, validities);
  return validitiesByKey.get(key)!;
}

const validitiesBySection = new Map<Section, Validities>();

/** Indexes each section of `line`. Its passes can change only where its operator does, or where a stretch of an area ends. */
function indexLine(line: Line): void {
  const passes = listLinePasses(line);
  const stretchEndIds = getStretchEndIds();
  for (const sections of [line.forwardSections, [...line.backwardSections].reverse()]) {
    let validities: Validities | undefined;
    sections.forEach((section, index) => {
      if (
        !validities ||
        stretchEndIds.has(section.fromStationId) ||
        section.operator !== sections[index - 1]!.operator
      ) {
        validities = internValidities(passes, (pass) => getValidityLookup(pass)(section));
      }
      validitiesBySection.set(section, validities);
    });
  }
}

function getValidities(section: Section): Validities {
  const validities = validitiesBySection.get(section);
  if (validities) return validities;
  indexLine(section.line);
  return getRequired(validitiesBySection, section);
}

function intersectValidities(first: Validities, second: Validities): Validities {
  if (first === second) return first;
  return internValidities(first.keys(), (pass) => {
    if (!second.has(pass)) return undefined;
    return first.get(pass) === 'unlimited' ? second.get(pass) : first.get(pass);
  });
}

type RideSpan = Omit<Span, 'rideIndex'>;

/** A ticket starts only where the train calls, so the track between two stops is covered whole or not at all. */
const listRideSpans = memoizeByIdentity(({ sections, stopIds, service: { hasSurcharge } }: Ride): RideSpan[] => {
  const callsEverywhere = stopIds.length > sections.length;
  const spans: RideSpan[] = [];
  let span: RideSpan | undefined;
  let hopValidities: Validities | undefined;
  sections.forEach((section, index) => {
    const sectionValidities = getValidities(section);
    const validities = hopValidities ? intersectValidities(hopValidities, sectionValidities) : sectionValidities;
    const endsHop = callsEverywhere || index === sections.length - 1 || stopIds.includes(section.toStationId);
    hopValidities = endsHop ? undefined : validities;
    if (!endsHop) return;
    if (span?.validities === validities) {
      span.endIndex = index + 1;
    } else {
      span = { startIndex: span?.endIndex ?? 0, endIndex: index + 1, validities, hasSurcharge };
      spans.push(span);
    }
  });
  return spans;
});

export function listSpans({ rides }: Route): Span[] {
  const spans: Span[] = [];
  rides.forEach((ride, rideIndex) => {
    for (const { startIndex, endIndex, validities, hasSurcharge } of listRideSpans(ride)) {
      spans.push({ rideIndex, startIndex, endIndex, validities, hasSurcharge });
    }
  });
  return spans;
}

const getSliceCache = memoizeByIdentity((_ride: Ride) => new Map<number, Ride>());

/** Equal arguments get the same instance, by whose identity the tariff caches its track. */
function getRideSlice(ride: Ride, startIndex: number, endIndex: number): Ride {
  const sectionCount = ride.sections.length;
  if (endIndex - startIndex === sectionCount) return ride;
  const key = endIndex * sectionCount + startIndex;
  return getOrInsert(getSliceCache(ride), key, () => sliceRide(ride, startIndex, endIndex));
}

/** Returns the rides from the start of `firstSpan` to the end of `lastSpan`, sliced where they go further. */
export function sliceRoute({ rides }: Route, firstSpan: Span, lastSpan: Span): Ride[] {
  return rides.slice(firstSpan.rideIndex, lastSpan.rideIndex + 1).map((ride, index, { length }) => {
    const startIndex = index === 0 ? firstSpan.startIndex : 0;
    const endIndex = index === length - 1 ? lastSpan.endIndex : ride.sections.length;
    return getRideSlice(ride, startIndex, endIndex);
  });
}

/** Lists the passes whose area includes the station. */
export const listPassesAt = memoizeByValue((stationId: string): readonly Pass[] => {
  const sections = getStation(stationId).lines.flatMap((line) =>
    line.forwardSections.filter(
      ({ fromStationId, toStationId }) => fromStationId === stationId || toStationId === stationId,
    ),
  );
  return [...new Set(sections.flatMap((section) => [...getValidities(section).keys()]))];
});
