import { formatFareLabel } from '@/components/wording/fareText';
import { priceBaseFares } from '@/models/tariff/baseFare';
import { buildRides } from '@/test/support/rides';

import { getParts, getTotalIcYen, getTotalYen, listReasons, priceWith, testFares } from './fares';

const priceRoute = (route) => priceWith(priceBaseFares, buildRides(route));

describe('Tokyo subways', () => {
  testFares('adult', [
    ['metro-hibiya ueno>akihabara', 180, 178],
    ['metro-hibiya ginza>naka-meguro', 210, 209],
    ['metro-hanzomon oshiage>otemachi, metro-marunouchi otemachi>ogikubo', 300, 293],
    ['metro-chiyoda ayase>kita-senju', 160, 155],
    ['toei-asakusa shimbashi>oshiage', 220, 220],
    ['toei-oedo akabanebashi>nakano-sakaue>hikarigaoka', 330, 325],
  ]);
  testFares('child', [
    ['metro-hibiya ginza>naka-meguro', 110, 104],
    ['metro-hibiya ueno>ebisu', 130, 126],
  ]);

  test('the shortest route sets the fare, whichever is ridden', () => {
    const route = 'metro-hibiya kamiyacho>kasumigaseki, metro-marunouchi kasumigaseki>ikebukuro';
    expect(getTotalIcYen(priceRoute(route))).toBe(209);
  });

  test('a walk between joined stations continues the ticket', () => {
    const route = 'metro-yurakucho toyosu>ginza-itchome, metro-marunouchi ginza>tokyo';
    expect(getTotalYen(priceRoute(route))).toBe(180);
  });

  test('a return to the first station is a second ticket', () => {
    expect(getTotalYen(priceRoute('metro-ginza ueno>asakusa, metro-ginza asakusa>ueno'))).toBe(360);
  });
});

describe('Tokyo Metro with Toei', () => {
  testFares('adult', [
    ['metro-ginza ginza>shimbashi, toei-asakusa shimbashi>daimon', 290, 286],
    ['metro-ginza shibuya>aoyama-itchome, toei-oedo aoyama-itchome>tsukijishijo', 290, 286],
    ['metro-marunouchi ikebukuro>korakuen, toei-oedo kasuga>ryogoku', 320, 317],
  ]);
  testFares('child', [['metro-ginza ginza>shimbashi, toei-asakusa shimbashi>daimon', 150, 143]]);

  test('a walk between stations that are no interchange earns no discount', () => {
    expect(getTotalYen(priceRoute('metro-ginza ginza>shimbashi, toei-oedo shiodome>daimon'))).toBe(360);
  });

  test('two changes of operator earn one discount', () => {
    const route = 'metro-ginza toranomon>shimbashi, toei-asakusa shimbashi>nihombashi, metro-tozai nihombashi>kiba';
    expect(getTotalYen(priceRoute(route))).toBe(290 + 180);
  });
});

describe('Narita', () => {
  testFares('adult', [
    ['skyliner narita-airport-terminal-1>keisei-ueno', 1280, 1267],
    ['skyliner narita-airport-terminal-2-3>nippori', 1280, 1267],
    ['keisei-main narita-airport-terminal-1>keisei-ueno', 1060, 1052],
    ['keisei-main narita-airport-terminal-2-3>nippori', 1060, 1052],
    ['keisei-main narita-airport-terminal-1>keisei-narita', 280, 272],
    ['access-express narita-airport-terminal-1>oshiage', 1200, 1194],
    ['access-express narita-airport-terminal-1>asakusa', 1380, 1372],
    ['access-express narita-airport-terminal-1>higashi-nihombashi', 1380, 1372],
    ['access-express narita-airport-terminal-1>ningyocho', 1420, 1414],
    ['access-express narita-airport-terminal-1>daimon', 1420, 1414],
    ['access-express narita-airport-terminal-1>mita', 1480, 1466],
    ['access-express narita-airport-terminal-1>shinagawa', 1630, 1616],
    ['access-express narita-airport-terminal-1>haneda-airport-terminal-1-2', 1850, 1829],
    ['access-express keisei-takasago>imba-nihon-idai', 820, 820],
  ]);
  testFares('child', [
    ['skyliner narita-airport-terminal-1>nippori', 640, 633],
    ['access-express narita-airport-terminal-1>oshiage', 600, 597],
  ]);
});

