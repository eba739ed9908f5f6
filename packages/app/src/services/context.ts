import type { Services } from './services';

import { createContext, use } from 'react';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices is for components inside App.');
  return services;
}
