import * as fc from 'fast-check';

/** Generates leg texts in which each leg starts where the previous one ended, up to `maxDayGap` days later. */
export function createTourArbitrary(stationIds, { minLegCount, maxLegCount, maxDayGap }) {
  const step = fc.record({ offset: fc.integer({ min: 1, max: stationIds.length - 1 }), dayGap: fc.nat(maxDayGap) });
  const steps = fc.array(step, { minLength: minLegCount, maxLength: maxLegCount, size: 'max' });
  return fc.noBias(fc.tuple(fc.nat(stationIds.length - 1), steps)).map(([firstIndex, tourSteps]) => {
    let index = firstIndex;
    let day = 1;
    return tourSteps.map(({ offset, dayGap }) => {
      const nextIndex = (index + offset) % stationIds.length;
      const legText = `${day} ${stationIds[index]}>${stationIds[nextIndex]}`;
      index = nextIndex;
      day += dayGap;
      return legText;
    });
  });
}

/** Generates tours from which some legs are missing, as if they were ridden by bus. */
export function createGappedTourArbitrary(stationIds, { legCount, gapCount, maxDayGap }) {
  const tourLegCount = legCount + gapCount;
  return createTourArbitrary(stationIds, { minLegCount: tourLegCount, maxLegCount: tourLegCount, maxDayGap }).chain(
    (legTexts) => fc.subarray(legTexts, { minLength: legCount, maxLength: legCount }),
  );
}

/** Generates legs in the order of `stationIds`, each of which starts where the last one ended or farther on. */
export function createOneWayArbitrary(stationIds, { legCount, maxDayGap }) {
  const step = fc.record({ hasGap: fc.boolean(), dayGap: fc.nat(maxDayGap) });
  const steps = fc.array(step, { minLength: legCount, maxLength: legCount });
  const stops = fc.subarray(stationIds, { minLength: 2 * legCount, maxLength: 2 * legCount });
  return fc.noBias(fc.tuple(stops, steps)).map(([stopIds, legSteps]) => {
    let day = 1;
    return legSteps.map(({ hasGap, dayGap }, index) => {
      const legText = `${day} ${stopIds[hasGap || index === 0 ? 2 * index : 2 * index - 1]}>${stopIds[2 * index + 1]}`;
      day += dayGap;
      return legText;
    });
  });
}
