import { screen } from 'expo-router/testing-library';

import { buildClassicTrip } from '@/test/support/classicTrip';
import { buildPurchase, buildSavedTrip, buildStopoverPurchase } from '@/test/support/plannedTrips';
import { finishPlanSearch, pressAndReplan, renderTripScreen } from '@/test/support/planScreens';
import { renderApp } from '@/test/support/renderApp';
import { pressControl } from '@/test/support/userEvents';

// Singles are 2 x 10,950 yen, and the Kansai-Hiroshima Area Pass is 17,000.
const HIROSHIMA_LEGS = ['1 shin-osaka>hiroshima nozomi', '3 hiroshima>shin-osaka nozomi'];
const PASS_NAME = 'Kansai-Hiroshima Area Pass, 5 days';

const KYUSHU_LEGS = ['1 hakata>mojiko sakura', '1 mojiko>hakata sakura', '2 hakata>kumamoto', '3 kumamoto>hakata'];

const renderTrip = (legTexts, overrides) => renderTripScreen('', legTexts, overrides);

describe('the banner', () => {
  test('leads with the best buy', async () => {
    await renderTrip(HIROSHIMA_LEGS);
    expect(screen.getByRole('heading', { name: PASS_NAME })).toBeOnTheScreen();
  });

  test('words the saving as a saving', async () => {
    await renderTrip(HIROSHIMA_LEGS);
    expect(screen.getByText('Saves ¥4,900 against single fares')).toBeOnTheScreen();
  });

  test('counts the tickets that go with a pass', async () => {
    const purchases = [buildPurchase('kansai-hiroshima', 1), buildPurchase('haruka-osaka', 6)];
    await renderTrip([...HIROSHIMA_LEGS, '6 shin-osaka>kansai-airport haruka'], { purchases, isPlanInUse: true });
    expect(screen.getByRole('heading', { name: `${PASS_NAME} + 1 discount ticket` })).toBeOnTheScreen();
  });

  test('leads with single fares when a ticket pays for the lesser part', async () => {
    const purchases = [buildPurchase('haruka-osaka', 6)];
    await renderTrip([...HIROSHIMA_LEGS, '6 shin-osaka>kansai-airport haruka'], { purchases, isPlanInUse: true });
    expect(screen.getByRole('heading', { name: /^Single fares \+ .*haruka/i })).toBeOnTheScreen();
  });

  test('does not call the express tickets of a circular ticket single fares', async () => {
    await renderTrip(['1 tokyo>kanazawa', '3 kanazawa>kyoto', '6 kyoto>tokyo']);
    expect(screen.getByRole('heading', { name: '1 circular ticket' })).toBeOnTheScreen();
  });

  test('says under "Buy the pass" that a plan without it costs less', async () => {
    await renderApp({ url: '/trips/trip-1', savedData: buildClassicTrip() });
    await finishPlanSearch();
    expect(screen.getByText(/The plan above costs ¥[\d,]+ less, without this pass/)).toBeOnTheScreen();
  });

  test('shows the verdict before the plan is found', async () => {
    await renderApp({ url: '/trips/trip-1', savedData: buildSavedTrip(HIROSHIMA_LEGS) });
    expect(screen.getByText("Don't buy: pay per ride")).toBeOnTheScreen();
  });

  test('merges the bars of the best plan and single fares when they are one plan', async () => {
    await renderTrip(['1 tokyo>kyoto hikari']);
    expect(screen.getByRole('heading', { name: 'Single fares' })).toBeOnTheScreen();
    expect(screen.queryByText('Best plan')).toBeNull();
  });

  test('says "about" once for a forecast season, with how far the total could move', async () => {
    await renderTrip(['200 tokyo>kyoto hikari', '215 kyoto>tokyo hikari'], { preference: 'keep_routes' });
    expect(screen.getAllByText(/^about ¥/)).toHaveLength(1);
    expect(screen.getByText(/could move the total by ¥400/)).toBeOnTheScreen();
  });
});

test('a trip’s card leads with the best buy, above the verdict', async () => {
  await renderApp({ savedData: buildSavedTrip(HIROSHIMA_LEGS) });
  await finishPlanSearch();
  expect(screen.getByRole('button', { name: /2 legs/ })).toHaveTextContent(
    /Kansai-Hiroshima Area Pass, 5 days¥17,000Whole tripJapan Rail PassDon't buy/,
  );
});

describe('a leg', () => {
  const getMojikoLeg = () => screen.getAllByRole('button', { name: /門司港/ })[0];

  test('names the best plan’s other train before a plan is in use', async () => {
    await renderTrip(KYUSHU_LEGS, { preference: 'lowest_price' });
    expect(getMojikoLeg()).toHaveTextContent(/Sakura.*Best plan: take .*Northern Kyushu/);
  });

  test('names the best plan’s pass where the route stays', async () => {
    await renderTrip(HIROSHIMA_LEGS);
    expect(screen.getAllByText('Best plan: Kansai-Hiroshima Area Pass')).toHaveLength(2);
  });

  test('says so where the national pass covers it and the best plan does not', async () => {
    await renderTrip(['1 tokyo>kyoto hikari']);
    expect(screen.getAllByRole('button', { name: /東京/ })[0]).toHaveTextContent(
      /Pass covers.*Best plan: pay the single fare/,
    );
  });

  test('takes the route of the plan in use', async () => {
    await renderTrip(KYUSHU_LEGS, { preference: 'lowest_price' });
    await pressAndReplan('Use this plan');
    expect(getMojikoLeg()).not.toHaveTextContent(/Sakura/);
  });

  test('names the purchase that pays for it in the plan in use', async () => {
    await renderTrip(KYUSHU_LEGS, { preference: 'lowest_price' });
    await pressAndReplan('Use this plan');
    expect(getMojikoLeg()).toHaveTextContent(/Nothing more to pay.*Northern Kyushu/);
  });

  test('states once what its purchase leaves to pay', async () => {
    const legs = ['1 tokyo>kyoto hikari', '3 kyoto>hiroshima nozomi'];
    await renderTrip(legs, { purchases: [buildStopoverPurchase(legs)], isPlanInUse: true });
    expect(screen.getAllByText(/¥5,490/)).toHaveLength(1);
  });

  test('notes the tax on a covered ferry', async () => {
    await renderTrip(['1 miyajimaguchi-pier>miyajima-pier']);
    expect(screen.getByText('Still to pay: Miyajima visitor tax (¥100)')).toBeOnTheScreen();
  });
});

describe('a plan in use that a better one has overtaken', () => {
  test('is kept', async () => {
    await renderTrip(HIROSHIMA_LEGS, { isPlanInUse: true });
    expect(screen.getByRole('heading', { name: 'Single fares' })).toBeOnTheScreen();
  });

  test('is replaced only when the traveller takes the offer', async () => {
    await renderTrip(HIROSHIMA_LEGS, { isPlanInUse: true });
    expect(screen.getByText('Another plan saves ¥4,900')).toBeOnTheScreen();
    await pressControl('See the better plan');
    await pressAndReplan('Use this plan');
    expect(screen.getByRole('heading', { name: PASS_NAME })).toBeOnTheScreen();
  });
});
