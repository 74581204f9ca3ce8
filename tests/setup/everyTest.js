import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

// A warning fails the test that caused it, so the output stays free of them.
const warnings = [];
console.warn = console.error = (...parts) => warnings.push(format(...parts));

// The drawer library still uses this part of React Native, which says so once.
const FROM_THE_DRAWER = /^InteractionManager has been deprecated/;

afterEach(() => {
  const ours = warnings.splice(0).filter((warning) => !FROM_THE_DRAWER.test(warning));
  if (ours.length > 0) throw new Error(ours.join('\n\n'));
});
