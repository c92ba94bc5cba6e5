import { createContext, use } from 'react';

import type { Services } from '@/utils/ports';

export const ServicesContext = createContext<Services | null>(null);

/** Returns the device services that the entry point injected. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside a ServicesContext provider');
  return services;
}
