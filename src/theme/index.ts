export * from './colors';
export * from './itemColors';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
