import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 2027, numRuns: 200 });

// A warning fails the test that caused it, so the output stays free of them.
const warnings = [];
console.warn = console.error = (...parts) => warnings.push(format(...parts));

afterEach(() => {
  if (warnings.length > 0) throw new Error(warnings.splice(0).join('\n\n'));
});
