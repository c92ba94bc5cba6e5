import { sumBy } from '@/utils/collections';

import type { Charge, LegChoice, Solution } from './problem';

/** Lists what is paid on the leg itself, apart from the passes and tickets of the shopping list. */
export function listLegCharges({ option, tickets }: LegChoice): Charge[] {
  const baseFares = option.stretches.flatMap((stretch) => {
    const ticket = tickets.find(({ stretches }) => stretches.includes(stretch));
    if (!ticket) return stretch.baseFare ?? [];
    return ticket.kind === 'stopover' ? ticket.sideFares[ticket.stretches.indexOf(stretch)]! : [];
  });
  return [...baseFares, ...option.charges];
}

export function buildSolution(choices: readonly LegChoice[], isExact: boolean): Solution {
  const windows = [...new Set(choices.flatMap((choice) => choice.windows))];
  const tickets = [...new Set(choices.flatMap((choice) => choice.tickets))];
  const totalYen =
    sumBy(windows, ({ priceYen }) => priceYen) +
    sumBy(tickets, (ticket) => (ticket.kind === 'stopover' ? ticket.fare.yen : ticket.priceYen)) +
    sumBy(choices.flatMap(listLegCharges), ({ yen }) => yen);
  return { choices, windows, tickets, totalYen, isExact };
}
