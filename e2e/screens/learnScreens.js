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

// A virtualized list has not rendered its later rows on a small screen, so articles open from the search.
const openArticle = (id) => (app) => {
  const { title } = app.getRecord('articles', id);
  return runSteps(openSearch, enterQuery(title), () => app.press(`${app.t('learn.types.article')} ${title}`))(
    app,
  );
};
const openBookmarks = runSteps(openTab('Me'), pressKeys('me.bookmarks.title'));
const addBookmarks = runSteps(
  openWeek,
  pressKeys('common.addBookmark', 'common.back'),
  openArticle('who-does-what'),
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
  'learn-article-roles': openArticle('who-does-what'),
  'learn-article-timeline': openArticle('checkup-rhythm'),
  'learn-article-measurements': openArticle('ultrasound-measurements'),
  'learn-article-leave': openArticle('leave-and-benefits'),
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
