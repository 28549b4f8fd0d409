import { openTab, pressKeys, runSteps } from '../support/steps';

const TYPICAL = { scenario: 'typical' };

export const openSection = (section) =>
  runSteps(openTab('Learn'), pressKeys(`learn.sections.${section}.subtitle`));
export const openWeek = runSteps(openTab('Learn'), pressKeys('learn.week.title'));
export const enterQuery = (query) => (app) => app.page.getByRole('searchbox').last().fill(query);
export const openSearch = runSteps(openTab('Learn'), (app) =>
  app.press(
    app.language === 'de'
      ? app.t('learn.search.title')
      : app.t('learn.search.placeholder', { language: app.t(`common.languageNames.${app.language}`) }),
  ),
);

const openArticle = (section, id) =>
  runSteps(openSection(section), (app) => app.press(app.getRecord('articles', id).title));
const openBookmarks = runSteps(openTab('Me'), pressKeys('me.bookmarks.title'));
const addBookmarks = runSteps(
  openWeek,
  pressKeys('common.addBookmark', 'common.back'),
  openArticle('care', 'who-does-what'),
  pressKeys('common.addBookmark', 'learn.diagrams.careRoles.duties.prenatalMidwife'),
  pressKeys('common.addBookmark', 'common.close', 'common.back', 'common.back'),
);

const TYPICAL_SCREENS = {
  learn: openTab('Learn'),
  'learn-care': openSection('care'),
  'learn-birth': openSection('birth'),
  'learn-work': openSection('work'),
  'learn-mutterpass': openSection('mutterpass'),
  'learn-foods': openSection('food'),
  'learn-foods-filtered': runSteps(openSection('food'), enterQuery('kaese')),
  'learn-foods-no-results': runSteps(openSection('food'), enterQuery('Xylofon')),
  'learn-phrases': openSection('phrases'),
  'learn-glossary': openSection('glossary'),
  'learn-glossary-filtered': runSteps(openSection('glossary'), enterQuery('mutter')),
  'learn-resources': openSection('resources'),
  'learn-article-roles': openArticle('care', 'who-does-what'),
  'learn-article-timeline': openArticle('care', 'checkup-rhythm'),
  'learn-article-measurements': openArticle('care', 'ultrasound-measurements'),
  'learn-article-leave': openArticle('work', 'leave-and-benefits'),
  'learn-search': openSearch,
  'learn-search-results': runSteps(openSearch, enterQuery('Hebamme')),
  'learn-search-no-results': runSteps(openSearch, enterQuery('Xylofon')),
  'learn-week-other': runSteps(openWeek, pressKeys('learn.week.previous', 'learn.week.previous')),
  'bookmarks-empty': openBookmarks,
  bookmarks: runSteps(addBookmarks, openBookmarks),
};

export const LEARN_SCREENS = [
  ...Object.entries(TYPICAL_SCREENS).map(([name, open]) => ({ name, options: TYPICAL, open })),
  ...['week4', 'week8', 'week12', 'week20', 'week30', 'week40', 'week42'].map((scenario) => ({
    name: `learn-${scenario}`,
    options: { scenario },
    open: openWeek,
  })),
  { name: 'learn-no-date', options: { scenario: 'noDate' }, open: openTab('Learn') },
  { name: 'learn-ended', options: { scenario: 'ended' }, open: openTab('Learn') },
];
