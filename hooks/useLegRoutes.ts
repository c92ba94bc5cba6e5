import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Service } from '@/models/routing/types';
import type { Segment, SegmentChoice } from '@/models/segments/types';
import { minBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';

import { type Engine, useEngine } from './useEngine';
import { type SegmentSearchInput, useSegmentSearch } from './useSegmentSearch';

export interface LegRoutesInput extends SegmentSearchInput {
  /** The route that was last chosen, which may be between other stations. Null selects the first route. */
  segmentId: string | null;
  returnDate: IsoDate | null;
}

export type LegRoutes = ReturnType<typeof useLegRoutes>;

const NO_CHOICES: readonly SegmentChoice[] = [];

/** Returns the service of the longest ride on a named train. */
function findMainTrain({ route }: Segment): Service | undefined {
  const trainRides = route.rides.filter(({ service }) => service.trainId !== null);
  return minBy(trainRides, ({ minutes }) => -minutes)?.service;
}

/** Returns a way on the train `trainId` between the stations of `choices`, if a sensible one exists. */
const findSegmentByTrain = weakMapMemoize((engine: Engine, choices: readonly SegmentChoice[], trainId: string) => {
  const segments = choices.map(({ segment }) => segment);
  const offeredSegment = segments.find(({ route }) => route.rides.some(({ service }) => service.trainId === trainId));
  if (offeredSegment || !segments[0]) return offeredSegment;

  const { fromStationId, toStationId, options } = segments[0];
  if (!engine.listTrainsBetween(fromStationId, toStationId).some((train) => train.trainId === trainId))
    return undefined;
  const search = engine.findSegments({ ...options, fromStationId, toStationId, trainIds: [trainId] });
  return search.kind === 'found' ? search.choices[0].segment : undefined;
});

/** Returns the routes that the leg form offers, the selected one, and the way back from it. */
export function useLegRoutes(input: LegRoutesInput, initialSegmentId: string | null) {
  const engine = useEngine();
  const { date, returnDate, seat, segmentId } = input;
  const { search, query, filter } = useSegmentSearch(input);
  const foundChoices = search?.kind === 'found' ? search.choices : NO_CHOICES;
  const options = { date, seat, traveller: 'adult' } as const;

  const findSegment = (id: string | null) => (search && id !== null ? engine.getSegment(id, options) : null);
  // A found way may use other stations of the chosen places.
  const stationPairs = [input, ...foundChoices.map((choice) => choice.segment)];
  const hasFormEnds = (segment: Segment | null): segment is Segment =>
    stationPairs.some(
      (pair) => segment?.fromStationId === pair.fromStationId && segment.toStationId === pair.toStationId,
    );

  // After a change of station, the chosen train is kept where it still serves.
  const chosenSegment = findSegment(segmentId);
  const isChoiceCurrent: boolean = hasFormEnds(chosenSegment);
  const earlierTrain = chosenSegment && !isChoiceCurrent ? findMainTrain(chosenSegment) : undefined;
  const sameTrainSegment = earlierTrain?.trainId
    ? findSegmentByTrain(engine, foundChoices, earlierTrain.trainId)
    : undefined;
  const segment = (isChoiceCurrent ? chosenSegment : sameTrainSegment) ?? foundChoices[0]?.segment ?? null;

  // The route that the form opened with is listed first, where it is in view. So is a selected one that was not found.
  const findFoundChoice = ({ id }: Segment) => foundChoices.find((choice) => choice.segment.id === id);
  const leadingSegments = [findSegment(initialSegmentId), segment && !findFoundChoice(segment) ? segment : null];
  const leadingChoices = leadingSegments
    .filter(hasFormEnds)
    .map((leadingSegment) => findFoundChoice(leadingSegment) ?? { segment: leadingSegment, tags: [] });
  const choicesById = new Map([...leadingChoices, ...foundChoices].map((choice) => [choice.segment.id, choice]));

  const returnSegment =
    segment && returnDate !== null
      ? engine.getSegment(engine.reverseSegmentId(segment.id), { ...options, date: returnDate })
      : null;

  return {
    search,
    query,
    filter,
    choices: [...choicesById.values()],
    segment,
    /** The train that was chosen between other stations. */
    earlierTrain,
    isEarlierTrainKept: sameTrainSegment !== undefined,
    isChosenRouteGone: segmentId !== null && chosenSegment === null,
    returnSegment,
    isReturnUnpriced: segment !== null && returnDate !== null && returnSegment === null,
  };
}
