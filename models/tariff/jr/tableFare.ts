import { jrTables } from '@/models/content/loader/tariffs';
import { findRevisionInForce } from '@/models/content/revisions';
import type { Amount } from '@/models/content/schemas/fares';
import type { JrTable, JrTableRevision } from '@/models/content/schemas/jrFares';
import { listEstimateReasons } from '@/models/tariff/estimates';
import { findBand } from '@/models/tariff/lookups';
import type { EstimateReason } from '@/models/tariff/types';
import { getRequired, indexById } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { createLazyGetter } from '@/utils/lazy';

import type { TrackEdge } from './track';

export interface AdultFare {
  amount: Amount;
  estimateReasons: EstimateReason[];
}

interface Distance {
  tenthsKm: number;
  fareTenthsKm: number;
  /** The part of `tenthsKm` that is on local lines (地方交通線). */
  localTenthsKm: number;
}

const ZERO_DISTANCE: Distance = { tenthsKm: 0, fareTenthsKm: 0, localTenthsKm: 0 };

const getTables = createLazyGetter(() => {
  const tablesById = indexById(jrTables);
  return {
    standard: getRequired(tablesById, 'standard'),
    osakaZone: getRequired(tablesById, 'osaka-zone'),
    byOperatorId: new Map(jrTables.flatMap((table) => table.operatorIds.map((id) => [id, table] as const))),
  };
});

/** Sums the distances of `edges` by their company's table. */
function measureByTable(edges: readonly TrackEdge[]): Map<JrTable, Distance> {
  const distances = new Map<JrTable, Distance>();
  let index = 0;
  while (index < edges.length) {
    const { operator } = edges[index]!;
    const table = getTables().byOperatorId.get(operator.id);
    let { tenthsKm, fareTenthsKm, localTenthsKm } = (table && distances.get(table)) ?? ZERO_DISTANCE;
    for (let edge = edges[index]; edge?.operator === operator; edge = edges[++index]) {
      tenthsKm += edge.tenthsKm;
      fareTenthsKm += edge.fareTenthsKm;
      if (edge.isLocalClass) localTenthsKm += edge.tenthsKm;
    }
    // A through line has no table.
    if (table) distances.set(table, { tenthsKm, fareTenthsKm, localTenthsKm });
  }
  return distances;
}

function addDistances(first: Distance, second: Distance): Distance {
  return {
    tenthsKm: first.tenthsKm + second.tenthsKm,
    fareTenthsKm: first.fareTenthsKm + second.fareTenthsKm,
    localTenthsKm: first.localTenthsKm + second.localTenthsKm,
  };
}

/** A mixed trunk and local route of at most this operating distance is priced on the local table. */
const MAX_SHORT_MIXED_TENTHS_KM = 100;

function usesLocalBands(revision: JrTableRevision, { tenthsKm, localTenthsKm }: Distance): boolean {
  if (!revision.localBands || localTenthsKm === 0) return false;
  return localTenthsKm === tenthsKm || tenthsKm <= MAX_SHORT_MIXED_TENTHS_KM;
}

function findTableBand(revision: JrTableRevision, distance: Distance, isLocal: boolean): Amount | undefined {
  return isLocal
    ? findBand(revision.localBands ?? [], distance.tenthsKm)
    : findBand(revision.trunkBands, distance.fareTenthsKm);
}

function findConversionFare(revision: JrTableRevision, distance: Distance): Amount | undefined {
  if (distance.localTenthsKm === 0) return undefined;
  return revision.conversionFares?.find(
    ({ fareKm, operatingKm, isLocalOnly }) =>
      fareKm === Math.ceil(distance.fareTenthsKm / 10) &&
      (operatingKm === undefined || operatingKm === Math.ceil(distance.tenthsKm / 10)) &&
      (!isLocalOnly || distance.localTenthsKm === distance.tenthsKm),
  );
}

function findSingleTableFare(table: JrTable, distance: Distance, date: IsoDate): AdultFare | undefined {
  const revision = findRevisionInForce(table.revisions, date);
  if (!revision) return undefined;
  const amount =
    findConversionFare(revision, distance) ?? findTableBand(revision, distance, usesLocalBands(revision, distance));
  return amount && { amount, estimateReasons: listEstimateReasons(revision, amount) };
}

/** A company's add-on is its fare for its own `distance`, less the standard fare for the same. */
function findCompanyAddOn(table: JrTable, distance: Distance, date: IsoDate): AdultFare | undefined {
  const revision = findRevisionInForce(table.revisions, date);
  const standardRevision = findRevisionInForce(getTables().standard.revisions, date);
  if (!revision || !standardRevision) return undefined;
  const isLocal = usesLocalBands(revision, distance);
  const band = findTableBand(revision, distance, isLocal);
  const standardBand = findTableBand(standardRevision, distance, isLocal);
  if (!band || !standardBand) return undefined;
  return { amount: { yen: band.yen - standardBand.yen }, estimateReasons: listEstimateReasons(revision, band) };
}

/** Returns the fare by distance alone. Across tables, it is the standard fare plus each company's add-on. */
export function findTableFare(edges: readonly TrackEdge[], date: IsoDate): AdultFare | undefined {
  const { standard, osakaZone } = getTables();
  const distancesByTable = measureByTable(edges);
  const distance = [...distancesByTable.values()].reduce(addDistances, ZERO_DISTANCE);
  if (edges.every((edge) => edge.isInOsakaZone)) return findSingleTableFare(osakaZone, distance, date);

  const [firstTable, secondTable] = distancesByTable.keys();
  if (firstTable && !secondTable) return findSingleTableFare(firstTable, distance, date);

  const standardFare = findSingleTableFare(standard, distance, date);
  if (!standardFare) return undefined;
  const { estimateReasons } = standardFare;
  let { yen } = standardFare.amount;
  for (const [table, companyDistance] of distancesByTable) {
    if (table === standard) continue;
    const addOn = findCompanyAddOn(table, companyDistance, date);
    if (!addOn) return undefined;
    yen += addOn.amount.yen;
    estimateReasons.push(...addOn.estimateReasons);
  }
  return { amount: { yen }, estimateReasons };
}

/** Returns the table fare in yen of `edges` with the edge at `edgeIndex` lengthened by `extraTenthsKm`. */
export function findExtendedFareYen(
  edges: readonly TrackEdge[],
  edgeIndex: number,
  extraTenthsKm: number,
  date: IsoDate,
): number | undefined {
  const edge = edges.at(edgeIndex);
  const extension = edge && { ...edge, tenthsKm: extraTenthsKm, fareTenthsKm: extraTenthsKm };
  return extension && findTableFare(edges.concat(extension), date)?.amount.yen;
}
