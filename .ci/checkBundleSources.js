// Fails when the exported iOS bundle contains a stand-in, a test or a benchmark.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const exportDirectory = process.argv[2];
const sourcePaths = readdirSync(exportDirectory, { recursive: true })
  .filter((path) => path.endsWith('.map'))
  .flatMap((path) => JSON.parse(readFileSync(join(exportDirectory, path), 'utf8')).sections)
  .flatMap((section) => section.map.sources);

assert(sourcePaths.includes('/index.ts'), `No source map in ${exportDirectory} lists /index.ts`);
assert.deepEqual(
  sourcePaths.filter((path) => /^\/(dev|test|bench|node_modules\/sql\.js)\//.test(path)),
  [],
);
console.log(`The iOS bundle has ${sourcePaths.length} modules, none from dev/, test/ or bench/.`);