describe('Haneda', () => {
  testFares('adult', [
    ['keikyu-airport haneda-airport-terminal-3>haneda-airport-terminal-1-2', 150, 150],
    ['keikyu-airport tenkubashi>haneda-airport-terminal-1-2', 180, 180],
    ['access-express haneda-airport-terminal-3>shinagawa', 330, 327],
    ['access-express haneda-airport-terminal-1-2>shinagawa', 330, 327],
    ['access-express haneda-airport-terminal-3>sengakuji', 330, 327],
    ['access-express haneda-airport-terminal-1-2>sengakuji', 370, 363],
    ['keikyu-airport-yokohama haneda-airport-terminal-3>yokohama', 370, 363],
    ['keikyu-airport-yokohama haneda-airport-terminal-1-2>yokohama', 400, 397],
    ['access-express haneda-airport-terminal-3>shimbashi', 510, 505],
    ['access-express haneda-airport-terminal-1-2>daimon', 550, 541],
    ['access-express haneda-airport-terminal-3>kuramae', 550, 547],
    ['access-express haneda-airport-terminal-1-2>higashi-ginza', 590, 583],
    ['access-express haneda-airport-terminal-3>asakusa', 610, 599],
    ['access-express haneda-airport-terminal-1-2>oshiage', 650, 635],
    ['keikyu-main shinagawa>yokohama', 320, 313],
    ['keikyu-main kitashinagawa>keikyu-kawasaki', 240, 240],
    ['tokyo-monorail monorail-hamamatsucho>tennozu-isle', 230, 229],
    ['tokyo-monorail monorail-hamamatsucho>haneda-airport-terminal-3', 520, 519],
    ['tokyo-monorail monorail-hamamatsucho>haneda-airport-terminal-2', 520, 519],
  ]);
  testFares('child', [
    ['keikyu-main shinagawa>yokohama', 160, 75],
    ['access-express haneda-airport-terminal-3>shinagawa', 170, 100],
  ]);
});

describe('around Tokyo', () => {
  testFares('adult', [
    ['yurikamome shimbashi>daiba', 330, 325],
    ['rinkai osaki>tokyo-teleport', 340, 335],
    ['odakyu-odawara shinjuku>odawara', 910, 901],
    ['romancecar shinjuku>hakone-yumoto', 1270, 1261],
    ['odakyu-rapid-express-fujisawa shinjuku>fujisawa', 610, 607],
    ['odakyu-rapid-express-fujisawa shinjuku>fujisawa, odakyu-enoshima fujisawa>katase-enoshima', 650, 649],
    ['hakone-tozan hakone-yumoto>gora', 460, 460],
    ['hakone-tozan hakone-yumoto>gora, hakone-cable gora>sounzan', 890, 890],
    ['tobu-nikko-express asakusa>tobu-nikko', 1400, 1393],
    ['fujikyu otsuki>kawaguchiko', 1170, 1170],
    ['enoden kamakura>hase', 200, 200],
    ['enoden kamakura>enoshima', 260, 260],
    ['enoden kamakura>fujisawa', 310, 310],
    ['enoden fujisawa>enoshima', 220, 220],
  ]);
  testFares('child', [
    ['odakyu-odawara shinjuku>odawara', 460, 50],
    ['hakone-cable gora>sounzan', 220, 220],
  ]);
});

