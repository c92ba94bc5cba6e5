import { testFares } from './fares';

describe('Tokyu', () => {
  testFares('adult', [
    ['tokyu-toyoko shibuya>yokohama', 310, 309],
    ['tokyu-toyoko shibuya>yokohama, minatomirai yokohama>motomachi-chukagai', 310 + 230, 309 + 224],
    ['tokyu-shin-yokohama hiyoshi-kanagawa>shin-tsunashima', 140, 140],
    ['tokyu-shin-yokohama hiyoshi-kanagawa>shin-yokohama', 180 + 70, 180 + 70],
    ['tokyu-denentoshi shibuya>sangen-jaya, tokyu-setagaya sangen-jaya>shimo-takaido', 180 + 160, 180 + 160],
    ['tokyu-kodomonokuni nagatsuta>kodomonokuni-kanagawa', 160, 157],
  ]);
});

describe('listed child IC fares', () => {
  testFares('child', [
    ['seibu-shinjuku seibu-shinjuku>hon-kawagoe', 300, 50],
    ['tsukuba-express akihabara>asakusa-tx', 120, 105],
    ['tsukuba-express akihabara>tsukuba', 640, 200],
  ]);
});

describe('Tobu counts Oshiage as Tokyo Skytree', () => {
  testFares('adult', [['tobu-skytree asakusa>hikifune, tobu-oshiage hikifune>oshiage', 160, 157]]);
});

describe('the Hanshin Namba Line’s add-on', () => {
  testFares('adult', [
    ['hanshin-namba osaka-namba>nishikujo', 160 + 60, 160 + 60],
    ['hanshin-namba kujo-osaka>dempo', 160 + 60, 160 + 60],
    ['hanshin-namba osaka-namba>chidoribashi', 200 + 90, 200 + 90],
    ['hanshin-namba nishikujo>amagasaki-hanshin', 200, 200],
  ]);
});

describe('the Kintetsu Yoshino Line’s add-on', () => {
  const buildRoute = (destinationId) =>
    `kintetsu-kashihara family-koenmae>kashiharajingu-mae, kashiharajingu-mae-yoshino-nara-rail kashiharajingu-mae>${destinationId}`;

  testFares('adult', [
    [buildRoute('asuka'), 450, 450],
    [buildRoute('yoshinoguchi'), 550, 550],
    [buildRoute('kusurimizu'), 560, 560],
    [buildRoute('yoshino-nara'), 790, 790],
  ]);
});

describe('around Kobe', () => {
  testFares('adult', [
    ['hanshin-main kobe-sannomiya-hanshin>motomachi', 140, 140],
    [
      'hanshin-main osaka-umeda-hanshin>motomachi, kobe-kosoku-hanshin motomachi>nishidai-hyogo, sanyo-electric-main nishidai-hyogo>sanyo-himeji',
      330 + 160 + 860,
      330 + 160 + 860,
    ],
    [
      'kobe-subway sannomiya-subway>shin-kobe, kobe-hokushin shin-kobe>tanigami, shintetsu-arima tanigami>arima-onsen',
      280 + 440,
      280 + 440,
    ],
    ['kobe-subway shin-kobe>sannomiya-subway, kobe-kaigan sannomiya-hanadokeimae>harborland', 240, 240],
  ]);
});

describe('the add-on north of Senri-Chuo', () => {
  testFares('adult', [
    ['kita-osaka-kyuko esaka>senri-chuo', 140, 140],
    ['kita-osaka-kyuko esaka>minoh-kayano', 180 + 60, 180 + 60],
    ['kita-osaka-kyuko minoh-semba-handai-mae>minoh-kayano', 100 + 60, 100 + 60],
  ]);
});

describe('the Sagano Scenic Railway with its seat fee', () => {
  testFares('adult', [['sagano-scenic torokko-saga>torokko-kameoka', 1500, 1500]]);
  testFares('child', [['sagano-scenic torokko-saga>torokko-kameoka', 750, 750]]);
});

describe('Meitetsu', () => {
  testFares('adult', [
    ['meitetsu-airport tokoname>rinku-tokoname', 180 + 30, 180 + 30],
    ['meitetsu-airport rinku-tokoname>central-japan-international-airport', 180 + 50, 180 + 50],
    ['meitetsu-seto sakaemachi-aichi>ozone', 250, 250],
  ]);
});

describe('the Sendai subway within three stops of Sendai', () => {
  testFares('adult', [
    ['sendai-namboku kita-yobancho>sendai-miyagi, sendai-tozai sendai-miyagi>yakushido', 210, 210],
    ['sendai-namboku kita-sendai>sendai-miyagi', 250, 250],
  ]);
});

describe('the Gomen-Nahari Line’s fare to the next station', () => {
  testFares('adult', [
    ['tosa-kuroshio-gomen-nahari yasu-kochi>nishibun', 210, 210],
    ['tosa-kuroshio-gomen-nahari gomen>tateda', 260, 260],
  ]);
});

describe('Iyotetsu’s discount for IC cards', () => {
  testFares('adult', [
    ['iyotetsu-takahama matsuyama-shi>takahama-ehime', 520, 500],
    ['matsuyama-tram-3 okaido>dogo-onsen', 250, 230],
  ]);
  testFares('child', [['matsuyama-tram-3 okaido>dogo-onsen', 130, 120]]);
});

describe('the Sapporo subway with the streetcar', () => {
  const route = 'sapporo-namboku sapporo-subway>susukino, sapporo-tram susukino>ropeway-iriguchi';
  testFares('adult', [
    [route, 210 + 230 - 80, 210 + 230 - 80],
    [
      'sapporo-namboku nakanoshima-hokkaido>odori, sapporo-tozai odori>nishi-juitchome, sapporo-tram chuo-kuyakusho-mae>ropeway-iriguchi',
      250 + 230 - 80,
      250 + 230 - 80,
    ],
  ]);
  testFares('child', [[route, 180, 180]]);
});

describe('a change of tram', () => {
  testFares('adult', [
    ['hakodate-tram-2 yachigashira>jujigai, hakodate-tram-5 jujigai>hakodate-dokku-mae', 270, 270],
    ['nagasaki-tram-1 nagasaki-ekimae>shinchi-chinatown, nagasaki-tram-5 shinchi-chinatown>oura-cathedral', 300, 150],
  ]);
});
