import { listNetworkIds } from '@/dev/content/networkIds';
import recordedIds from '@/test/fixtures/network-ids.json';

function subtractIds(ids, otherIds) {
  const otherIdSet = new Set(otherIds);
  return ids.filter((id) => !otherIdSet.has(id));
}

describe.each(Object.entries(listNetworkIds()))('the ids of %s', (kind, currentIds) => {
  test('include every id that a saved trip can contain', () => {
    expect(subtractIds(recordedIds[kind], currentIds)).toEqual([]);
  });

  test('have all been recorded with `npm run content:ids`', () => {
    expect(subtractIds(currentIds, recordedIds[kind])).toEqual([]);
  });
});
