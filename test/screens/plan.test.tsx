import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSavedTrip } from '@/test/support/plannedTrips';
import { finishPlanSearch, pressAndReplan, renderTripScreen } from '@/test/support/planScreens';
import { renderApp } from '@/test/support/renderApp';
import { pressControl, pressElement, typeText } from '@/test/support/userEvents';

// Singles are 2 x 10,950 yen, and the Kansai-Hiroshima Area Pass is 17,000.
const HIROSHIMA_LEGS = ['1 shin-osaka>hiroshima nozomi', '3 hiroshima>shin-osaka nozomi'];
const PASS_NAME = 'Kansai-Hiroshima Area Pass, 5 days';
const PASS_PURCHASE = { kind: 'pass', productId: 'kansai-hiroshima', startDate: '2027-03-05', isBought: false };

const STOPOVER_LEGS = ['1 tokyo>kyoto hikari', '3 kyoto>hiroshima hikari+sakura'];
const RESIDENT = { livesInJapan: true, preference: 'keep_routes' };

const renderPlan = (legTexts, overrides) => renderTripScreen('/plan', legTexts, overrides);

async function readSharedText(services) {
  await pressAndReplan('Share trip');
  return services.shareText.mock.calls[0][0];
}

describe('the shopping list', () => {
  test('says on which days a pass is valid', async () => {
    await renderPlan(HIROSHIMA_LEGS);
    expect(screen.getByText('Valid Fri 5 Mar to Tue 9 Mar')).toBeOnTheScreen();
  });

  test('says where on the trip a pass is collected', async () => {
    await renderPlan(HIROSHIMA_LEGS);
    expect(screen.getByText(/^Collect it at Shin-Osaka on Fri 5 Mar/)).toBeOnTheScreen();
  });

  test('does not list the legs again', async () => {
    await renderPlan(HIROSHIMA_LEGS);
    expect(screen.queryByText(/Shin-Osaka to Hiroshima/)).toBeNull();
  });

  test('explains offline that the official page needs a connection', async () => {
    await renderPlan(HIROSHIMA_LEGS, { services: { isOnline: async () => false } });
    await pressControl(/Official page/);
    expect(screen.getByText(/A connection is needed/)).toBeOnTheScreen();
  });

  test('has a counter card for a stopover ticket', async () => {
    await renderPlan(STOPOVER_LEGS, RESIDENT);
    await pressControl('Show at the ticket office');
    expect(screen.getByText(/京都で途中下車/)).toBeOnTheScreen();
  });

  test('says so when no product helps', async () => {
    await renderPlan(['1 tokyo>kyoto']);
    expect(screen.getByText('No pass or special ticket')).toBeOnTheScreen();
  });

  test('has no link for a national pass whose verdict is not "Buy the pass"', async () => {
    const purchases = [{ ...PASS_PURCHASE, productId: 'jrp-ord-7' }];
    await renderPlan(HIROSHIMA_LEGS, { purchases, isPlanInUse: true });
    expect(screen.getByText(/^The verdict on the 7-day Japan Rail Pass alone/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /official (site|page)/i })).toBeNull();
  });

  test('lets a purchase that the content no longer has be removed', async () => {
    const purchases = [{ ...PASS_PURCHASE, productId: 'withdrawn-pass' }];
    const { readSavedData } = await renderPlan(HIROSHIMA_LEGS, { purchases, isPlanInUse: true });
    await pressControl('Remove it');
    expect((await readSavedData()).trips[0].purchases).toEqual([]);
  });
});

test('a trip without legs asks for legs', async () => {
  await renderPlan([]);
  expect(screen.getByText('Add legs to see a verdict')).toBeOnTheScreen();
});

test('"Use this plan" stores its purchases', async () => {
  const { readSavedData } = await renderPlan(HIROSHIMA_LEGS);
  await pressControl('Use this plan');
  expect((await readSavedData()).trips[0]).toMatchObject({ isPlanInUse: true, purchases: [PASS_PURCHASE] });
});

