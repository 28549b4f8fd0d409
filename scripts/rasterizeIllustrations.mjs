// Rasterizes assets/illustrations/<group>/*.svg into assets/images/<group>/.
// Usage: npm run illustrations [-- <group> ...]
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '..', 'assets');
const SVG_DENSITY = 400;
const WEBP_OPTIONS = { quality: 78, alphaQuality: 80, effort: 6, smartSubsample: true };

/** Output width in pixels per group: three times the largest size, in points, at which it is shown. */
const OUTPUT_WIDTHS = { baby: 810, sizes: 288, spots: 450, stories: 1074, brand: 1024 };

/** Expo's icon and splash screen configuration accepts only PNG; the app itself shows the logo. */
function getOutputFormat(group, name) {
  return group === 'brand' && name !== 'logo' ? 'png' : 'webp';
}

async function rasterizeGroup(group) {
  const inputDirectory = path.join(ASSETS_DIRECTORY, 'illustrations', group);
  const outputDirectory = path.join(ASSETS_DIRECTORY, 'images', group);
  await mkdir(outputDirectory, { recursive: true });

  let totalByteCount = 0;
  for (const fileName of await readdir(inputDirectory)) {
    const name = path.basename(fileName, '.svg');
    const format = getOutputFormat(group, name);
    const { size } = await sharp(path.join(inputDirectory, fileName), { density: SVG_DENSITY })
      .resize({ width: OUTPUT_WIDTHS[group] })
      .toFormat(format, format === 'webp' ? WEBP_OPTIONS : {})
      .toFile(path.join(outputDirectory, `${name}.${format}`));
    totalByteCount += size;
  }
  console.log(`${group}: ${Math.round(totalByteCount / 1024)} KiB`);
}

const requestedGroups = process.argv.slice(2);
for (const group of requestedGroups.length > 0 ? requestedGroups : Object.keys(OUTPUT_WIDTHS)) {
  await rasterizeGroup(group);
}
