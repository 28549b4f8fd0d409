// Writes the part of Material Community Icons that the app uses to assets/icons/. Run: npm run icons
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');
const { findUsedIcons, FULL_FONT_PATH } = require('./findUsedIcons');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'icons');

async function writeIconFont() {
  const glyphMap = findUsedIcons();
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  const font = await subsetFont(await readFile(FULL_FONT_PATH), characters, { targetFormat: 'truetype' });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'glyphMap.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
  console.log(`${Object.keys(glyphMap).length} icons, ${font.length} bytes`);
}

writeIconFont();
