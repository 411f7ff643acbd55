import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270406, numRuns: 200 });
