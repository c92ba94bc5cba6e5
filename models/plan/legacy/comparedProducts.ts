import { getPasses, listAirportTickets, type Pass } from './catalog';

import type { ComparedGroup } from '@/models/plan/types';

const SCOPE_TITLES: Record<Pass['scope'], string> = {
  national: 'National passes',
  regional: 'Regional JR passes',
  city: 'City tickets',
  private: 'Private railways’ passes',
};

/** Lists the names of everything that a plan can contain. */
export function listComparedProducts(): ComparedGroup[] {
  const passes = [...getPasses().values()];
  return [
    ...Object.entries(SCOPE_TITLES).map(([scope, title]) => ({
      title,
      names: passes
        .filter((pass) => pass.scope === scope)
        .map(({ name }) => name)
        .sort(),
    })),
    { title: 'Airport tickets', names: listAirportTickets().map(({ name }) => name) },
    {
      title: 'Ordinary tickets',
      names: ['Single fares', 'JR tickets with stopovers', 'Tickets from the edge of a pass’s area'],
    },
  ];
}
