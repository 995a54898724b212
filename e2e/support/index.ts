export { expect } from '@playwright/test';

export * from './captureScreen';
export * from './device';
export * from './fixtures';
export * from './photos';
export * from './users';
