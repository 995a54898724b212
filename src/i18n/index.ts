export * from './describeError';
export * from './format';
export { i18n } from './instance';
