import { linkRecords } from '@/models/content/loader/links';
import { lineRecords, operatorRecords, prefectureRecords } from '@/models/content/loader/network';
import { serviceRecords } from '@/models/content/loader/services';
import { groupBy } from '@/utils/collections';

test.each([
  ['operators', operatorRecords],
  ['stations', prefectureRecords.flatMap((prefecture) => prefecture.stations)],
  ['lines and links', [...lineRecords, ...linkRecords]],
  ['services', serviceRecords],
])('%s have unique ids', (_name, records) => {
  const groups = [...groupBy(records, (record) => record.id).values()];
  expect(groups.filter((group) => group.length > 1)).toEqual([]);
});
