import * as fc from 'fast-check';

import { TRIP_DEFAULTS } from '@/constants/tripDefaults';
import { getNetwork, getStation } from '@/models/content/network';
import { findSegments } from '@/models/segments';
import { addIsoDays } from '@/utils/dates';
import { getDistanceKm } from '@/utils/distance';

/** Where visitors stay, each with its usual day trips. */
const BASES = {
  sapporo: ['otaru', 'noboribetsu', 'asahikawa', 'new-chitose-airport'],
  hakodate: ['shin-aomori'],
  'sendai-miyagi': ['yamagata', 'morioka', 'akita'],
  tokyo: ['narita-airport-terminal-1', 'nikko', 'kamakura', 'maihama', 'karuizawa', 'atami', 'izukyu-shimoda'],
  shinjuku: [
    'hakone-yumoto',
    'owakudani',
    'kawaguchiko',
    'haneda-airport-terminal-3',
    'narita-airport-terminal-1',
    'asakusa',
  ],
  asakusa: ['tobu-nikko', 'shibuya', 'roppongi', 'tsukijishijo', 'haneda-airport-terminal-3'],
  nagano: ['matsumoto', 'yudanaka'],
  kanazawa: ['shirakawa-go', 'toyama', 'fukui'],
  takayama: ['shirakawa-go', 'gero'],
  nagoya: ['iseshi', 'inuyama', 'nagiso'],
  kyoto: ['nara', 'saga-arashiyama', 'kansai-airport', 'amanohashidate', 'himeji'],
  osaka: ['himeji', 'kansai-airport', 'okayama', 'kinosaki-onsen', 'nara'],
  namba: ['koyasan', 'kansai-airport', 'kintetsu-nara', 'umeda'],
  okayama: ['kurashiki', 'takamatsu', 'matsuyama', 'matsue'],
  hiroshima: ['miyajima-pier', 'genbaku-dome-mae', 'onomichi'],
  hakata: ['nagasaki', 'yufuin', 'kumamoto', 'mojiko', 'beppu', 'dazaifu'],
  'kagoshima-chuo': ['kumamoto', 'miyazaki'],
};
const BASE_IDS = Object.keys(BASES);

const MAX_OUTING_KM = 60;

const PARTIES = [
  { adults: 1 },
  { adults: 2 },
  { adults: 3, children: 1 },
  { adults: 2, children: 1, infants: 1 },
  { adults: 2, seatedInfants: 1 },
  { adults: 1, infants: 3 },
];

const stayArbitrary = fc.record({
  baseOffset: fc.constantFrom(-5, -3, -2, -1, 1, 1, 2, 2, 3, 4, 5, 8),
  isFlight: fc.constantFrom(false, false, false, false, false, true),
  outings: fc.array(fc.record({ isUsual: fc.boolean(), index: fc.nat(9999), isNextDay: fc.boolean() }), {
    maxLength: 2,
  }),
});

const tripArbitrary = fc.record({
  firstBaseIndex: fc.nat(BASE_IDS.length - 1),
  stays: fc.array(stayArbitrary, { minLength: 1, maxLength: 4 }),
  returnsToStart: fc.boolean(),
  party: fc.constantFrom(...PARTIES),
  seat: fc.constantFrom('reserved', 'reserved', 'reserved', 'unreserved', 'green'),
  choiceIndex: fc.constantFrom(0, 0, 0, 1, 2),
  startDate: fc.constantFrom('2027-02-05', '2027-03-18', '2027-05-20'),
});

function pickOuting(baseId, { isUsual, index }) {
  const stationIds = isUsual
    ? BASES[baseId]
    : [...getNetwork().stations.values()]
        .filter((station) => getDistanceKm(station, getStation(baseId)) < MAX_OUTING_KM)
        .map(({ id }) => id);
  return getStation(stationIds[index % stationIds.length]).id;
}

/** Returns a tour of one to five bases, with day trips to the usual sights and to any station nearby. */
export function buildSeededTrip(seed) {
  const [{ firstBaseIndex, stays, returnsToStart, party, seat, choiceIndex, startDate }] = fc.sample(
    fc.noBias(tripArbitrary),
    { seed, numRuns: 1 },
  );
  const legs = [];
  let date = startDate;

  function addLeg(fromStationId, toStationId, isFlight = false) {
    if (isFlight) {
      const [from, to] = [fromStationId, toStationId].map((stationId) => ({ stationId, name: stationId }));
      legs.push({ kind: 'own_fare', from, to, date, fareYen: null, childFareYen: null, isCoveredByPass: false });
      return;
    }
    const fields = { fromStationId, toStationId, date, seat };
    const { choices } = findSegments({ ...fields, traveller: 'adult', passClass: 'ordinary' });
    if (choices) legs.push({ ...fields, kind: 'route', segmentId: choices[choiceIndex % choices.length].segment.id });
  }

  let baseIndex = firstBaseIndex;
  for (const { baseOffset, isFlight, outings } of stays) {
    const baseId = BASE_IDS[baseIndex];
    for (const outing of outings) {
      addLeg(baseId, pickOuting(baseId, outing));
      addLeg(pickOuting(baseId, outing), baseId);
      if (outing.isNextDay) date = addIsoDays(date, 1);
    }
    date = addIsoDays(date, 1);
    baseIndex += BASE_IDS[baseIndex + baseOffset] ? baseOffset : -baseOffset;
    addLeg(baseId, BASE_IDS[baseIndex], isFlight && legs.length > 0);
  }
  date = addIsoDays(date, 1);
  if (returnsToStart) addLeg(BASE_IDS[baseIndex], BASE_IDS[firstBaseIndex]);

  const passClass = seat === 'green' ? 'green' : 'ordinary';
  return { legs, terms: { ...TRIP_DEFAULTS, ...party, startDate, passClass, today: '2027-01-15' } };
}