describe('western Japan', () => {
  const addEqualIcFare = ([route, yen]) => [route, yen, yen];
  const adultRows = [
    ['osaka-midosuji umeda>shinsaibashi', 240],
    ['osaka-midosuji umeda>tennoji', 290],
    ['osaka-midosuji shin-osaka>umeda, osaka-tanimachi higashi-umeda>minami-morimachi', 240],
    ['osaka-chuo cosmosquare>yumeshima', 330],
    ['osaka-midosuji umeda>hommachi, osaka-chuo hommachi>yumeshima', 430],
    ['nankai-main namba-nankai>sakai', 290],
    ['nankai-airport-express namba-nankai>kansai-airport', 970],
    ['nankai-airport-express namba-nankai>rinku-town', 820],
    ['nankai-airport rinku-town>kansai-airport', 370],
    ['nankai-koya namba-nankai>gokurakubashi, nankai-koyasan-cable gokurakubashi>koyasan', 1430],
    ['kyoto-karasuma kyoto>shijo', 220],
    ['kyoto-karasuma kyoto>karasuma-oike, kyoto-tozai karasuma-oike>daigo', 330],
    ['keihan-main yodoyabashi>sanjo', 490],
    ['keihan-main yodoyabashi>demachiyanagi', 550],
    ['hankyu-kyoto osaka-umeda>kyoto-kawaramachi', 410],
    ['hankyu-kobe osaka-umeda>kobe-sannomiya', 330],
    ['hankyu-kyoto osaka-umeda>katsura, hankyu-arashiyama katsura>arashiyama-hankyu', 410],
    ['hankyu-kyoto kyoto-kawaramachi>katsura, hankyu-arashiyama katsura>arashiyama-hankyu', 240],
    ['kintetsu-kyoto-express kyoto>kintetsu-nara', 760],
    ['kintetsu-nara osaka-namba>kintetsu-nara', 680],
    ['randen-arashiyama shijo-omiya>katabiranotsuji, randen-kitano katabiranotsuji>ryoanji', 250],
    ['hiroden-2 hiroshima-station-tram>hiroden-miyajimaguchi', 240],
    ['kobe-subway shin-kobe>sannomiya-subway', 210],
    ['fukuoka-airport fukuoka-airport>hakata', 260],
    ['fukuoka-airport fukuoka-airport>tenjin', 260],
  ];
  const childRows = [
    ['osaka-midosuji umeda>tennoji', 150],
    ['osaka-chuo cosmosquare>yumeshima', 170],
    ['nankai-airport-express namba-nankai>kansai-airport', 490],
    ['nankai-koyasan-cable gokurakubashi>koyasan', 250],
    ['kyoto-karasuma kyoto>kokusaikaikan', 150],
    ['randen-arashiyama shijo-omiya>arashiyama-randen', 120],
    ['hiroden-2 hiroshima-station-tram>genbaku-dome-mae', 120],
  ];
  testFares('adult', adultRows.map(addEqualIcFare));
  testFares('child', childRows.map(addEqualIcFare));

  test('a cable car is a ticket of its own', () => {
    const route = 'nankai-koya namba-nankai>gokurakubashi, nankai-koyasan-cable gokurakubashi>koyasan';
    expect(getParts(priceRoute(route)).map((part) => formatFareLabel(part.label))).toEqual([
      'Nankai fare',
      'Koyasan Cable Car fare',
    ]);
  });
});

describe('estimates', () => {
  test.each([
    ['a recalled special fare', 'nankai-airport rinku-town>kansai-airport', /could not confirm this price/],
    ['a recalled distance at the edge of a band', 'shintetsu-arima minatogawa>arimaguchi', /exact length/],
    ['a recalled add-on', 'tokyu-shin-yokohama hiyoshi-kanagawa>shin-yokohama', /could not confirm this price/],
    ['a part of the Ise Railway', 'ise-railway kawarada>suzuka-circuit-ino', /whole line/],
    ['a long Kotoden ride', 'kotoden-kotohira kawaramachi-kagawa>kotoden-kotohira', /from 2023/],
    ['a long part of the Sky Access line', 'access-express narita-yukawa>aoto', /whole line/],
  ])('%s is an estimate', (_name, route, expectedReason) => {
    expect(listReasons(priceRoute(route))).toEqual([expect.stringMatching(expectedReason)]);
  });

  test.each([
    ['a recalled distance inside a band', 'shintetsu-arima minatogawa>hanayama'],
    ['a published fare over an estimated distance', 'kyoto-bus-17 kyoto>ohara-kyoto-bus'],
    ['a paper fare whose IC fare is recalled', 'keisei-main narita-airport-terminal-1>nippori'],
    ['a flat fare over an estimated distance', 'hiroden-2 hiroshima-station-tram>genbaku-dome-mae'],
  ])('%s is not an estimate', (_name, route) => {
    expect(listReasons(priceRoute(route))).toEqual([]);
  });
});
