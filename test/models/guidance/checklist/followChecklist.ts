import { buildTripGuide } from '@/models/guidance';

const getEndIds = ({ leg }) =>
  leg.kind === 'route' ? [leg.fromStationId, leg.toStationId] : [leg.from.stationId, leg.to.stationId];

function listPurchaseFaults(purchase, items, plan) {
  const findIndexes = (kind) =>
    items.flatMap((item, index) => (item.kind === kind && item.purchase === purchase ? index : []));
  const buyIndexes = findIndexes('buy');
  const collectIndexes = findIndexes('collect');
  const isHandedOver = ['collected', 'counter'].includes(purchase.product?.family.delivery.kind);
  if (buyIndexes.length !== 1) return [`${buyIndexes.length} buy items`];
  if (collectIndexes.length !== Number(isHandedOver)) return [`${collectIndexes.length} collect items`];

  const firstLegIndex = plan.legs.findIndex(({ purchases }) => purchases.includes(purchase));
  const firstDate = plan.legs[firstLegIndex].leg.date;
  const [buy, collect] = [...buyIndexes, ...collectIndexes].map((index) => items[index]);
  const isLate = ({ date, legIndex }) => date > firstDate || legIndex > firstLegIndex;
  const faults = [isLate(buy) && 'bought after its first use'];
  if (collect) {
    faults.push(
      isLate(collect) && 'collected after its first use',
      (collectIndexes[0] < buyIndexes[0] || collect.date < buy.date) && 'collected before it is bought',
      !plan.legs.some(({ leg }) => leg.date === collect.date) && 'collected on a day without a leg',
    );
  }
  for (const [index, item] of items.entries()) {
    if (item.kind !== 'book' || !item.booking.seatPurchases.includes(purchase)) continue;
    const isTrain = item.booking.trains.some(({ seat }) => seat !== null);
    const prerequisite = item.stage === 'in_japan' ? (collect ?? buy) : buy;
    const isEarly = index < items.indexOf(prerequisite) || item.date < prerequisite.date;
    faults.push(isTrain && isEarly && `${item.key} is reserved before the ${prerequisite.kind} item`);
  }
  return faults.filter(Boolean);
}

/** Every express ticket and reservation that a leg's steps ask for is on the list once, unless a voucher's counter issues it. */
function listLegFaults(legIndex, items, plan, terms) {
  const { leg } = plan.legs[legIndex];
  const legItems = items.filter((item) => item.leg === leg);
  const listedTrains = legItems.flatMap(({ booking }) => booking?.trains ?? []);
  const hasVoucher = legItems.some(({ kind, purchase }) => kind === 'collect' && !purchase.collection);
  return buildTripGuide(plan, legIndex, terms, { paysByIcCard: true })
    .steps.flatMap(({ order }) => order?.tickets ?? [])
    .flatMap(({ kind, trains }) => (kind === 'seat' && hasVoucher ? [] : trains))
    .filter((train) => listedTrains.filter(({ id, to }) => id === train.id || to === train.to).length === 0)
    .map((train) => `${getEndIds({ leg }).join('>')}: the ${train.nameEn} has no item`);
}

/** Lists what would stop a traveller who does `items` from top to bottom. It shares no rule with the checklist's code. */
export function listChecklistFaults(items, plan, terms) {
  const tripItems = items.filter(({ stage }) => stage === 'in_japan');
  return [
    ...plan.purchases.flatMap((purchase) =>
      listPurchaseFaults(purchase, items, plan).map((fault) => `${purchase.key}: ${fault}`),
    ),
    ...plan.legs.flatMap((_, legIndex) => listLegFaults(legIndex, items, plan, terms)),
    ...items.filter(({ date, leg }) => date > leg.date).map(({ key }) => `${key}: dated after its ride`),
    ...tripItems
      .filter((item, index) => item.legIndex < tripItems[index - 1]?.legIndex)
      .map(({ key }) => `${key}: out of travel order`),
    ...(items.indexOf(tripItems[0]) > -1 && items.at(-tripItems.length) !== tripItems[0]
      ? ['an item from home follows one in Japan']
      : []),
    ...(new Set(items.map(({ key }) => key)).size < items.length ? ['two items share a key'] : []),
  ];
}
