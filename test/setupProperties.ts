import fc from 'fast-check';

const DEFAULT_SEED = 2197;

fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED) });
