import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext).services;
}

/** The device capabilities of src/native/interfaces.js. */
export function useAdapters() {
  return useContext(ServicesContext).adapters;
}
