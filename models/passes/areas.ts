import { listLineSections } from '@/models/content/lineSections';
import { passRecords, sharedAreaRecords } from '@/models/content/loader/products';
import { getNetwork } from '@/models/content/network';
import type { AreaRecord, PassThroughRecord, StretchRecord } from '@/models/content/schemas/products';
import type { Line, Section } from '@/models/content/types';
import { getRequired, groupBy, indexById } from '@/utils/collections';
import { createLazyGetter, getOrInsert, memoizeByIdentity } from '@/utils/lazy';

import type { Pass } from './types';

/** Each function gives the same result for both directions of a section. */
interface Area {
  /** False on a pass-through. */
  includes: (section: Section) => boolean;
  findPassThrough: (section: Section) => PassThroughRecord | undefined;
  /** The operators that it includes whole. */
  operatorIds: ReadonlySet<string>;
  /** The lines that it names, whole or in part. */
  namedLineIds: readonly string[];
}

/** How a pass holds on a section: always, only on a through train or a pass-through, or once in that direction. */
export type Validity = 'unlimited' | 'through_train' | 'pass_through' | 'outbound' | 'inbound';

type Stretch = StretchRecord | PassThroughRecord;

const SHARED_AREAS = indexById(sharedAreaRecords);

const getLine = (lineId: string) => getRequired(getNetwork().lines, lineId);

/** Maps each section of a stretch to its direction. Outbound is from the first of its stations to the last. */
const getDirections = memoizeByIdentity(({ lineId, stationIds }: Stretch) => {
  const [line, firstId, lastId] = [getLine(lineId), stationIds[0]!, stationIds.at(-1)!];
  const directions = new Map<Section, 'outbound' | 'inbound'>();
  for (const section of listLineSections(line, firstId, lastId)) directions.set(section, 'outbound');
  for (const section of listLineSections(line, lastId, firstId)) directions.set(section, 'inbound');
  return directions;
});

/** Returns a function that finds the one of `stretches` that contains a section. */
function createStretchFinder<Item extends Stretch>(stretches: readonly Item[]) {
  const stretchesByLineId = groupBy(stretches, ({ lineId }) => lineId);
  return (section: Section) =>
    stretchesByLineId.get(section.line.id)?.find((stretch) => getDirections(stretch).has(section));
}

/** Lists `record` and every shared area that it includes, directly or not. */
function listAreaRecords(record: AreaRecord): AreaRecord[] {
  return [record, ...(record.areaIds ?? []).flatMap((areaId) => listAreaRecords(getRequired(SHARED_AREAS, areaId)))];
}

/** The stations at which the area of some pass can end inside a line. */
export const getStretchEndIds = createLazyGetter((): ReadonlySet<string> => {
  const records = [
    ...sharedAreaRecords,
    ...passRecords.flatMap(({ area, throughTrainArea = {} }) => [area, throughTrainArea]),
  ];
  const stretches = [
    ...records.flatMap(({ stretches = [], except = [], passThroughs = [] }: AreaRecord) => [
      ...stretches,
      ...except,
      ...passThroughs,
    ]),
    ...passRecords.flatMap(({ roundTrip = [] }) => roundTrip),
  ];
  return new Set(stretches.flatMap(({ stationIds }) => stationIds));
});

export const getArea = memoizeByIdentity((record: AreaRecord): Area => {
  const records = listAreaRecords(record);
  const operatorIds = new Set(records.flatMap((part) => part.operatorIds ?? []));
  const lineIds = new Set(records.flatMap((part) => part.lineIds ?? []));
  const stretches = records.flatMap((part) => part.stretches ?? []);
  const passThroughs = records.flatMap((part) => part.passThroughs ?? []);
  const findStretch = createStretchFinder(stretches);
  const findException = createStretchFinder(record.except ?? []);
  return {
    includes: (section) =>
      (operatorIds.has(section.operator.id) || lineIds.has(section.line.id) || findStretch(section) !== undefined) &&
      findException(section) === undefined,
    findPassThrough: createStretchFinder(passThroughs),
    operatorIds,
    namedLineIds: [...lineIds, ...[...stretches, ...passThroughs].map(({ lineId }) => lineId)],
  };
});

const getNamedLineIds = memoizeByIdentity(
  ({ area, throughTrainArea, roundTrip = [] }: Pass): ReadonlySet<string> =>
    new Set([
      ...getArea(area).namedLineIds,
      ...(throughTrainArea ? getArea(throughTrainArea).namedLineIds : []),
      ...roundTrip.map(({ lineId }) => lineId),
    ]),
);

/** The passes whose areas name each line, and those that include each operator whole. */
const getPassIndex = createLazyGetter(() => {
  const byLineId = new Map<string, Pass[]>();
  const byOperatorId = new Map<string, Pass[]>();
  for (const pass of passRecords) {
    getNamedLineIds(pass).forEach((lineId) => getOrInsert(byLineId, lineId, () => []).push(pass));
    getArea(pass.area).operatorIds.forEach((operatorId) => getOrInsert(byOperatorId, operatorId, () => []).push(pass));
  }
  return { byLineId, byOperatorId };
});

/** Lists, in the order of the catalog, the passes that may hold on a section of `line`. No other pass does. */
export const listLinePasses = memoizeByIdentity((line: Line): readonly Pass[] => {
  const { byLineId, byOperatorId } = getPassIndex();
  const operatorIds = [...new Set(line.forwardSections.map(({ operator }) => operator.id))];
  const passes = operatorIds.flatMap((id) => byOperatorId.get(id) ?? []).concat(byLineId.get(line.id) ?? []);
  return [...new Set(passes)].sort((first, second) => passRecords.indexOf(first) - passRecords.indexOf(second));
});

/** Returns a function that says how `pass` holds on a section, or undefined outside its area. */
export const getValidityLookup = memoizeByIdentity((pass: Pass) => {
  const area = getArea(pass.area);
  const throughTrainArea = pass.throughTrainArea && getArea(pass.throughTrainArea);
  const findRoundTripStretch = createStretchFinder(pass.roundTrip ?? []);
  const namedLineIds = getNamedLineIds(pass);
  return (section: Section): Validity | undefined => {
    if (!namedLineIds.has(section.line.id) && !area.operatorIds.has(section.operator.id)) return undefined;
    if (area.includes(section)) return 'unlimited';
    if (area.findPassThrough(section)) return 'pass_through';
    if (throughTrainArea?.includes(section)) return 'through_train';
    const roundTripStretch = findRoundTripStretch(section);
    return roundTripStretch && getDirections(roundTripStretch).get(section);
  };
});

/** True if `pass` holds on some line of the operator of `section`. The six JR railways count as one. */
export function includesOperator(pass: Pass, { operator }: Section): boolean {
  const lineOperatorIds = [...getNamedLineIds(pass)].map((lineId) => getLine(lineId).operatorId);
  const isJr = (operatorId: string) => getRequired(getNetwork().operators, operatorId).group === 'jr';
  return [...getArea(pass.area).operatorIds, ...lineOperatorIds].some(
    (operatorId) => operatorId === operator.id || (isJr(operatorId) && isJr(operator.id)),
  );
}
