import { parseSegmentId } from '@/models/segments/segmentId';
import fixtureV1 from '@/test/fixtures/saved-data-v1.json';

const routeLegs = Object.values(fixtureV1.legsByTripId)
  .flat()
  .filter(({ kind }) => kind === 'route');

test.each(routeLegs)('the stored route $segmentId still resolves', ({ segmentId, fromStationId, toStationId }) => {
  expect(parseSegmentId(segmentId)).toMatchObject({ fromStationId, toStationId });
});
