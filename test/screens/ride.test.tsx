import { act, fireEvent, screen } from 'expo-router/testing-library';

import { StaffCard } from '@/components/survival/StaffCard';
import { finishPlanSearch } from '@/test/support/planScreens';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { buildRideTrip, getRideUrl, KYUSHU_TRIP, STOPOVER_TRIP, TOKYO_TO_KYOTO } from '@/test/support/rideTrips';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { pressControl } from '@/test/support/userEvents';

const RIDE_URL = `/ride?segmentId=${TOKYO_TO_KYOTO}&date=2027-02-05`;
const NARITA_URL = '/ride?segmentId=narita-airport-terminal-1~narita-express-shinjuku~shibuya&date=2027-02-05';
const NATIONAL_PASS_CHOICE = { settings: { passChoice: { kind: 'pass', passId: 'japan-rail-pass-ordinary' } } };

async function readStaffCard(buttonName) {
  await pressControl(buttonName);
  const { ja, en } = screen.UNSAFE_getByType(StaffCard).props;
  return { ja: ja.split('\n'), en: en.split('\n') };
}

async function setSwitch(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

async function renderLeg(savedData, legIndex) {
  const app = await renderApp({ url: getRideUrl(legIndex), savedData });
  await finishPlanSearch();
  return app;
}

describe('a ride with nothing held', () => {
  test('says how to pay, beside the national pass’s chip', async () => {
    await renderApp({ url: RIDE_URL });
    expect(screen.getByText('Pass covers')).toBeOnTheScreen();
    expect(
      screen.getByText('Put the fare ticket and the express ticket in the slot together, and take them back.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Don’t board/)).toBeNull();
  });

  test('allows the Nozomi, with its price', async () => {
    await renderApp({ url: RIDE_URL });
    expect(screen.getByText(/It is allowed.*¥14,170, which is ¥320 more/)).toBeOnTheScreen();
  });

  test('orders the Nozomi once it is chosen', async () => {
    await renderApp({ url: RIDE_URL });
    await setSwitch('Take the Nozomi instead', true);
    expect((await readStaffCard(/^Buy the tickets/)).ja).toContain('【のぞみ・指定席】');
  });

  test('has a staff card for the whole party', async () => {
    await renderApp({ url: `${RIDE_URL}&adults=2&seatedInfants=1&infants=1` });
    expect(await readStaffCard(/^Buy the tickets/)).toEqual({
      ja: [
        '以下のきっぷをお願いします。',
        '2月5日（金）',
        '大人2名・子ども1名',
        '【乗車券】',
        '東京→京都',
        '【ひかり・指定席】',
        '東京→京都',
        'ほかに幼児1名（きっぷなし）',
      ],
      en: [
        'I would like to buy these tickets.',
        'Fri 5 Feb',
        '2 adults, 1 child',
        'Fare ticket, Tokyo to Kyoto',
        'Express ticket, Tokyo to Kyoto',
        'Hikari, reserved seat',
        '1 child under 6 comes without a ticket.',
      ],
    });
  });

  test('orders only the express ticket for the Narita Express by IC card', async () => {
    await renderApp({ url: NARITA_URL });
    const { ja } = await readStaffCard(/^Buy the tickets/);
    expect(ja).toContain('特急券のみ（運賃はICカード）');
    expect(ja).not.toContain('【乗車券】');
  });

  test('remembers paper in place of an IC card, and then orders the fare too', async () => {
    const app = await renderApp({ url: NARITA_URL });
    await setSwitch('I pay by IC card', false);
    expect((await readStaffCard(/^Buy the tickets/)).ja).toContain('【乗車券】');
    expect((await app.readSavedData()).settings.paysByIcCard).toBe(false);
  });

  test('from Shinjuku to Kyoto says not to tap, and what to do after a tap', async () => {
    await renderApp({ url: '/ride?segmentId=shinjuku~yamanote~shinagawa~hikari-shin-osaka~kyoto' });
    expect(screen.getByText(/^Don’t tap your IC card/)).toBeOnTheScreen();
    expect(screen.getByText(/^Tapped in at Shinjuku after all\? Paper first, then tap/)).toBeOnTheScreen();
  });

  test('totals the fare for the party', async () => {
    await renderApp({ url: `${RIDE_URL}&seat=unreserved&adults=2&children=1` });
    await pressControl(/^The fare/);
    expect(screen.getByText('¥33,300')).toBeOnTheScreen();
  });

  test('writes the new day on the staff card after midnight in Japan', async () => {
    let now = new Date('2027-01-14T23:59:00+09:00');
    await renderApp({ url: `/ride?segmentId=${TOKYO_TO_KYOTO}`, services: { getNow: () => now } });
    now = new Date('2027-01-15T00:00:00+09:00');
    await advanceTime(60_000);
    expect((await readStaffCard(/^Buy the tickets/)).ja).toContain('1月15日（金）');
  });

  test('has the guide to a closed gate one tap away', async () => {
    const app = await renderApp({ url: RIDE_URL });
    await pressControl('What if the gate closes?');
    expect(app.getPathname()).toBe('/help/guides/gate-closed');
  });

  test('asks for the platform in Japanese', async () => {
    await renderApp({ url: RIDE_URL });
    expect((await readStaffCard(/Which platform/)).ja).toEqual(['京都まで行きます。「ひかり」は何番線ですか。']);
  });
});

describe('a ride with the national pass', () => {
  test('warns off the Nozomi', async () => {
    await renderApp({ url: RIDE_URL, savedData: NATIONAL_PASS_CHOICE });
    expect(screen.getByText('Don’t board the Nozomi')).toBeOnTheScreen();
  });

  test('reserves a seat and buys no fare', async () => {
    await renderApp({ url: RIDE_URL, savedData: NATIONAL_PASS_CHOICE });
    expect((await readStaffCard(/^Reserve the seats/)).ja).toEqual([
      'このパスで座席の予約をお願いします。',
      '2月5日（金）',
      '大人1名',
      '【ひかり・指定席】',
      '東京→京都',
    ]);
  });

  test('orders the extra ticket for a Nozomi', async () => {
    await renderApp({ url: '/ride?segmentId=tokyo~nozomi~kyoto', savedData: NATIONAL_PASS_CHOICE });
    expect((await readStaffCard(/^Buy the tickets/)).ja.at(-1)).toContain('のぞみ・みずほ利用券');
  });
});

describe('a leg on a stopover ticket', () => {
  test('says to keep the ticket at the stopover', async () => {
    await renderLeg(STOPOVER_TRIP, 0);
    expect(screen.getByText('Following your plan')).toBeOnTheScreen();
    expect(screen.getByText('Keep the stopover ticket')).toBeOnTheScreen();
    expect(screen.queryByText(/The gate keeps/)).toBeNull();
  });

  test('orders that ticket by its city zones, route and stopover', async () => {
    await renderLeg(STOPOVER_TRIP, 0);
    expect((await readStaffCard('Show at the ticket office')).ja).toEqual([
      '通しの片道乗車券をお願いします。',
      '東京都区内→広島市内',
      '経由：東海道新幹線・新大阪・山陽新幹線',
      '2月5日（金）から',
      '大人2名・子ども1名',
      '京都で途中下車します。',
    ]);
  });

  test('does not order the base fare again', async () => {
    await renderLeg(STOPOVER_TRIP, 1);
    expect((await readStaffCard(/^Buy the tickets/)).ja).not.toContain('【乗車券】');
  });

  test('says that the last gate keeps it', async () => {
    await renderLeg(STOPOVER_TRIP, 1);
    expect(screen.getByText(/stopover ticket and the express ticket.*The gate keeps them/)).toBeOnTheScreen();
  });

  test('is pointed to from the same ride outside the trip', async () => {
    await renderApp({ url: RIDE_URL, savedData: STOPOVER_TRIP });
    expect(screen.getByText(/may already pay for this ride/)).toBeOnTheScreen();
  });
});

describe('a leg of a trip', () => {
  test('follows the recommended plan onto a train of its pass, and says so', async () => {
    await renderLeg(KYUSHU_TRIP, 0);
    expect(screen.getByText('Following the recommended plan')).toBeOnTheScreen();
    expect(screen.getByText(/^Collect the JR Kyushu Rail Pass/)).toBeOnTheScreen();
    expect(screen.getByText('Don’t board the Sanyo Shinkansen')).toBeOnTheScreen();
    expect(screen.queryByText(/Sakura/)).toBeNull();
  });

  test('can be shown without the plan’s pass, which changes no setting', async () => {
    const app = await renderLeg(KYUSHU_TRIP, 0);
    await pressControl(/^Following/);
    await pressControl('No pass', 'radio');
    expect(screen.getByText('Express ticket, Hakata to Kokura')).toBeOnTheScreen();
    expect((await app.readSavedData()).settings.passChoice).toEqual({ kind: 'from_trips' });
  });

  test('after the pass’s last day says how to pay, and allows the Nozomi', async () => {
    const purchases = [{ kind: 'pass', productId: 'jrp-ord-7', startDate: '2027-02-05', isBought: true }];
    await renderLeg(
      buildRideTrip(
        [
          [5, TOKYO_TO_KYOTO],
          [13, 'kyoto~hikari-shin-osaka~tokyo'],
        ],
        { purchases, isPlanInUse: true },
      ),
      1,
    );
    expect(screen.getByText('The pass is not valid on this day.')).toBeOnTheScreen();
    expect(screen.getByText('Fare ticket, Kyoto to Tokyo')).toBeOnTheScreen();
    expect(screen.getByText('Take the Nozomi instead')).toBeOnTheScreen();
  });

  test('with the traveller’s own fare has no steps', async () => {
    await renderLeg({ trips: [buildTrip()], legs: [buildOwnFareLeg({ id: 'leg-0' })] }, 0);
    expect(screen.getByText('Make your own way')).toBeOnTheScreen();
  });
});

describe('a bad link', () => {
  test.each([
    ['/ride', 'This link doesn’t describe a ride'],
    [`${RIDE_URL}&seat=sofa`, 'This link doesn’t describe a ride'],
    [`${RIDE_URL}&adults=0`, 'This link doesn’t describe a ride'],
    ['/ride?segmentId=a&date=2027-02-30', 'This link doesn’t describe a ride'],
    ['/ride?segmentId=tokyo~maglev~nagoya', 'This route isn’t in Tabifare'],
    ['/ride?tripId=gone&legId=leg-0', 'This trip is no longer here'],
    [getRideUrl(9), 'This leg is no longer here'],
  ])('%s says "%s"', async (url, expectedText) => {
    await renderApp({ url, savedData: STOPOVER_TRIP });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
