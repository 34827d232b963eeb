import { createRequire } from 'node:module';

// JSON, so that the app's forms can import the same file.
export const LIMITS = createRequire(import.meta.url)('./limits.json');