test('"Use this plan" stores a changed route beside the traveller’s own', async () => {
  const { readSavedData } = await renderPlan(['1 himeji>kyoto hikari'], { preference: 'lowest_price' });
  await pressControl('Use this plan');
  expect((await readSavedData()).legsByTripId['trip-1']).toMatchObject([
    { segmentId: expect.stringContaining('hikari'), plannedSegmentId: expect.stringContaining('special-rapid') },
  ]);
});

test('"Stop using this plan" keeps only what is bought', async () => {
  const { readSavedData } = await renderPlan(HIROSHIMA_LEGS, { purchases: [PASS_PURCHASE], isPlanInUse: true });
  await pressControl('Stop using this plan');
  expect((await readSavedData()).trips[0]).toMatchObject({ isPlanInUse: false, purchases: [] });
});

test('"I\'ve bought this" fixes the purchase', async () => {
  const { readSavedData } = await renderPlan(HIROSHIMA_LEGS);
  await act(async () => fireEvent(screen.getByLabelText("I've bought this"), 'valueChange', true));
  expect((await readSavedData()).trips[0].purchases).toEqual([{ ...PASS_PURCHASE, isBought: true }]);
});

test('"I already have a pass" plans around any product', async () => {
  await renderPlan(HIROSHIMA_LEGS);
  await pressControl('I already have a pass');
  await typeText('Search passes', 'kansai wide');
  await pressControl('Kansai WIDE Area Pass');
  await pressAndReplan('Plan around it');
  expect(screen.getByRole('heading', { name: /^Kansai WIDE Area Pass, 5 days/ })).toBeOnTheScreen();
});

test('a runner-up can be used', async () => {
  const { readSavedData } = await renderPlan(HIROSHIMA_LEGS);
  await pressControl('Single fares');
  await pressElement(screen.getAllByRole('button', { name: 'Use this plan' })[0]);
  expect((await readSavedData()).trips[0]).toMatchObject({ isPlanInUse: true, purchases: [] });
});

test('"Keep my trains" leaves no leg on another route', async () => {
  await renderPlan(['1 osaka>himeji', '3 himeji>kyoto hikari']);
  expect(screen.getByText('1 leg takes another route')).toBeOnTheScreen();
  await pressAndReplan('Keep my trains', 'radio');
  expect(screen.queryByText('1 leg takes another route')).toBeNull();
});

describe('the shared text', () => {
  test('holds the plan, its legs and the verdict', async () => {
    const { services } = await renderPlan(HIROSHIMA_LEGS);
    expect((await readSharedText(services)).split('\n')).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^Best plan( found)?: ¥17,000$/),
        `• ${PASS_NAME}: ¥17,000`,
        '• Fri 5 Mar · Shin-Osaka to Hiroshima · Nozomi · Nothing more to pay',
        "Japan Rail Pass verdict: Don't buy: pay per ride",
      ]),
    );
  });

  test('names a ticket’s seller and stops', async () => {
    const { services } = await renderPlan(STOPOVER_LEGS, RESIDENT);
    expect(await readSharedText(services)).toMatch(/At a JR ticket office.*\n.*with stops at Kyoto/);
  });

  test('keeps "about" on a forecast fare', async () => {
    // Day 200 is in September's long weekend, a forecast peak: 13,850 + 200 yen.
    const { services } = await renderPlan(['200 tokyo>kyoto hikari']);
    expect(await readSharedText(services)).toMatch(/Best plan( found)?: about ¥14,050/);
  });

  test('waits for the plan', async () => {
    const { services } = await renderApp({ url: '/trips/trip-1/plan', savedData: buildSavedTrip(HIROSHIMA_LEGS) });
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share trip' }), { nativeEvent: {} }));
    expect(services.shareText).not.toHaveBeenCalled();
    await finishPlanSearch();
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(PASS_NAME));
  });
});
