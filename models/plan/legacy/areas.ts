import areaFiles from '@/assets/content/passAreas';
import { listLineSections } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';
import type { Line, Section } from '@/models/content/types';
import { getRequired, groupBy, indexById } from '@/utils/collections';
import { createLazyGetter } from '@/utils/lazy';

import type { AreaRecord, StretchRecord } from '@/models/passes/records';

const getSharedAreas = createLazyGetter(() => indexById(areaFiles as (AreaRecord & { id: string })[]));

const getLine = (lineId: string) => getRequired(getNetwork().lines, lineId);

const listAllSections = (line: Line) => [...line.forwardSections, ...line.backwardSections];

const getSectionsByOperatorId = createLazyGetter(() =>
  groupBy([...getNetwork().lines.values()].flatMap(listAllSections), (section) => section.operator.id),
);

export function listOutboundSections({ lineId, stationIds }: StretchRecord): Section[] {
  return listLineSections(getLine(lineId), stationIds[0], stationIds[1]);
}

export function listInboundSections({ lineId, stationIds }: StretchRecord): Section[] {
  return listLineSections(getLine(lineId), stationIds[1], stationIds[0]);
}

const listStretchSections = (stretch: StretchRecord) => [
  ...listOutboundSections(stretch),
  ...listInboundSections(stretch),
];

/** Returns the sections of `area`, in both directions. */
export function resolveArea(area: AreaRecord): Set<Section> {
  const { areaIds = [], operatorIds = [], lineIds = [], stretches = [], except = [] } = area;
  const sections = new Set([
    ...areaIds.flatMap((areaId) => [...resolveArea(getRequired(getSharedAreas(), areaId))]),
    ...operatorIds.flatMap((operatorId) => getRequired(getSectionsByOperatorId(), operatorId)),
    ...lineIds.map(getLine).flatMap(listAllSections),
    ...stretches.flatMap(listStretchSections),
  ]);
  for (const section of except.flatMap(listStretchSections)) sections.delete(section);
  return sections;
}
