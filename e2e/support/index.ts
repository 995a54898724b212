export * from './businesses';
export * from './captureScreen';
export * from './device';
export * from './fixtures';
export * from './map';
export * from './photos';
export * from './users';
export { expect } from '@playwright/test';
export * from './signIn';
