import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FIRST_TRAVEL_DATE } from '@/constants/dataVersion';
import { SEATS } from '@/constants/tripOptions';
import { findRevisionDate, formatFareConditions } from '@/models/tariff/fareConditions';
import { priceRides } from '@/models/tariff/routeFare';
import { buildRides } from '@/test/support/rides';
import { groupBy } from '@/utils/collections';
import { addIsoDays } from '@/utils/dates';

import { buildOptions } from './fares';

function listValidFromDates(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) => [...readFileSync(join(directory, name), 'utf8').matchAll(/"validFrom": "(.+?)"/g)])
    .map((match) => match[1]);
}

test.each(['tariffs', 'links'])('every day on which one of the %s changes is a revision date', (directory) => {
  const dates = [...new Set(listValidFromDates(`assets/content/${directory}`))];
  expect(dates).not.toHaveLength(0);
  expect(dates.map((date) => findRevisionDate(date))).toEqual(dates);
});

test.each([
  'nozomi tokyo>shin-osaka',
  'thunderbird osaka>tsuruga, tsurugi tsuruga>kanazawa',
  'hikari-okayama kyoto>okayama, sakura okayama>hakata, sonic hakata>beppu',
  'azusa shinjuku>matsumoto',
])('%s has the same fares on all days and in all seats with the same conditions', (routeText) => {
  const rides = buildRides(routeText);
  const dates = Array.from({ length: 800 }, (_, dayCount) => addIsoDays(FIRST_TRAVEL_DATE, dayCount));
  const allOptions = dates.flatMap((date) => SEATS.map((seat) => buildOptions({ date, seat })));
  for (const sameOptions of groupBy(allOptions, (options) => formatFareConditions(rides, options)).values()) {
    const fares = new Set(sameOptions.map((options) => JSON.stringify(priceRides(rides, options))));
    expect([...fares]).toHaveLength(1);
  }
});
