import packageManifest from '../../package.json';
import buildLicences from '../../scripts/licences/buildLicences';
import licences from '../../src/data/licences.json';

const MAX_BYTE_COUNT = 60_000;

test('every dependency of the app has a notice', () => {
  const libraryNames = licences.libraries.map(({ name }) => name);

  expect(libraryNames).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
});

test('the notices match the installed packages (if not, run "npm run licences")', () => {
  expect(licences).toEqual(buildLicences());
});

test('every notice has a licence name and a text', () => {
  const incompleteNotices = [...licences.fonts, ...licences.libraries].filter(
    ({ licence, textIndex }) => !licence || !licences.texts[textIndex],
  );

  expect(incompleteNotices).toEqual([]);
});

test('the notices stay within their size budget', () => {
  expect(Buffer.byteLength(JSON.stringify(licences))).toBeLessThan(MAX_BYTE_COUNT);
});
