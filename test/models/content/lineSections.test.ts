import { listLineSections, sumTenthsKm } from '@/models/content/lineSections';
import { getNetwork } from '@/models/content/network';

test.each([
  ['Tokyo to Kyoto is 513.6 km', 'shinkansen-tokaido', 'tokyo', 'kyoto', 5136],
  ['Kyoto to Tokyo is the same distance', 'shinkansen-tokaido', 'kyoto', 'tokyo', 5136],
  ['Hiroshima to Miyajimaguchi is 21.8 km', 'jr-sanyo-miyajima', 'hiroshima', 'miyajimaguchi', 218],
  ['a loop is ridden by its shorter arc', 'jr-osaka-loop', 'osaka', 'tennoji', 107],
  ['the shorter arc may wrap past the last stop of a loop', 'jr-yamanote', 'tokyo', 'shinagawa', 68],
])('%s', (_name, lineId, fromStationId, toStationId, expectedTenthsKm) => {
  const sections = listLineSections(getNetwork().lines.get(lineId), fromStationId, toStationId);
  expect(sumTenthsKm(sections)).toBe(expectedTenthsKm);
});
