export * from './metrics';
export * from './themes';
export * from './useAppTheme';
export * from './mapColors';
