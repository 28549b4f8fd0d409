import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that the entry point passed to `App`: see src/services/nativeServices.js. */
export function useServices() {
  return useContext(ServicesContext);
}
