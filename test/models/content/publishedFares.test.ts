import { getNetwork } from '@/models/content/network';
import { findSegments } from '@/models/segments';
import { buildOptions } from '@/test/models/tariff/fares';

const CENTRAIR_ID = 'central-japan-international-airport';
const JR_OPERATOR_IDS = [...getNetwork().operators.values()].filter(({ group }) => group === 'jr').map(({ id }) => id);

function getTotalYen(query) {
  return findSegments({ ...buildOptions(), passClass: 'ordinary', ...query }).choices[0].segment.totalYen;
}

// Each expected value is a price that a source gives for that pair, not one worked out from a table.
test.each([
  ['meitetsu', 'meitetsu-nagoya', CENTRAIR_ID, 980],
  ['meitetsu', 'jingu-mae-nagoya', CENTRAIR_ID, 830],
  ['meitetsu', 'tokoname', CENTRAIR_ID, 330],
  ['sendai-airport-transit', 'natori', 'sendai-airport', 420],
  ['kobe-new-transit', 'sannomiya', 'kobe-airport', 340],
  ['jr-kyushu', 'miyazaki', 'miyazaki-airport', 400],
  ['keio', 'shinjuku', 'chofu', 280],
  ['keio', 'shinjuku', 'takao', 410],
  ['maihama-resort-line', 'resort-gateway', 'tokyo-disneysea', 300],
  ['izukyu', 'ito', 'izukyu-shimoda', 1860],
  ['nagoya-subway', 'nagoya', 'sakae', 210],
  ['nagoya-subway', 'nagoya', 'kanayama', 240],
  ['linimo', 'fujigaoka', 'ai-chikyuhaku-kinen-koen', 400],
  ['toyama-chiho', 'toyama', 'tateyama', 1420],
  ['ise-railway', 'kawarada', 'tsu', 520],
  ['eizan', 'demachiyanagi', 'kurama', 470],
  ['eizan', 'demachiyanagi', 'yase-hieizanguchi', 280],
  ['kyoto-tango', 'fukuchiyama', 'amanohashidate', 800],
  ['chizu-express', 'kamigori', 'chizu', 1320],
  ['kintetsu', 'osaka-namba', 'kyoto', 1140],
  ['kintetsu', 'osaka-namba', 'iseshi', 2170],
  ['kintetsu', 'osaka-namba', 'kashikojima', 2770],
  ['kintetsu', 'kintetsu-nagoya', 'iseshi', 1740],
  ['nishitetsu', 'dazaifu', 'nishitetsu-yanagawa', 780],
  ['hanshin', 'osaka-namba', 'koshien', 370],
  ['kobe-kosoku', 'kobe-sannomiya', 'minatogawa', 160],
  ['nagaden', 'nagano', 'yudanaka', 1660],
  ['ichibata', 'matsue-shinjiko-onsen', 'izumotaisha-mae', 900],
  ['kotoden', 'takamatsu-chikko', 'ritsurin-koen', 250],
  ['hakodate-tram', 'goryokaku-koen-mae', 'jujigai', 290],
  ['yui-rail', 'naha-airport', 'shuri', 360],
  ['kyoto-bus', 'demachiyanagi', 'ohara-kyoto-bus', 490],
])('the %s fare from %s to %s is %d yen', (operatorId, fromStationId, toStationId, expectedYen) => {
  expect(getTotalYen({ fromStationId, toStationId, operatorIds: [operatorId], trainIds: [] })).toBe(expectedYen);
});

test('the JR fare from Ofuna to Gotemba, across a company border, is 1200 yen', () => {
  const query = { fromStationId: 'ofuna', toStationId: 'gotemba', operatorIds: JR_OPERATOR_IDS, trainIds: [] };
  expect(getTotalYen(query)).toBe(1200);
});

test.each([
  ['kintetsu-limited-express', 'osaka-namba', 'iseshi', 3510],
  ['kintetsu-limited-express', 'osaka-namba', 'kashikojima', 4410],
  ['kintetsu-limited-express', 'kyoto', 'iseshi', 4070],
  ['kintetsu-limited-express', 'kintetsu-nagoya', 'iseshi', 3080],
  ['kintetsu-limited-express', 'kintetsu-nagoya', 'kashikojima', 4010],
  ['kintetsu-limited-express', 'osaka-namba', 'kintetsu-nagoya', 4790],
  ['super-hakuto', 'osaka', 'tottori', 7520],
])('a reserved seat on the %s from %s to %s costs %d yen', (trainId, fromStationId, toStationId, expectedYen) => {
  expect(getTotalYen({ fromStationId, toStationId, trainIds: [trainId] })).toBe(expectedYen);
});
