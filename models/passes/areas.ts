import { listLineSections } from '@/models/content/lineSections';
import { sharedAreaRecords } from '@/models/content/loader/products';
import { getNetwork } from '@/models/content/network';
import type { AreaRecord, StretchRecord } from '@/models/content/schemas/products';
import type { Section } from '@/models/content/types';
import { getRequired, indexById } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/lazy';

import type { Pass } from './types';

interface Area {
  /** Holds for both directions of a section. */
  includes: (section: Section) => boolean;
  /** The operators of the area's lines. */
  operatorIds: readonly string[];
}

/** How a pass holds on a section: always, only on a through train, or once in that direction. */
export type Validity = 'unlimited' | 'through_train' | 'outbound' | 'inbound';

const SHARED_AREAS = indexById(sharedAreaRecords);

const getLine = (lineId: string) => getRequired(getNetwork().lines, lineId);

function listOutboundSections({ lineId, stationIds }: StretchRecord): Section[] {
  return listLineSections(getLine(lineId), stationIds[0], stationIds[1]);
}

function listInboundSections({ lineId, stationIds }: StretchRecord): Section[] {
  return listLineSections(getLine(lineId), stationIds[1], stationIds[0]);
}

function collectSections(stretches: readonly StretchRecord[]): Set<Section> {
  return new Set([...stretches.flatMap(listOutboundSections), ...stretches.flatMap(listInboundSections)]);
}

export const getArea: (record: AreaRecord) => Area = memoizeByIdentity((record) => {
  const { areaIds = [], operatorIds = [], lineIds = [], stretches = [], except = [] } = record;
  const sharedAreas = areaIds.map((areaId) => getArea(getRequired(SHARED_AREAS, areaId)));
  const operators = new Set(operatorIds.map((operatorId) => getRequired(getNetwork().operators, operatorId)));
  const lines = new Set(lineIds.map(getLine));
  const sections = collectSections(stretches);
  const exceptedSections = collectSections(except);
  return {
    includes: (section) =>
      (operators.has(section.operator) ||
        lines.has(section.line) ||
        sections.has(section) ||
        sharedAreas.some((area) => area.includes(section))) &&
      !exceptedSections.has(section),
    operatorIds: [
      ...operatorIds,
      ...[...lineIds, ...stretches.map(({ lineId }) => lineId)].map((lineId) => getLine(lineId).operatorId),
      ...sharedAreas.flatMap((area) => area.operatorIds),
    ],
  };
});

/** Returns a function that says how `pass` holds on a section, or undefined outside its area. */
export const getValidityLookup = memoizeByIdentity(({ area, throughTrainArea, roundTrip = [] }: Pass) => {
  const unlimited = getArea(area);
  const throughTrainOnly = throughTrainArea && getArea(throughTrainArea);
  const directions = new Map<Section, Validity>([
    ...roundTrip.flatMap(listOutboundSections).map((section) => [section, 'outbound'] as const),
    ...roundTrip.flatMap(listInboundSections).map((section) => [section, 'inbound'] as const),
  ]);
  return (section: Section): Validity | undefined => {
    if (unlimited.includes(section)) return 'unlimited';
    return throughTrainOnly?.includes(section) ? 'through_train' : directions.get(section);
  };
});

/** True if `pass` holds on some line of the operator of `section`. The six JR railways count as one. */
export function includesOperator(pass: Pass, { operator }: Section): boolean {
  const roundTripOperatorIds = (pass.roundTrip ?? []).map(({ lineId }) => getLine(lineId).operatorId);
  const isJr = (operatorId: string) => getRequired(getNetwork().operators, operatorId).group === 'jr';
  return [...getArea(pass.area).operatorIds, ...roundTripOperatorIds].some(
    (operatorId) => operatorId === operator.id || (isJr(operatorId) && isJr(operator.id)),
  );
}
