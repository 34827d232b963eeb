export { expectAccessible } from './accessibility';
export { onboard } from './onboard';
export { expect, test } from './test';
export * from './controls';
export * from './doses';
export * from './peptides';
export * from './protocols';
export * from './today';
export * from './vials';
