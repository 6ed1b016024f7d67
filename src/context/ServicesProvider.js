import { createContext, useContext } from 'react';

const ConfigContext = createContext(null);
const ServicesContext = createContext(null);

export const ServicesProvider = ({ config, services, children }) => (
  <ConfigContext value={config}>
    <ServicesContext value={services}>{children}</ServicesContext>
  </ConfigContext>
);

/** Returns the platform services that the entry point passed to App. */
export const useServices = () => useContext(ServicesContext);

/** @returns {{apiUrl: string}} */
export const useConfig = () => useContext(ConfigContext);
