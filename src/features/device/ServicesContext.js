import { createContext, useContext } from 'react';

/** { databaseAdapter, files, images, picker, share, clipboard, notices, settings, system } */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
