export { ServicesProvider, useConfig, useServices } from './ServicesContext';
