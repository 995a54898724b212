export { IdeasSheet } from './components/IdeasSheet';
export { ProLock } from './components/ProLock';
export { useOwnBusiness } from './hooks/useOwnBusiness';

export const businessScreens = {};
