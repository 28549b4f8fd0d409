// Writes src/data/licences.json from the installed packages. Run it after a dependency changes.
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const buildLicences = require('./buildLicences');

const OUTPUT_PATH = path.resolve(__dirname, '../../src/data/licences.json');

async function writeLicences() {
  const options = { ...(await prettier.resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  fs.writeFileSync(OUTPUT_PATH, await prettier.format(JSON.stringify(buildLicences()), options));
}

writeLicences();
