import { getNetwork } from '@/models/content/network';
import { getValidityLookup } from '@/models/passes/areas';
import { PASSES } from '@/models/passes/catalog';
import { listSpans } from '@/models/passes/spans';

test('the span of each section has the passes whose areas include that section', () => {
  const sections = [...getNetwork().lines.values()].flatMap((line) => [
    ...line.forwardSections,
    ...line.backwardSections,
  ]);
  const lookups = PASSES.map(getValidityLookup);
  const mismatches = sections.filter((section) => {
    const [{ validities }] = listSpans({ rides: [{ sections: [section], stopIds: [], service: {} }] });
    return PASSES.some((pass, index) => validities.get(pass) !== lookups[index](section));
  });
  expect(mismatches.map(({ line, fromStationId }) => `${line.id} ${fromStationId}`)).toEqual([]);
});
