import { configureGlobal } from 'fast-check';

// A fixed seed makes a failure repeat on every computer. Set SEED to explore other cases.
configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
