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
