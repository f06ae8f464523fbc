// All the worked cases as one file, so that a mutation run loads the libraries once for each mutant.
const { readdirSync } = require('node:fs');

for (const name of readdirSync('tests/node/rules')) if (name.endsWith('.test.ts')) require(`./${name}`);
