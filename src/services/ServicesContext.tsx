import {createContext, useContext, type PropsWithChildren} from 'react';

import type {Services} from './Services';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({services, children}: PropsWithChildren<{services: Services}>) {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesProvider');
  }
  return services;
}
