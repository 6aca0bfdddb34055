export { expect } from '@playwright/test';
export * from './accessibility';
export * from './app';
export * from './gestures';
export * from './phone';
export * from './screenshots';
export * from './slicer';
export * from './test';
