export { fakeApi } from '../fakes/api';
export { changeAppState } from './appState';
export * from './render';
export * from './store';
