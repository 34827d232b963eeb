export { expectAccessible } from './accessibility';
export { onboard } from './onboard';
export { expect, test } from './test';
export * from './tracking';
