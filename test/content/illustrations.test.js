import { readdirSync } from 'node:fs';
import path from 'node:path';
import { hasFile, readIds, readIndex, ROOT_DIRECTORY } from './contentFiles';

const WEEKS = Array.from({ length: 39 }, (_, index) => index + 4);

function listImageNames(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, 'assets', directory)).map(
    (fileName) => path.parse(fileName).name,
  );
}

test('weeks 4 to 42 have a record', () => {
  expect(readIndex('weeks').map(({ week }) => week)).toEqual(WEEKS);
});

test.each(['baby', 'sizes'])('every week has a picture in %s', (group) => {
  const getImagePath = (week) => `assets/images/${group}/week-${String(week).padStart(2, '0')}.webp`;

  expect(WEEKS.filter((week) => !hasFile(getImagePath(week)))).toEqual([]);
});

test('every story has a cover', () => {
  expect(readIds('stories').filter((id) => !hasFile(`assets/images/stories/${id}.webp`))).toEqual([]);
});

test.each(['baby', 'brand', 'sizes', 'spots', 'stories'])('every image in %s has its SVG source', (group) => {
  expect(listImageNames(`images/${group}`)).toEqual(listImageNames(`illustrations/${group}`));
});
