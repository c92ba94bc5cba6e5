import { minBy, sumBy } from '@/utils/collections';

import type { Line, Section } from './types';

/** Lists the sections between two stations, given by their indexes along a line or a service, in travel order. */
export function sliceSections(
  { forwardSections, backwardSections }: Record<'forwardSections' | 'backwardSections', readonly Section[]>,
  fromIndex: number,
  toIndex: number,
): Section[] {
  return fromIndex <= toIndex
    ? forwardSections.slice(fromIndex, toIndex)
    : backwardSections.slice(toIndex, fromIndex).reverse();
}

function getStopIndex(line: Line, stationId: string): number {
  const index = line.stops.findIndex((stop) => stop.stationId === stationId);
  if (index < 0) throw new Error(`Line "${line.id}" has no stop with stationId "${stationId}"`);
  return index;
}

/** Lists the sections of `line` between two of its stations, in travel order. On a loop, takes the shorter arc. */
export function listLineSections(line: Line, fromStationId: string, toStationId: string): Section[] {
  const fromIndex = getStopIndex(line, fromStationId);
  const toIndex = getStopIndex(line, toStationId);
  const directArc = sliceSections(line, fromIndex, toIndex);
  if (!line.isLoop) return directArc;

  const lastIndex = line.stops.length - 1;
  const wrappingArc =
    fromIndex < toIndex
      ? [...sliceSections(line, fromIndex, 0), ...sliceSections(line, lastIndex, toIndex)]
      : [...sliceSections(line, fromIndex, lastIndex), ...sliceSections(line, 0, toIndex)];
  return minBy([directArc, wrappingArc], sumTenthsKm) ?? directArc;
}

export function sumTenthsKm(sections: readonly Section[]): number {
  return sumBy(sections, (section) => section.tenthsKm);
}

export function reverseSection(section: Section): Section {
  const { forwardSections, backwardSections } = section.line;
  const index = forwardSections.indexOf(section);
  return index >= 0 ? backwardSections[index]! : forwardSections[backwardSections.indexOf(section)]!;
}
