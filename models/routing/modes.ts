import type { ServiceMode } from '@/models/content/schemas/network';

import type { Route, Service } from './types';

/** The kinds of vehicle that a traveller asks for. */
export const TRAVEL_MODES = ['rail', 'bus', 'ferry', 'tram', 'ropeway'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

const TRAVEL_MODES_BY_SERVICE_MODE: Record<ServiceMode, TravelMode> = {
  rail: 'rail',
  tram: 'tram',
  funicular: 'ropeway',
  ropeway: 'ropeway',
  local_bus: 'bus',
  highway_bus: 'bus',
  airport_bus: 'bus',
  ferry: 'ferry',
  boat: 'ferry',
};

export function getTravelMode({ mode }: Service): TravelMode {
  return TRAVEL_MODES_BY_SERVICE_MODE[mode];
}

export function isExpressBus({ mode }: Service): boolean {
  return mode === 'highway_bus' || mode === 'airport_bus';
}

export function ridesExpressBus({ rides }: Route): boolean {
  return rides.some((ride) => isExpressBus(ride.service));
}
