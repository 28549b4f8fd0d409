import { screen } from '@testing-library/react-native';
import { saveBookmark } from '../../src/database/bookmarkRepository';
import { createPhone, startApp } from '../support/launchApp';
import { launchLearn } from '../support/learnActions';
import { openFromMe } from '../support/meActions';
import { press } from '../support/userActions';

const TARGETS = [
  ['article', 'who-does-what'],
  ['task', 'find-midwife'],
  ['term', 'hebamme'],
  ['week', '20'],
];
const TITLES = ['Week 20: Halfway there', 'die Hebamme', 'Find a midwife', 'Who does what'];

async function launchWithBookmarks(targets, scenario = 'typical') {
  const phone = await createPhone({ scenario });
  targets.forEach(([targetType, targetId], index) => {
    const createdAt = `2027-01-0${index + 1}T09:00:00.000Z`;
    saveBookmark(phone.database, { id: `bookmark-${index}`, targetType, targetId, createdAt });
  });
  await startApp(phone);
  await openFromMe('Bookmarks');
}

const getListedTitles = () => TITLES.filter((title) => screen.queryByText(title));

test('a bookmarked article is listed after a restart and opens', async () => {
  const phone = await launchLearn(['Care explained', 'Who does what', 'Add bookmark']);
  await phone.restart();
  await openFromMe('Bookmarks');

  await press('Who does what');

  expect(screen.getByText('Who looks after you')).toBeOnTheScreen();
});

test('the type filter shows only that type', async () => {
  await launchWithBookmarks(TARGETS);

  await press('Terms');

  expect(getListedTitles()).toEqual(['die Hebamme']);
});

test('removing the last bookmark of the selected type shows the others', async () => {
  await launchWithBookmarks(TARGETS);
  await press('Terms');

  await press('Remove bookmark: die Hebamme');

  expect(getListedTitles()).toEqual(['Week 20: Halfway there', 'Find a midwife', 'Who does what']);
});

test('a removal can be undone', async () => {
  await launchWithBookmarks(TARGETS);
  await press('Remove bookmark: Find a midwife');

  await press('Undo');

  expect(getListedTitles()).toEqual(TITLES);
});

test('unknown targets are ignored', async () => {
  await launchWithBookmarks([['article', 'withdrawn-article']]);

  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('the empty state leads to Learn', async () => {
  await launchWithBookmarks([]);

  await press('Explore Learn');

  expect(screen.getByText('Care explained')).toBeOnTheScreen();
});

test('after a loss, task and week bookmarks are hidden', async () => {
  await launchWithBookmarks(TARGETS, 'ended');

  expect(getListedTitles()).toEqual(['die Hebamme', 'Who does what']);
});
